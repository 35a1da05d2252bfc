import { aPost } from '@test/app/builders';

import { settingsChanged } from '@/lib/settings/settings-slice';

import { filterReason } from '../post-filter';
import { revealedSlice } from '../revealed-slice';

const BOTH_ON = { adultFilter: true, spoilerFilter: true, spoilerKeywords: [] };

it.each([
  ['finale', 'The ＦＩＮＡＬＥ explained', 'spoiler'],
  ['결말'.normalize('NFD'), '어제 결말 봤어요', 'spoiler'],
  ['스포', '스포츠 뉴스', 'spoiler'],
  ['배', '백미 10kg', null],
  ['m.2', 'M12 드릴', null],
  ['\u200B', 'Any title', null],
])('judges the keyword %j against %j as %s', (keyword, title, reason) => {
  expect(filterReason(aPost({ title }), { ...BOTH_ON, spoilerKeywords: [keyword] })).toBe(reason);
});

it('follows each switch apart from the other', () => {
  const post = aPost({ adult: true, spoiler: true });
  expect(filterReason(post, { ...BOTH_ON, spoilerFilter: false })).toBe('adult');
  expect(filterReason(post, { ...BOTH_ON, adultFilter: false })).toBe('spoiler');
  expect(
    filterReason(post, { adultFilter: false, spoilerFilter: false, spoilerKeywords: ['GaN'] }),
  ).toBeNull();
});

it('hides revealed posts again when a filter is set, but not for another setting', () => {
  expect(revealedSlice.reducer(['clien-park'], settingsChanged({ spoilerKeywords: ['결말'] }))).toEqual([]);
  expect(revealedSlice.reducer(['clien-park'], settingsChanged({ textScale: 1.5 }))).toEqual(['clien-park']);
});
