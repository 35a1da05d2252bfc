/** The browser holds none: posts and pictures come through the fetcher, which passes no cookies. */
export async function forgetSiteCookies(): Promise<void> {}
