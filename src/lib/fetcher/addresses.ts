// A browser can neither read another site's pages nor choose a Referer, so the web build asks a
// fetcher to. A phone needs none of this.
const FETCHER_URL = process.env.EXPO_PUBLIC_FETCHER_URL;

/** Where the web build reads a page or a stylesheet. `X-Final-Url` gives its address after redirects. */
export function pageAddress(url: string): string {
  return FETCHER_URL ? `${FETCHER_URL}/page?${new URLSearchParams({ url })}` : url;
}

/** Where the web build shows or downloads an image that its site serves only to its own pages. */
export function imageAddress(url: string, referer: string): string {
  return FETCHER_URL ? `${FETCHER_URL}/image?${new URLSearchParams({ url, referer })}` : url;
}
