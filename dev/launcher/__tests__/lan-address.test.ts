import type { NetworkInterfaceInfo } from 'node:os';

import { expect, it } from 'vitest';

import { findLanAddress } from '../lan-address';

const at = (...addresses: string[]) => addresses.map((address) => ({ address }) as NetworkInterfaceInfo);

it('passes over loopback, containers and tunnels', () => {
  const interfaces = {
    lo: at('127.0.0.1'),
    docker0: at('172.17.0.1'),
    utun3: at('10.8.0.2'),
    en0: at('fe80::1', '192.168.0.12'),
  };
  expect(findLanAddress(interfaces)).toBe('192.168.0.12');
});

it('never offers a public address', () => {
  expect(findLanAddress({ eth0: at('203.0.113.7', '172.32.0.1') })).toBeUndefined();
});
