import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Phones have no global `crypto`, so uuid is given its bytes. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
