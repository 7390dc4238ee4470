import { Platform } from 'react-native';

/** The `useNativeDriver` option of every animation. A browser has no native driver and warns when asked. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';
