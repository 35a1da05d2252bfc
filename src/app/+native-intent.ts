/** The router unescapes a link's query before reading it, which would cut a post's address at its first &. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^kkachi:\/+post\?/, '/post?');
}
