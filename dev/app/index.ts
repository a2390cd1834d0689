import '@/platform/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDevice } from '@/platform/device';
import { serverUrl } from './serverUrl';

registerRootComponent(createApp({ device: createDevice(serverUrl) }));
