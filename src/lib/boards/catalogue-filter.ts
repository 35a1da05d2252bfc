import { BOARDS, DEAL_BOARDS, getSite, type Board } from '@kkachi/contract/catalogue';
import { foldText } from '@kkachi/contract/fold';
import { weakMapMemoize } from '@reduxjs/toolkit';

const DEALS_FIRST = [...DEAL_BOARDS, ...BOARDS.filter(({ group }) => group === 'board')];
const ALL_BUT_INITIALS = /[^\u1100-\u1112 ]/g;
const FINAL_CONSONANT = /[\u11A8-\u11C2]$/;

/** Hangul letter by letter, so that `뽐ㅃ` still finds 뽐뿌 while its last syllable is being typed. */
function spell(text: string): string {
  return foldText(text).normalize('NFKD');
}

const namesOf = weakMapMemoize((board: Board) => {
  const site = getSite(board.siteId);
  const names = spell([site.name, site.koreanName, board.name, board.id].join(' '));
  // Korean lists can be searched by initial consonants: `ㅃㅃ`.
  return `${names} ${names.replace(ALL_BUT_INITIALS, '')}`;
});

function findSpelled(spelled: string): Board[] {
  const words = spelled.split(' ');
  return DEALS_FIRST.filter((board) => words.every((word) => namesOf(board).includes(word)));
}

/** The catalogue's boards whose names, in either language, hold every word typed. */
export function filterCatalogue(text: string): Board[] {
  const found = findSpelled(spell(text));
  // On the way to 루리, a Korean keyboard shows 룰: the next syllable's consonant starts under this one.
  return found.length > 0 ? found : findSpelled(spell(text).replace(FINAL_CONSONANT, ''));
}
