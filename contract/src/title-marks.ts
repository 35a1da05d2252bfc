import { foldText } from './fold';

export interface TitleMarks {
  adult: boolean;
  spoiler: boolean;
  ended: boolean;
}

// These words also sit inside innocent ones (비스포크, 후방카메라), and a false adult mark silences an
// alert. So each counts only in the shape of a tag. `\b` does not work around Hangul, hence the lookarounds.

/** Text in brackets. People often type only the closing one: `명조)스포) …`. */
const TAG = /(?:^|[([{<【]|(?<=[)\]}>】]))([^()[\]{}<>【】]{1,40})[)\]}>】]/g;

const ADULT_TAG = /^(?:ㅇㅎ|[약강]? ?후방 ?주의|[약강] ?후방|nsfw|19\+)$/;
/** `(후방/스압)` is a warning, while `(전방/후방)` is a dash camera. */
const WARNING_TAG = /^(?:후방|[약강]?스포|[약극]?혐|스압|데이터|소리|움짤)(?: ?주의)?$/;
const ADULT_PHRASES = [
  /후방주의|엄빠 ?주의|🔞/,
  /(?<![가-힣])약후(?:방|짤|주의)?(?![가-힣])/,
  /(?<![ㄱ-ㅣ])(?:[ㅇㄱ]?ㅎㅂ(?:ㅈㅇ)?|ㅇㅎㅈㅇ)(?![ㄱ-ㅣ])/,
  // After a month, 19금 is Friday the 19th. After the virus, 금 begins the next word.
  /(?<![\d~]|\d[/.-]|\d월 ?|코로나[ -]?)19금(?!요|토|까지)/,
  /^[([]?19[)\]]/,
  // Before a unit, a leading 19 is a quantity.
  /^19 (?!(?:인치|개입?|시간?|분|초|일|년|살|세기?|[만천]?원|[만천억명종매팩봉캔병권장화회])(?:[간에의째차]|까지|부터)?(?![가-힣]))[가-힣]/,
  // A bare ㅇㅎ at either end is also "aha", and then the sentence ends as a realisation does.
  /^(?=ㅇㅎ |.* ㅇㅎ$)(?!.*(?:네|구나|군|구만|거였어)요?[^가-힣]*$)/,
];

/** A tag may name the work first, as in `원피스스포)`. An expo and a streamers' group only end alike. */
const SPOILER_TAG = /^(?:스포일러|spoilers?)$|(?<![노무] ?|엑|브이)스포$/;
const NOT_AFTER_NO = '(?<!(?:^|[^가-힣a-z])(?:노|무|no) ?)';
const NOT_BEFORE_NO = '(?![ :(]{0,2}(?:[x×❌](?![a-z])|無|없|ㄴㄴ|금지|아님|[무노](?![가-힣])))';
const SPOILER_PHRASES = [
  '(?<![가-힣])(?:약|강|초강|극|결말|엔딩|스토리|반전|\\d화)?스포(?:유)?(?![가-힣])',
  '(?<![가-힣])(?:약|강|결말)?스포(?:있|포함|많|약간)',
  '(?<!엑|브이)스포 ?주의',
  // A car has a 스포일러 too, so this one needs a warning beside it or the head of the title to itself.
  '스포일러 ?(?:주의|있음|경고|有)',
  '^스포일러(?:$| ?[-:/]| ?포함)',
  '(?<![ㄱ-ㅣ])[ㅇㄱ]?ㅅㅍ(?:ㅈㅇ)?(?![ㄱ-ㅣ])',
  '(?:^spoilers?:|\\bspoilers? (?:alert|warning|ahead)\\b)',
].map((phrase) => new RegExp(NOT_AFTER_NO + phrase + NOT_BEFORE_NO));

const ENDED_TAG =
  /^(?:(?:핫?딜|판매|행사|일시)? ?(?:품절|종료|마감|매진)(?:됨|되었습니다)?|expired|sold ?out|out of stock)$/;
/** As in `(품절/재입고)`. */
const REOPENED_TAG = /^(?:재입고|풀림|재개|부활)$/;
const ENDED_LEAD = /^(?:품절|종료) ?[-:/[]/;

/** Each tag as its words: `[종료/쿠팡]` is `['종료', '쿠팡']`. */
function tagsOf(text: string): string[][] {
  return Array.from(text.matchAll(TAG), ([, tag = '']) =>
    tag.split(/[/,|·]/).map((word) => word.replace(/[?!.]/g, '').trim()),
  );
}

function saysEnded(tag: string[]): boolean {
  return tag.some((word, index) => ENDED_TAG.test(word) && !REOPENED_TAG.test(tag[index + 1] ?? ''));
}

export function titleMarks(title: string): TitleMarks {
  const text = foldText(title);
  const tags = tagsOf(text);
  const tagged = (pattern: RegExp): boolean => tags.some((tag) => tag.some((word) => pattern.test(word)));
  const says = (phrases: RegExp[]): boolean => phrases.some((phrase) => phrase.test(text));
  const warned = tags.some((tag) => tag.includes('후방') && tag.every((word) => WARNING_TAG.test(word)));
  return {
    adult: warned || tagged(ADULT_TAG) || says(ADULT_PHRASES),
    spoiler: tagged(SPOILER_TAG) || says(SPOILER_PHRASES),
    ended: tags.some(saysEnded) || ENDED_LEAD.test(text),
  };
}
