import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { createApp } from '@/App';
import { readConfiguration } from '@/services/device/configuration';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createPreviewServices } from './createPreviewServices';
import { DevPanel } from './DevPanel';
import { createDownloadFaultStore } from './downloads/downloadFaults';
import { exposeStores } from './previewControls';

function createPreviewApp(): ComponentType {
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
  const videoBaseUrl = `http://${Constants.expoConfig?.hostUri}/videos`;
  return createApp(() => createDeviceServices({ ...readConfiguration(), videoBaseUrl }));
}

registerRootComponent(Platform.OS === 'web' ? createPreviewApp() : createPhoneApp());
