import { memo } from 'react';

import { LIMITS } from '@/api';
import { formatNumber } from '@/lib/format';
import { saveNote, selectNote, useAppDispatch, useAppSelector } from '@/store';
import { TextField } from '@/ui';

import { Section } from './Section';

const MAXIMUM_LENGTH = LIMITS.note.text.maxLength;
/** The length from which the hint counts characters. */
const COUNTED_LENGTH = 0.9 * MAXIMUM_LENGTH;

function describeNote(length: number): string {
  const maximum = formatNumber(MAXIMUM_LENGTH);
  if (length >= MAXIMUM_LENGTH) return `This note is full: ${maximum} characters at most.`;
  if (length >= COUNTED_LENGTH) return `${formatNumber(length)} of ${maximum} characters`;
  return 'Saved as you type. Only you can see it.';
}

/** Each keystroke goes straight to the store, so there is no unsaved text to lose. */
export const NoteSection = memo(function NoteSection({ propertyId }: { propertyId: string }) {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectNote(state, propertyId));
  return (
    <Section title="Your note">
      <TextField
        label="Private note"
        isLabelHidden
        placeholder="Questions for the agent, what you saw on the visit…"
        hint={describeNote(text.length)}
        value={text}
        maxLength={MAXIMUM_LENGTH}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 104, maxHeight: 180 }}
        onChangeText={(newText) => dispatch(saveNote(propertyId, newText))}
      />
    </Section>
  );
});
