import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Image, Platform } from 'react-native';
import { createApp } from '@/App';
import { readConfiguration } from '@/services/device/configuration';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import favicon from '../assets/brand/favicon.png';
import { createPreviewServices } from './createPreviewServices';
import { DevPanel } from './DevPanel';
import { createDownloadFaultStore } from './downloads/downloadFaults';
import { exposeStores } from './previewControls';

function createPreviewApp(): ComponentType {
  // React Native has idle callbacks, and Safari does not.
  if (typeof requestIdleCallback === 'undefined') {
    Object.assign(window, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });
  }
  const faultStore = createDownloadFaultStore();
  const App = createApp(() => createPreviewServices(faultStore), { onReady: exposeStores });
  return function PreviewApp() {
    return (
      <>
        <App />
        <DevPanel faultStore={faultStore} />
      </>
    );
  };
}

/** The real device services, with the videos served by the dev server that the phone is connected to. */
function createPhoneApp(): ComponentType {
  // An asset's URL has the server's address in Expo Go and in a debug build alike. The manifest has it only in Expo Go.
  const videoBaseUrl = `${new URL(Image.resolveAssetSource(favicon).uri).origin}/videos`;
  return createApp(() => createDeviceServices({ ...readConfiguration(), videoBaseUrl }));
}

registerRootComponent(Platform.OS === 'web' ? createPreviewApp() : createPhoneApp());
