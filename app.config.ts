import type { ConfigContext, ExpoConfig } from 'expo/config';

function isHttpsBaseUrl(text: string): boolean {
  return /^https:\/\/[^\s?#]+$/i.test(text) && URL.canParse(text);
}

/** Adds the video host to app.json. Expo sets NODE_ENV to `production` whenever it bundles a release. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const videoBaseUrl = (process.env.VIDEO_BASE_URL ?? '').trim().replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !isHttpsBaseUrl(videoBaseUrl)) {
    throw new Error(
      `A release needs VIDEO_BASE_URL, the HTTPS URL that serves media/videos/, with no query. Received "${videoBaseUrl}".`,
    );
  }
  return { ...config, extra: { ...config.extra, videoBaseUrl } };
}
