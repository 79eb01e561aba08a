import { useState } from 'react';

import type { User } from '@/api';
import { formatCount } from '@/lib/format';
import { selectPendingCount, useAppDispatch, useAppSelector } from '@/store';
import { signOut } from '@/sync';
import { ConfirmationSheet } from '@/ui';

import { SettingsRow } from './SettingsRow';

/** What signing out would cost the user; empty when it costs nothing. */
function listWarnings(user: User, pendingCount: number): string[] {
  return [
    pendingCount > 0 &&
      `Signing out now loses ${formatCount(pendingCount, 'change')} that this phone has not sent yet.`,
    !user.isEmailVerified && `You can’t sign in again until you have confirmed ${user.email}.`,
  ].filter((warning) => warning !== false);
}

export function SignOutRow({ user }: { user: User }) {
  const dispatch = useAppDispatch();
  const warnings = listWarnings(user, useAppSelector(selectPendingCount));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        kind="action"
        onPress={() => (warnings.length > 0 ? setIsSheetOpen(true) : dispatch(signOut()))}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        // The queue can empty while the sheet is open.
        message={warnings.join('\n\n') || 'All your changes are now saved.'}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
