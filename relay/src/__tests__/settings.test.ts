import { expect, it } from 'vitest';

import { readSettings } from '../settings';

it('listens on loopback only, trusts no proxy and serves no metrics unless told to', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    databaseUrl: undefined,
    pollSeconds: 30,
    trustedProxies: 0,
    metricsPort: undefined,
  });
});

it.each(['0.0.0.0', '::', 'localhost', 'relay.example.com'])('accepts HOST=%s', (host) => {
  expect(readSettings({ HOST: host }).host).toBe(host);
});

it.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['POLL_SECONDS', '0'],
  ['POLL_SECONDS', 'Infinity'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/relay'],
  ['SITES_ORIGIN', 'localhost:8790'],
  ['TRUSTED_PROXIES', 'true'],
  ['LIMIT_SCALE', '-1'],
  ['METRICS_PORT', 'on'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s, naming the setting and what it must be', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be [^@\n]+$`));
});
