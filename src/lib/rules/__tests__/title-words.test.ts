import { foldText } from '@kkachi/contract/fold';
import { aRule } from '@test/app/builders';
import fc from 'fast-check';

import { locateKeyword } from '../locate-keyword';
import { productWords, titleWords, wordsToExclude } from '../title-words';

test.each([
  ['[11번가] 65W GaN 3포트 충전기 (17,900원/무료)', '충전기'],
  ['[쿠팡] 팬티형 기저귀 4단계 156매 (32,400원)', '기저귀'],
  ['[네이버] 제주 감귤 10kg 무료배송', '감귤'],
  ['[G마켓]삼성 990 PRO SSD 2TB(199,000원)', 'SSD'],
  ['Anker USB-C Charger 100W $39 Delivered @ Amazon AU', 'Charger'],
  ['[옥션] 시골 사골곰탕 6팩 + 소면 2봉 이벤트', '사골곰탕'],
  ['RTX5070 849,000원', 'RTX5070'],
  ['[옥션] (9,900원)', undefined],
])('the keyword guessed for %j is %j', (title, keyword) => {
  expect(productWords(title)[0]).toBe(keyword);
});

test('words to exclude leave out prices, what is excluded already, and what would silence a keyword', () => {
  const rule = aRule({ includeKeywords: ['램', '에어팟 프로'], excludeKeywords: ['LED'] });
  expect(wordsToExclude('[쿠팡] 프로 led 램프 x 램 1+1 M.2 (9,900원)', rule)).toEqual([
    '쿠팡',
    '램프',
    '1+1',
    'M.2',
  ]);
});

test.each([
  ['USB-C Charger, charger', 'charger', ['USB-C ', 'Charger', ', charger']],
  ['햅쌀 10㎏ ＳＳＤ 증정', 'ssd', ['햅쌀 10㎏ ', 'ＳＳＤ', ' 증정']],
  ['햅쌀 10㎏ 특가', '10kg', ['햅쌀 ', '10㎏', ' 특가']],
  ['🔥팬티 기저귀'.normalize('NFD'), '기저귀', ['🔥팬티 ', '기저귀', '']],
  ['삼성  990\u00A0 PRO', '990 pro', ['삼성  ', '990\u00A0 PRO', '']],
  ['모니\u200B터 암', '모니터', ['', '모니\u200B터', ' 암']],
  ['백미', '배', ['백미', '', '']],
])('in %j the keyword %j is picked out', (title, keyword, parts) => {
  expect(locateKeyword(title, keyword)).toEqual(parts);
});

test('every word offered from a title matches it, and picking it out loses no text', () => {
  const piece = fc.constantFrom(
    '충전기',
    '기저귀'.normalize('NFD'),
    'ＳＳＤ',
    'Pro',
    '㎏',
    '9,900',
    'ㅋㅋ',
    '🔥',
    ...' \u200B-.,[(/',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 15 }), (title) => {
      for (const word of [...titleWords(title), ...productWords(title)]) {
        const parts = locateKeyword(title, word);
        expect(foldText(parts[1])).toContain(foldText(word));
        expect(parts.join('')).toBe(title.normalize('NFC'));
      }
    }),
    { seed: 7 },
  );
});
