import type { AppServices } from '@/services/appServices';
import { type AppStores, createAppStores } from '@/stores/createAppStores';

export interface PreviewControls {
  services: AppServices;
  setWritesFailing: (isFailing: boolean) => void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
    /** A test defines this before the page loads, to store data before the app launches. */
    preparePreview?: (stores: AppStores, controls: PreviewControls) => unknown;
  }
}

export async function installPreviewControls(controls: PreviewControls): Promise<void> {
  window.previewControls = controls;
  const prepare = window.preparePreview;
  delete window.preparePreview;
  await prepare?.(await createAppStores(controls.services), controls);
}
