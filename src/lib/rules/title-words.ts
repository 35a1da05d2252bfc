import { foldText } from '@kkachi/contract/fold';
import { findKeywordProblem, tidyKeywords } from '@kkachi/contract/keywords';
import type { RuleConditions } from '@kkachi/contract/rule';

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏＡ-Ｚａ-ｚ가-힣ㄱ-ㅣぁ-ヺー一-鿿';

// Marks inside a word belong to it: USB-C, M.2, 1+1, 9,900원.
const WORD = new RegExp(`[${LETTER}\\d]+(?:(?:[-.+&']|,(?=\\d{3}))[${LETTER}\\d]+)*`, 'g');
const PRICE_OR_NUMBER = /^[\d,.]+(?:[만천]?원대?|달러)?$/;

// Deal titles read "[shop] product (price/shipping)" or "Product + extra $price @ shop".
const ASIDE = /\[[^\]]*\]|\([^)]*\)|【[^】]*】/g;
const AFTER_PRODUCT = /\s(?:[A-Z]{0,2}\$|[-+@/외]\s).*/;

const SALES_TALK = new Set(
  `무료 무배 무료배송 배송 할인 특가 핫딜 쿠폰 카드 최저가 역대가 세트 증정 행사 한정 대용량 국내산 정품 품절 종료 택
   이벤트 기념 출시 세일 특가전 모음전 단품 포함 미포함 재입고 예판 사전예약
   a an and the for from in of on or to with off free delivered delivery shipped pack sale new`.split(/\s+/),
);

/** The words of a title that could serve as keywords, each once. */
export function titleWords(title: string): string[] {
  const words = title.normalize('NFC').match(WORD) ?? [];
  return tidyKeywords(words.filter((word) => !PRICE_OR_NUMBER.test(word) && !findKeywordProblem(word)));
}

/** Leaves out words that the rule has already, and those that would silence one of its own keywords. */
export function wordsToExclude(title: string, rule: RuleConditions): string[] {
  const included = rule.includeKeywords.map(foldText);
  const excluded = rule.excludeKeywords.map(foldText);
  return titleWords(title).filter((word) => {
    const folded = foldText(word);
    // Keywords match inside words, so excluding "x" or "in" would silence far more than it seems to.
    if (/^[a-z]{1,2}$/.test(word) || /^[a-z]$/.test(folded)) return false;
    return !excluded.includes(folded) && !included.some((keyword) => keyword.includes(folded));
  });
}

/** Words that name what a deal sells, the likeliest first. */
export function productWords(title: string): string[] {
  const words = titleWords(title.replace(ASIDE, ' ').trim().replace(AFTER_PRODUCT, '')).filter(
    (word) => !SALES_TALK.has(foldText(word)) && !/^(?:\d|[a-z]$|x\d)/i.test(word),
  );
  // Both languages put the brand first and the kind of thing last, before its model and size.
  const plain = words.filter((word) => !/\d/.test(word) && word.length > 1);
  const korean = plain.slice(1).filter((word) => /^[가-힣]+$/.test(word));
  const likeliest = korean.at(-1) ?? plain.at(-1);
  return tidyKeywords(likeliest ? [likeliest, ...words] : words);
}
