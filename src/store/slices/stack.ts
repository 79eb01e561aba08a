import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { stackPageReceived } from '../actions';

interface StackState {
  /** The cards in the order shown. There is no index: the first one is on top. */
  cardIds: string[];
  /** Cards that the server counts and has not sent yet. */
  unloadedCount: number;
  isCatalogueEmpty: boolean;
  /** `stale`: the next request is for the first page. `complete`: no page is left. */
  paging: 'stale' | 'partial' | 'complete';
  cursor: string | null;
  /** Increases when the cursor is dropped, so that a page still in flight can be discarded. */
  generation: number;
  errorMessage: string | null;
}

const initialState: StackState = {
  cardIds: [],
  unloadedCount: 0,
  isCatalogueEmpty: false,
  paging: 'stale',
  cursor: null,
  generation: 0,
  errorMessage: null,
};

function dropCursor(stack: StackState): void {
  stack.paging = 'stale';
  stack.cursor = null;
  stack.generation += 1;
  stack.errorMessage = null;
}

export const stackSlice = createSlice({
  name: 'stack',
  initialState,
  reducers: {
    stackInvalidated: dropCursor,
    stackRebuilt(stack, { payload }: PayloadAction<string[]>) {
      stack.cardIds = payload;
      stack.unloadedCount = 0;
      dropCursor(stack);
    },
    cardRestored(stack, { payload }: PayloadAction<string>) {
      stack.cardIds = [...new Set([payload, ...stack.cardIds])];
    },
    cardsRemoved(stack, { payload }: PayloadAction<string[]>) {
      const cardIds = stack.cardIds.filter((cardId) => !payload.includes(cardId));
      if (cardIds.length === stack.cardIds.length) return;
      stack.cardIds = cardIds;
      // A cursor misses a property that later ranks above it, so the empty state needs a first page.
      if (cardIds.length === 0 && stack.paging === 'complete') dropCursor(stack);
    },
    /** Falls back on the cached cards that a newer first page displaced. */
    stackLoadFailed(
      stack,
      { payload }: PayloadAction<{ errorMessage: string; cachedCardIds: string[] }>,
    ) {
      const cardIds = [...new Set([...stack.cardIds, ...payload.cachedCardIds])];
      const addedCount = cardIds.length - stack.cardIds.length;
      if (addedCount > 0) {
        stack.cardIds = cardIds;
        stack.unloadedCount = Math.max(0, stack.unloadedCount - addedCount);
        dropCursor(stack);
      }
      stack.errorMessage = payload.errorMessage;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(stackPageReceived, (stack, { payload: page }) => {
      const isFirstPage = stack.paging === 'stale';
      // A first page replaces every card but the one under the user's thumb.
      const keptIds = isFirstPage ? stack.cardIds.slice(0, 1) : stack.cardIds;
      const unloadedBefore = isFirstPage ? page.totalCount - keptIds.length : stack.unloadedCount;
      const arrivedCount = page.properties.filter(({ id }) => !keptIds.includes(id)).length;

      stack.cardIds = [...new Set([...keptIds, ...page.cardIds])];
      stack.unloadedCount = page.nextCursor ? Math.max(0, unloadedBefore - arrivedCount) : 0;
      stack.isCatalogueEmpty = page.isCatalogueEmpty;
      stack.paging = page.nextCursor ? 'partial' : 'complete';
      stack.cursor = page.nextCursor;
      stack.errorMessage = null;
    }),
});

export const { stackInvalidated, stackRebuilt, cardRestored, cardsRemoved, stackLoadFailed } =
  stackSlice.actions;
