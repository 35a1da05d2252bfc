import { describe, expect, it } from 'vitest';

import { readPageMessage } from '../protocol';

const NONCE = 'c0ffee';
const signed = (message: object) => JSON.stringify({ ...message, nonce: NONCE });
const link = { type: 'link', url: 'https://shop.example/' };

describe('readPageMessage', () => {
  it('gives a signed message without its nonce', () => {
    expect(readPageMessage(signed(link), NONCE)).toEqual(link);
  });

  it.each([
    ['has no nonce', JSON.stringify(link)],
    ['has another load’s nonce', JSON.stringify({ ...link, nonce: `${NONCE}1` })],
    ['is not text', { ...link, nonce: NONCE }],
    ['is cut short', signed(link).slice(0, -1)],
    ['is of no known type', signed({ type: 'read-bookmarks' })],
    ['redirects to a script', signed({ type: 'redirect', url: 'javascript:alert(1)' })],
    ['offers a local file as an image', signed({ type: 'images', urls: ['file:///photo.jpg'], found: 1 })],
    ['offers 51 images', signed({ type: 'images', urls: Array(51).fill(link.url), found: 51 })],
    ['is far too long', signed({ ...link, padding: 'x'.repeat(500_000) })],
  ])('refuses one that %s', (_, data) => {
    expect(readPageMessage(data, NONCE)).toBeNull();
  });
});
