import axios, { AxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { callRelay } from '../transport';

const call = () =>
  callRelay(
    { method: 'GET', path: '/boards', deviceId: 'phone-1' },
    z.object({ boards: z.array(z.string()) }),
  );

function answerWith(status: number, data: unknown) {
  const adapter = jest.fn(async (config) => {
    const response = { status, data, headers: {}, config } as AxiosResponse;
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  });
  axios.defaults.adapter = adapter;
  return adapter;
}

afterEach(() => jest.useRealTimers());

it('names the device on a public call, and sends no secret', async () => {
  const adapter = answerWith(200, { boards: [] });
  expect(await call()).toEqual({ boards: [] });
  const { headers } = adapter.mock.calls[0]![0];
  expect([headers['X-Device-Id'], headers.Authorization]).toEqual(['phone-1', undefined]);
});

it.each([
  [403, { error: { code: 'wrong_secret', message: 'Wrong secret' } }, 'wrong_secret'],
  [403, '<h1>Forbidden</h1>', 'bad_reply'],
  [200, '<h1>Sign in to this Wi-Fi</h1>', 'bad_reply'],
])('takes status %i with %j as %s', async (status, data, code) => {
  answerWith(status, data);
  await expect(call()).rejects.toMatchObject({ code });
});

it('gives up on a silent relay after 15 seconds', async () => {
  jest.useFakeTimers();
  axios.defaults.adapter = ({ signal }) =>
    new Promise((_, reject) => signal?.addEventListener?.('abort', () => reject(new AxiosError('Aborted'))));
  const onFailure = jest.fn();
  void call().catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});
