import { idSchema, timestampSchema, webAddressSchema } from '@kkachi/contract/text';
import { keywordSchema, ruleConditionsSchema } from '@kkachi/contract/rule';
import { z } from 'zod';

import { userBoardSchema } from '@/lib/boards/user-board';
import { bookmarkSchema } from '@/lib/bookmarks/bookmark';
import { MAX_SPOILER_KEYWORDS, settingsSchema } from '@/lib/settings/settings';
import type { UserData } from '@/lib/store/user-data';

export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = { megabytes: 10, depth: 16, bookmarks: 50_000, otherLists: 1000 } as const;
export const BACKUP_MAX_BYTES = BACKUP_LIMITS.megabytes * 1_000_000;

/** Checks a list's length before its items, so that millions of bad ones are refused at once. */
function bounded<Item>(
  list: z.ZodType<Item[]>,
  maxLength: number = BACKUP_LIMITS.otherLists,
): z.ZodType<Item[]> {
  return z.custom<unknown>((value) => Array.isArray(value) && value.length <= maxLength).pipe(list);
}

const conditions = ruleConditionsSchema.shape;

// Sources are checked when the restore is planned: one that left the catalogue spoils no backup.
const backedUpRuleSchema = z.object({
  id: idSchema.toLowerCase(),
  includeKeywords: bounded(conditions.includeKeywords),
  excludeKeywords: bounded(conditions.excludeKeywords),
  minUpvotes: conditions.minUpvotes,
  minComments: conditions.minComments,
  sourceBoardIds: bounded(z.array(z.string())),
  enabled: z.boolean(),
  updatedAt: timestampSchema,
});

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  userBoards: bounded(z.array(userBoardSchema.extend({ addedAt: timestampSchema }))),
  bookmarks: bounded(
    z.array(bookmarkSchema.extend({ url: webAddressSchema, savedAt: timestampSchema })),
    BACKUP_LIMITS.bookmarks,
  ),
  alertRules: bounded(z.array(backedUpRuleSchema)),
  settings: settingsSchema.extend({
    spoilerKeywords: bounded(z.array(keywordSchema), MAX_SPOILER_KEYWORDS),
    adsAllowedSiteIds: bounded(z.array(z.string())).default([]),
  }),
});
export type Backup = z.infer<typeof backupSchema>;

/** The format names the device, but only the secret, which is never written, gives access to it. */
export function writeBackup(data: UserData, deviceId: string, now: Date): string {
  const { userBoards, bookmarks, alertRules, settings } = data;
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    userBoards,
    bookmarks,
    alertRules,
    settings: { ...settings, deviceId },
  });
}

/** Local time to the second, because iOS refuses to create a file whose name is taken. */
export function backupFileName(now: Date): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map(pad).join('-');
  const time = [now.getHours(), now.getMinutes(), now.getSeconds()].map(pad).join('');
  return `kkachi-backup-${day}-${time}.json`;
}
