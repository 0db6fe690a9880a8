import { Dimensions } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { type AppStores, createAppStores } from '@/stores/createAppStores';

export interface PreviewControls {
  services: AppServices;
  setWritesFailing: (isFailing: boolean) => void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
    /** The stores that the screens use. Set after the first screen has been painted. */
    appStores: AppStores;
    /** The system text scale to report to layouts. react-native-web always reports 1. */
    previewFontScale?: number;
    /** A test defines this before the page loads, to store data before the app launches. */
    preparePreview?: (stores: AppStores, controls: PreviewControls) => unknown;
  }
}

export function exposeStores(stores: AppStores): void {
  window.appStores = stores;
}

export async function installPreviewControls(controls: PreviewControls): Promise<void> {
  window.previewControls = controls;
  Dimensions.get('window').fontScale = window.previewFontScale ?? 1;
  const prepare = window.preparePreview;
  delete window.preparePreview;
  await prepare?.(await createAppStores(controls.services), controls);
}
