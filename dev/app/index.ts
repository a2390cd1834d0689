import '@/platform/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';

registerRootComponent(createApp({}));
