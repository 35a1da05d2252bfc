import { BOARDS, DEAL_BOARDS, getSite, type Board } from '@kkachi/contract/catalogue';
import { foldText } from '@kkachi/contract/fold';
import { weakMapMemoize } from '@reduxjs/toolkit';

const DEALS_FIRST = [...DEAL_BOARDS, ...BOARDS.filter(({ group }) => group === 'board')];
const ALL_BUT_INITIALS = /[^\u1100-\u1112 ]/g;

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

/** The catalogue's boards whose names, in either language, hold every word typed. */
export function filterCatalogue(text: string): Board[] {
  const words = spell(text).split(' ');
  return DEALS_FIRST.filter((board) => words.every((word) => namesOf(board).includes(word)));
}
