import { networkInterfaces } from 'node:os';

const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tap|wg|tailscale)/i;

/** This machine's address for a phone on the same private network, if it has one. */
export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;
}
