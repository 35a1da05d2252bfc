import { formatTimeAgo } from '../format';
import { chooseLanguage, i18n } from '../i18n';
import { stringsIn } from '../resources';
import { siteLabel } from '../site-label';

function placeholders(strings: object, prefix = ''): [string, string[]][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return placeholders(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [[prefix + key, [...new Set(value.match(/(?<=\{\{)\w+/g))].sort()]];
  });
}

afterEach(() => i18n.changeLanguage('en'));

it('has every English string in Korean, with the same placeholders', () => {
  expect(Object.fromEntries(placeholders(stringsIn('ko')))).toEqual(
    Object.fromEntries(placeholders(stringsIn('en'))),
  );
});

it("takes the first of the phone's languages that it speaks, else English", () => {
  expect(chooseLanguage([{ languageCode: 'ja' }, { languageCode: 'ko' }, { languageCode: 'en' }])).toBe('ko');
  expect(chooseLanguage([{ languageCode: 'vi' }, { languageCode: null }])).toBe('en');
});

it.each(['<b>&"', '$t(common.back)', '{{site}}', "$& $1 $'"])('shows %s inside a string as typed', (site) => {
  expect(i18n.t('settings.adBlock.blockAgain', { site })).toBe(`Block ads on ${site} again`);
});

it.each([
  ['2027-01-20T12:05:00Z', 'just now', '방금 전'],
  ['2027-01-20T11:00:01Z', '59 min ago', '59분 전'],
  ['2027-01-19T12:00:01Z', '23 h ago', '23시간 전'],
  ['2027-01-14T12:00:00Z', '6 d ago', '6일 전'],
  ['2027-01-02T12:00:00', 'Jan 2, 2027', '2027년 1월 2일'],
])('tells how long ago %s was', async (time, english, korean) => {
  const now = Date.parse('2027-01-20T12:00:00Z');
  expect(formatTimeAgo(time, now)).toBe(english);
  await i18n.changeLanguage('ko');
  expect(formatTimeAgo(time, now)).toBe(korean);
});

it("names a site in the reader's language", async () => {
  expect(siteLabel('ppomppu')).toBe('Ppomppu');
  await i18n.changeLanguage('ko');
  expect(siteLabel('ppomppu')).toBe('뽐뿌');
});

it("never says relay to a reader, who knows it as Kkachi's server", () => {
  expect(JSON.stringify([stringsIn('en'), stringsIn('ko')])).not.toMatch(
    /\brelay\b|(?<!’s )server|(?<!까치 )서버/,
  );
});
