import type { UserBoard } from '@/lib/boards/user-board';
import type { Bookmark } from '@/lib/bookmarks/bookmark';
import type { AlertRule } from '@/lib/rules/alert-rule';
import type { Settings } from '@/lib/settings/settings';

/** What a backup holds. */
export interface UserData {
  userBoards: UserBoard[];
  /** Newest first. */
  bookmarks: Bookmark[];
  alertRules: AlertRule[];
  settings: Settings;
}
