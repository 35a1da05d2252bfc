import * as alerts from './strings/alerts';
import * as backup from './strings/backup';
import * as boards from './strings/boards';
import * as bookmarks from './strings/bookmarks';
import * as common from './strings/common';
import * as feed from './strings/feed';
import * as post from './strings/post';
import * as rules from './strings/rules';
import * as settings from './strings/settings';

const areas = { alerts, backup, boards, bookmarks, common, feed, post, rules, settings };

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

type Strings<In extends Language> = { [Area in keyof typeof areas]: (typeof areas)[Area][In] };

export function stringsIn<In extends Language>(language: In): Strings<In> {
  const entries = Object.entries(areas).map(([area, strings]) => [area, strings[language]]);
  return Object.fromEntries(entries) as Strings<In>;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings<'en'> };
  }
}
