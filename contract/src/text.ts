import { z } from 'zod';

import { LIMITS } from './limits';

// With the u flag, the surrogate range matches only halves that have no partner.
const UNSTORABLE = /[\u0000-\u0008\u000E-\u001F\u007F\uD800-\uDFFF]/u;

/** False for control characters and lone surrogates, which a database refuses or alters. */
export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text);
}

export function storableText(maxLength: number): z.ZodString {
  return z.string().max(maxLength).refine(isStorable, 'Text holds a character that cannot be stored');
}

export const idSchema = z.guid();

export const webAddressSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http or https address' })
  .max(LIMITS.addressLength)
  .refine(isStorable, 'The address holds a character that cannot be stored');

export const timestampSchema = z.iso.datetime({ offset: true });
