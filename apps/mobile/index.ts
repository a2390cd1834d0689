import './src/platform/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { registerServiceWorker } from './src/platform/serviceWorker';

registerRootComponent(createApp());
registerServiceWorker();
