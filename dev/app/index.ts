import '@/platform/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDevice } from '@/platform/device';
import { localNotifier } from './localNotifier';
import { withNoticeBanner } from './NoticeBanner';
import { serverUrl } from './serverUrl';

const App = createApp({ device: createDevice(serverUrl), notifier: localNotifier });
registerRootComponent(withNoticeBanner(App));
