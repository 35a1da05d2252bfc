import type { Board } from '@kkachi/contract/catalogue';

import { chance, choose, shuffled } from './chance';
import { CARS, ENGLISH_NEWS, EVERYDAY, GAMES, MONEY, SHOWS, STYLE, TECH, type Headline } from './chatter';
import { CLOTHES, ELECTRONICS, ENGLISH_GOODS, HOUSEHOLD, type Product } from './products';

const SHOPS = ['11번가', 'G마켓', '네이버', '옥션', '쿠팡', '롯데온', 'SSG', '카카오'];
const OVERSEAS_SHOPS = ['아마존', '알리', '이베이', '큐텐'];
const AUSTRALIAN_SHOPS = ['Wattle Direct', 'Harbour Outlet', 'Bilby & Co', 'Southern Depot', 'Quokka Mart'];

// Chosen by board id. A board that matches none gets a bit of everything.
const GOODS: [RegExp, Product[]][] = [
  [/^ozbargain/, ENGLISH_GOODS],
  [/^quasarzone/, ELECTRONICS],
  [/^eomisae-os/, CLOTHES],
  [/^eomisae-fs/, [...CLOTHES, ...HOUSEHOLD]],
  [/ppomppu4|oversea/, [...ELECTRONICS, ...CLOTHES]],
];
const TOPICS: [RegExp, Headline[]][] = [
  [/car$|accident|cnews/, CARS],
  [/money|house|stock/, MONEY],
  [/game|rlike|^inven/, GAMES],
  [/ktalk|dyb|enter|square/, SHOWS],
  [/beauty|-mf$/, STYLE],
  [/-news|-use$|lecture|iphonien|programming|computer|userinfo/, TECH],
];

function dealTitle(board: Board, [name, usualPrice]: Product, round: number): string {
  const luck = chance(board.id, name, round, 'shop');
  const price = usualPrice * (0.9 + 0.15 * chance(board.id, name, round, 'price'));
  if (board.siteId === 'ozbargain')
    return `${name} $${Math.round(price)} Delivered @ ${choose(AUSTRALIAN_SHOPS, luck)}`;
  if (/ppomppu4|oversea/.test(board.key))
    return `[${choose(OVERSEAS_SHOPS, luck)}] ${name} ($${Math.floor(price / 1500)}.99/직배 무료)`;
  // These two keep the shop and the price outside the title.
  if (board.siteId === 'arca' || board.siteId === 'zod') return name;
  const step = price < 50_000 ? 100 : 1000;
  const won = (Math.round(price / step) * step).toLocaleString('en-US');
  return `[${choose(SHOPS, luck)}] ${name} (${won}원/${price < 13_000 ? '3,000원' : '무료'})`;
}

/** Every title that a board has, once each. A later round has them in another order, at other prices. */
export function headlines(board: Board, round: number): Headline[] {
  const mix = <Item>(items: Item[]): Item[] => shuffled(items, `${board.id}/${round}`);
  if (board.group === 'deal') {
    const goods = GOODS.find(([ids]) => ids.test(board.id))?.[1] ?? [...ELECTRONICS, ...HOUSEHOLD];
    return mix(goods).map((product) => [dealTitle(board, product, round), product[2]]);
  }
  if (board.siteId === 'hackernews') return mix(ENGLISH_NEWS);
  if (board.siteId === 'geeknews') return mix(TECH);
  return [...mix(TOPICS.find(([ids]) => ids.test(board.id))?.[1] ?? []), ...mix(EVERYDAY)];
}
