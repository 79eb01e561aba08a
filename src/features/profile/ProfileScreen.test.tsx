import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/testing';
import { fillFields, pressControl } from '@/testing/interactions';

async function openEditor() {
  const services = await renderApp({ initialUrl: '/settings', profile: { termYears: 15 } });
  await pressControl(/Edit financing profile/);
  return services;
}

const getCard = (name) => screen.getByRole('button', { name });

it('shows the saved change in Settings', async () => {
  await openEditor();
  await fillFields({ Term: '25' });
  await pressControl('Save profile');
  expect(getCard(/Term 25 years/)).toBeOnTheScreen();
});

it('saves offline', async () => {
  const services = await openEditor();
  act(() => services.setOnline(false));
  await fillFields({ Term: '25' });
  await pressControl('Save profile');
  expect(getCard(/Term 25 years/)).toBeOnTheScreen();
});

it('leaves without a question when nothing changed', async () => {
  await openEditor();
  await pressControl('Back');
  expect(getCard(/Term 15 years/)).toBeOnTheScreen();
});

it('keeps the edits when the user declines to discard them', async () => {
  await openEditor();
  await fillFields({ Term: '25' });
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Term')).toHaveDisplayValue('25');
});

it('keeps the saved profile when the edits are discarded', async () => {
  await openEditor();
  await fillFields({ Term: '25' });
  await pressControl('Back');
  await pressControl('Discard changes');
  expect(getCard(/Term 15 years/)).toBeOnTheScreen();
});

it('merges another device’s change into the unedited fields', async () => {
  const { account, emitEvent } = await openEditor();
  await fillFields({ Term: '25' });

  const updatedAt = new Date().toISOString();
  account.profile = { ...account.profile, termYears: 10, holdYears: 12, updatedAt };
  act(() => emitEvent({ type: 'changed', resource: 'profile' }));
  await advanceTime();

  expect(screen.getByLabelText('Holding period')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Term')).toHaveDisplayValue('25');
});

it('does not hold the user in the editor once the account is deleted', async () => {
  const { database, emitEvent } = await openEditor();
  await fillFields({ Term: '25' });

  database.accounts.clear();
  act(() => emitEvent({ type: 'resync' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
