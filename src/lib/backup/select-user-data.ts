import { settingsSchema } from '@/lib/settings/settings';
import type { StoredState } from '@/lib/store/stored-slices';
import type { UserData } from '@/lib/store/user-data';

export function selectUserData(state: StoredState): UserData {
  return {
    userBoards: state.boards.items,
    bookmarks: state.bookmarks.items,
    alertRules: state.rules.items,
    // Parsing leaves out the bookkeeping that redux-persist adds to a slice.
    settings: settingsSchema.parse(state.settings),
  };
}
