import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  /** Exported by the SDK's React Native build, but absent from its published types. */
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence = getReactNativePersistence(AsyncStorage);
