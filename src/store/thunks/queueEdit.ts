import { nanoid } from '@reduxjs/toolkit';

import { editQueued } from '../actions';
import type { Edit } from '../records';
import type { AppThunk } from '../rootReducer';
import { selectRecord } from '../selectors/records';

/** Times the edit after this device's previous one, and after the record that it replaces. */
export const queueEdit =
  (edit: Edit): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const deviceTime = Date.now();
    const editedAt = Math.max(
      deviceTime + state.clock.offsetMs,
      state.clock.lastEditedAt + 1,
      (selectRecord(state, edit.kind, edit.subjectId)?.editedAt ?? 0) + 1,
    );
    dispatch(editQueued({ ...edit, editedAt, deviceTime, entryId: nanoid() }));
  };
