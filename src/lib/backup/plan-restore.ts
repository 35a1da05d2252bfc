import { findBoard } from '@kkachi/contract/catalogue';
import { foldText } from '@kkachi/contract/fold';
import { tidyKeywords } from '@kkachi/contract/keywords';
import { LIMITS } from '@kkachi/contract/limits';
import { ruleConditionsSchema } from '@kkachi/contract/rule';

import { renumber, type UserBoard } from '@/lib/boards/user-board';
import { newestFirst } from '@/lib/bookmarks/bookmark';
import { firstOfEach } from '@/lib/first-of-each';
import type { AlertRule } from '@/lib/rules/alert-rule';
import { DEFAULT_SETTINGS, MAX_SPOILER_KEYWORDS, type Settings } from '@/lib/settings/settings';
import type { UserData } from '@/lib/store/user-data';

import type { Backup } from './backup-format';

export type RestoreMode = 'merge' | 'replace';

export interface LeftOut {
  /** Followed boards and rule sources alike. */
  unknownBoardIds: string[];
  boardIdsOverLimit: string[];
  unusableRules: AlertRule[];
  rulesOverLimit: AlertRule[];
  spoilerKeywordsOverLimit: string[];
}

export interface RestorePlan {
  data: UserData;
  leftOut: LeftOut;
}

const NOTHING: UserData = { userBoards: [], bookmarks: [], alertRules: [], settings: DEFAULT_SETTINGS };

/** What is on the phone always comes first, so only the file's entries are ever left out. */
export function planRestore(onPhone: UserData, backup: Backup, mode: RestoreMode): RestorePlan {
  const kept = mode === 'merge' ? onPhone : NOTHING;
  const fileRules = backup.alertRules.map(withKnownSources);
  const usableRules = fileRules.filter(isUsable);
  const boards = mergeBoards(kept.userBoards, backup.userBoards);
  const rules = mergeRules(kept.alertRules, usableRules);
  const { spoilerKeywords, ...settings } = mergeSettings(kept.settings, backup.settings);
  return {
    data: {
      userBoards: renumber(boards.slice(0, LIMITS.boardsPerUser)),
      bookmarks: newestFirst(firstOfEach([...kept.bookmarks, ...backup.bookmarks], ({ postId }) => postId)),
      alertRules: rules.slice(0, LIMITS.rulesPerDevice),
      settings: { ...settings, spoilerKeywords: spoilerKeywords.slice(0, MAX_SPOILER_KEYWORDS) },
    },
    leftOut: {
      unknownBoardIds: findUnknownBoardIds(backup),
      boardIdsOverLimit: boards.slice(LIMITS.boardsPerUser).map(({ boardId }) => boardId),
      unusableRules: fileRules.filter((rule) => !usableRules.includes(rule)),
      rulesOverLimit: rules.slice(LIMITS.rulesPerDevice),
      spoilerKeywordsOverLimit: spoilerKeywords.slice(MAX_SPOILER_KEYWORDS),
    },
  };
}

function isSource(boardId: string): boolean {
  return findBoard(boardId)?.alertable === true;
}

function findUnknownBoardIds({ userBoards, alertRules }: Backup): string[] {
  const followed = userBoards.map(({ boardId }) => boardId).filter((id) => !findBoard(id));
  const sources = alertRules.flatMap((rule) => rule.sourceBoardIds).filter((id) => !isSource(id));
  return [...new Set([...followed, ...sources])];
}

function mergeBoards(kept: UserBoard[], fromFile: UserBoard[]): UserBoard[] {
  const known = fromFile.filter(({ boardId }) => findBoard(boardId)).sort((a, b) => a.position - b.position);
  return firstOfEach([...kept, ...known], ({ boardId }) => boardId);
}

function withKnownSources(rule: Backup['alertRules'][number]): AlertRule {
  return {
    ...rule,
    sourceBoardIds: [...new Set(rule.sourceBoardIds)].filter(isSource),
    syncState: 'pending',
  };
}

function isUsable(rule: AlertRule): boolean {
  return ruleConditionsSchema.safeParse(rule).success;
}

function conditionsKey(rule: AlertRule): string {
  const lists = [rule.includeKeywords, rule.excludeKeywords, rule.sourceBoardIds];
  return JSON.stringify([lists.map((list) => list.map(foldText).sort()), rule.minUpvotes, rule.minComments]);
}

function mergeRules(kept: AlertRule[], fromFile: AlertRule[]): AlertRule[] {
  // A rule typed again on a new phone has another id, and would double every history entry.
  const keptConditions = new Set(kept.map(conditionsKey));
  const added = fromFile.filter((rule) => !keptConditions.has(conditionsKey(rule)));
  return firstOfEach([...kept, ...added], ({ id }) => id);
}

/** Lists are joined. Any other setting comes from the file unless it was changed on the phone. */
function mergeSettings(kept: Settings, fromFile: Settings): Settings {
  const changedOnPhone = Object.entries(kept).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(DEFAULT_SETTINGS[key as keyof Settings]),
  );
  return {
    ...fromFile,
    ...Object.fromEntries(changedOnPhone),
    spoilerKeywords: tidyKeywords([...kept.spoilerKeywords, ...fromFile.spoilerKeywords]),
    adsAllowedSiteIds: [...new Set([...kept.adsAllowedSiteIds, ...fromFile.adsAllowedSiteIds])],
  };
}
