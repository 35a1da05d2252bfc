import { BOARDS, DEAL_BOARDS } from '@kkachi/contract/catalogue';

import { filterCatalogue } from '../catalogue-filter';

const idsFound = (text: string) => filterCatalogue(text).map(({ id }) => id);

it('lists every board, hot deals first, until something is typed', () => {
  expect(filterCatalogue('  ')).toHaveLength(BOARDS.length);
  expect(filterCatalogue('').slice(0, DEAL_BOARDS.length)).toEqual(DEAL_BOARDS);
});

it.each(['뽐뿌', 'ppomppu', ' ＰＰＯＭ ', '뽐뿌'.normalize('NFD'), '뽐ㅃ', 'ㅃㅃ'])(
  'finds Ppomppu by %j',
  (text) => {
    expect(filterCatalogue(text)).toEqual(BOARDS.filter(({ siteId }) => siteId === 'ppomppu'));
  },
);

it.each(['ㄹ', '루', '룰', '루리', '루링', '루리웹'])(
  'keeps Ruliweb in sight while its name is typed, at %s',
  (text) => {
    expect(idsFound(text)).toContain('ruliweb-1020');
  },
);

it('wants every word, in any order, and takes none for a pattern', () => {
  expect(idsFound('자유 보배')).toEqual(['bobaedream-freeb']);
  expect(idsFound('.*')).toEqual([]);
});
