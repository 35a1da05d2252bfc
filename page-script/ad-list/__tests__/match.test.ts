import { BOARDS } from '@kkachi/contract/catalogue';
import { describe, expect, it } from 'vitest';

import { AD_HOSTS } from '../hosts';
import { findAdHost } from '../match';

describe('findAdHost', () => {
  it.each([
    ['https://DoubleClick.NET./a', 'doubleclick.net'],
    ['wss://a.b.doubleclick.net:8443/', 'a.b.doubleclick.net'],
    ['https://t1.daumcdn.net/kas/static/ba.min.js', 't1.daumcdn.net'],
    ['https://img2.quasarzone.com/banner/1.jpg', 'img2.quasarzone.com'],
    ['https://ads.quasarzone.com/tag', 'ads.quasarzone.com'],
    ['https://x.example/RealMedia/ads/1', 'x.example'],
    ['https://forum.example/js/prebid9.1.js?v=2', 'forum.example'],
    ['https://tags.contentsfeed.com/tag.js', 'tags.contentsfeed.com'],
    ['https://cache.ggeal.com/banner/shop.html', 'cache.ggeal.com'],
    ['https://adapi.shop.example/pop', 'adapi.shop.example'],
    ['https://image.ruliweb.com/view/frame.txt?zoneid=1', 'image.ruliweb.com'],
    ['https://search1.daumcdn.net/kaan/kaan.js', 'search1.daumcdn.net'],
    ['https://www.clarity.ms/tag/1', 'www.clarity.ms'],
  ])('counts %s under %s', (address, host) => {
    expect(findAdHost(new URL(address))).toBe(host);
  });

  it.each([
    'https://notdoubleclick.net/',
    'https://doubleclick.net.example.com/',
    'https://example.com/?ref=doubleclick.net',
    'https://doubleclick.net@example.com/',
    'https://t1.daumcdn.net/cafeattach/photo.jpg',
    'https://img2.quasarzone.com/editor/banner/1.jpg',
    'https://thumbnail6.coupangcdn.com/thumbnails/product.jpg',
    'https://www.google.com/recaptcha/api.js',
    'https://forum.example/photos/prebid.png',
    'https://i1.ruliweb.com/img/26/photo.webp',
    'https://constructor/',
    'https://ad.nl/',
    'https://ad.co.kr/',
    'https://admin.forum.example/',
    'https://forum.example/chatgpt.js',
  ])('lets %s load', (address) => {
    expect(findAdHost(new URL(address))).toBeNull();
  });

  it('lets every board of the catalogue load', () => {
    expect(BOARDS.filter((board) => findAdHost(new URL(board.url)))).toEqual([]);
  });
});

describe('the list of hosts', () => {
  it('spells each host as an address would, and none that another covers', () => {
    expect(AD_HOSTS.map((host) => new URL(`https://${host}`).hostname)).toEqual([...new Set(AD_HOSTS)]);
    expect(AD_HOSTS.filter((host) => AD_HOSTS.some((other) => host.endsWith(`.${other}`)))).toEqual([]);
  });
});
