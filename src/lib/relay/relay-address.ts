import { Platform } from 'react-native';

export function relayAddress(): string | undefined {
  // One dev server feeds a phone, which needs the LAN address, and a browser, which stays on loopback.
  const webAddress = Platform.OS === 'web' ? process.env.EXPO_PUBLIC_WEB_RELAY_URL : undefined;
  return webAddress ?? process.env.EXPO_PUBLIC_RELAY_URL;
}
