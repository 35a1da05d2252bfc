// Every reply gets its headers here, as a plain object: those set through Hono's context cost more.

export function replyHeaders(moreHeaders?: Record<string, string>): Record<string, string> {
  return {
    'Content-Type': 'application/json',
    // Any page may call: there are no cookies, so it can do only what its own secret allows.
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-store',
    ...moreHeaders,
  };
}

export function sendJsonBytes(
  body: Uint8Array<ArrayBuffer> | string,
  moreHeaders?: Record<string, string>,
  status = 200,
): Response {
  return new Response(body, { status, headers: replyHeaders(moreHeaders) });
}

export function sendJson(value: object): Response {
  return sendJsonBytes(JSON.stringify(value));
}

export function sendDone(): Response {
  return sendJson({ ok: true });
}
