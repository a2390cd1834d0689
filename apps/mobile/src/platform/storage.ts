import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Device } from '@/services/device';

// Readable while the phone is locked, so a sync under way can finish, and never part of a backup.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStorage: Pick<Device, 'storage' | 'secrets' | 'exclusively'> = {
  storage: AsyncStorage,
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, keychain),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, keychain),
    removeItem: (key) => SecureStore.deleteItemAsync(key, keychain),
  },
  // A phone runs the app once.
  exclusively: (_name, work) => work(),
};
