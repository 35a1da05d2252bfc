import CookieManager from '@preeternal/react-native-cookie-manager';

/** On iOS, posts and thumbnails keep their cookies in separate stores. */
export async function forgetSiteCookies(): Promise<void> {
  await CookieManager.clearAllStores();
}
