import { createURL } from 'expo-linking';

const expoHost = new URL(createURL('/')).hostname;

/** The dev server is on the machine that served the app, by whatever name this device knows it. */
export const serverUrl = `http://${expoHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
