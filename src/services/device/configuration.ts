import Constants from 'expo-constants';
import type { AppConfiguration } from '../configuration';

export function readConfiguration(): AppConfiguration {
  const { version, extra } = Constants.expoConfig ?? {};
  return { appVersion: version ?? '', videoBaseUrl: String(extra?.videoBaseUrl ?? '') };
}
