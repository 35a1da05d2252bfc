import { readResponse, type Outcome } from '../../read-response';

/** A redirect to another origin fails just as a dead network does, until it is asked for unfollowed. */
function redirectsAway(url: string): Promise<boolean> {
  return fetch(url, { redirect: 'manual' }).then(
    (response) => response.type === 'opaqueredirect',
    () => false,
  );
}

/** Gets the post with the web view's own cookies, since the shell has the post's origin. */
export async function fetchPost(url: string): Promise<Outcome> {
  try {
    return await readResponse(
      await fetch(url, { mode: 'same-origin', headers: { Accept: 'text/html,*/*;q=0.8' } }),
    );
  } catch (error) {
    // The web view may yet make sense of an encoding that has no standard name.
    if (error instanceof RangeError) return { type: 'fallback', reason: 'not-html' };
    return (await redirectsAway(url))
      ? { type: 'fallback', reason: 'redirect' }
      : { type: 'failed', status: null };
  }
}
