import type { RootState } from '@/lib/store/root-reducer';
import type { UserData } from '@/lib/store/user-data';
import { settingsSchema } from '@/lib/settings/settings';

export function selectUserData(state: RootState): UserData {
  return {
    userBoards: state.boards.items,
    bookmarks: state.bookmarks.items,
    alertRules: state.rules.items,
    // Parsing leaves out the bookkeeping that redux-persist adds to a slice.
    settings: settingsSchema.parse(state.settings),
  };
}
