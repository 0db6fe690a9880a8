import { registerRootComponent } from 'expo';
import { createApp } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices));
