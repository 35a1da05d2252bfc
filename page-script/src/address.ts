/** `URL.parse` came too late for the oldest phones that the app runs on. */
export function parseAddress(address: string, base: string): URL | null {
  try {
    return new URL(address, base);
  } catch (error) {
    if (error instanceof TypeError) return null;
    throw error;
  }
}

export function isWebAddress(url: URL): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:';
}

export interface SourceCandidate {
  address: string;
  /** A width or a density, such as `640w` or `2x`; it may be empty. */
  size: string;
}

/** An address in a `srcset` may hold commas, so only whitespace or a trailing comma ends it. */
export function parseSourceSet(sourceSet: string): SourceCandidate[] {
  return Array.from(
    sourceSet.matchAll(/([^\s,](?:\S*[^\s,])?)(?:\s+([^,]*))?/g),
    ([, address = '', size = '']) => ({
      address,
      size: size.trim(),
    }),
  );
}
