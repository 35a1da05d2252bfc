import { expect, it } from 'vitest';

import { callRelay } from '../relay-client';
import type { Subject } from './subject';

export function describeService(relay: Subject): void {
  it('is healthy', async () => {
    expect(await callRelay(`${relay.url}/health`)).toMatchObject({ status: 200, body: { ok: true } });
  });

  it('answers an unknown route with an error that a browser can read', async () => {
    const reply = await callRelay(`${relay.url}/nowhere`);
    expect(reply).toMatchObject({ status: 404, code: 'not_found' });
    expect(reply.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it("lets a browser send the app's methods and headers", async () => {
    const { headers } = await fetch(`${relay.url}/devices/any`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'PUT',
        'Access-Control-Request-Headers': 'authorization,content-type,x-device-id',
      },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': expect.stringMatching(/PUT.*DELETE/),
      'access-control-allow-headers': 'authorization,content-type,x-device-id',
    });
  });

  it.each([
    [200, { siteName: '쿨엔조이', boardAddress: 'https://example.com/deals' }],
    [400, { siteName: ' ', boardAddress: 'https://example.com/deals' }],
    [400, { siteName: 'Example', boardAddress: 'example deals' }],
  ])('answers %i to the community request %j', async (status, request) => {
    const reply = await callRelay(`${relay.url}/requests`, { method: 'POST', body: JSON.stringify(request) });
    expect(reply.status).toBe(status);
  });
}
