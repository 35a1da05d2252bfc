import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { settingsChanged } from '@/lib/settings/settings-slice';
import { allDataDeleted, userDataReplaced } from '@/lib/store/shared-actions';

const initialState: string[] = [];

/** The lists whose filtered posts are on show until the app closes, by `listIdOf`. */
export const revealedSlice = createSlice({
  name: 'revealed',
  initialState,
  reducers: {
    revealToggled: (listIds, { payload: listId }: PayloadAction<string>) =>
      listIds.includes(listId) ? listIds.filter((id) => id !== listId) : [...listIds, listId],
  },
  extraReducers: (builder) =>
    builder
      // Someone who has just set a filter expects it to hide things.
      .addCase(settingsChanged, (listIds, { payload }) =>
        payload.adultFilter || payload.spoilerFilter || payload.spoilerKeywords ? initialState : listIds,
      )
      .addMatcher(isAnyOf(userDataReplaced, allDataDeleted), () => initialState),
});

export const { revealToggled } = revealedSlice.actions;
