import { ApiError } from '@/api';
import {
  decide,
  saveNote,
  selectArea,
  selectDecisions,
  selectIsOnboarded,
  selectPendingCount,
  selectProfile,
  selectSessionEndReason,
  selectTheme,
  selectUser,
} from '@/store';

import { createAccount, deleteAccount, signIn, signOut } from './session';
import {
  advanceTime,
  installFakeTimers,
  launchDevice,
  setUpDevice,
  signInDevice,
  waitForRetries,
} from './testing/device';
import { createServer } from './testing/server';
import { TEST_LOGIN } from '../../dev/in-memory';
import { createMemoryStorage } from '../../dev/in-memory/device';
import { createStorageTokenStore } from '../../dev/tokenStore';

installFakeTimers();

const OTHER_USER = {
  email: 'other@example.com',
  password: 'another-password',
  disclaimerAccepted: true,
};

test("signing in resolves with the account's settings loaded", async () => {
  const server = createServer({
    profile: { termYears: 15 },
    area: { radiusKm: 35 },
    user: { theme: 'dark' },
  });
  const device = launchDevice(server);
  await device.dispatch(signIn(TEST_LOGIN));

  expect(device.select(selectProfile).termYears).toBe(15);
  expect(device.select(selectArea).radiusKm).toBe(35);
  expect(device.select(selectTheme)).toBe('dark');
  expect(device.select(selectIsOnboarded)).toBe(true);
});

test('a wrong password rejects without reporting an expired session', async () => {
  const device = launchDevice(createServer());
  await expect(device.dispatch(signIn({ ...TEST_LOGIN, password: 'wrong' }))).rejects.toMatchObject(
    {
      code: 'invalid_credentials',
    },
  );
  expect(device.select(selectSessionEndReason)).toBeNull();
});

test('a new account is signed in and not onboarded', async () => {
  const device = launchDevice(createServer());
  await device.dispatch(createAccount(OTHER_USER));

  expect(device.select(selectUser).email).toBe(OTHER_USER.email);
  expect(device.select(selectIsOnboarded)).toBe(false);
});

test('a token that outlived an uninstall is deleted', async () => {
  const storage = createMemoryStorage();
  createStorageTokenStore(storage).writeToken('token-of-a-former-install');
  const device = launchDevice(createServer(), { storage });

  expect(device.select(selectUser)).toBeNull();
  expect(device.tokenStore.readToken()).toBeNull();
});

test('signing out offline erases the device, unsent edits included', async () => {
  const { device, ids } = await setUpDevice();
  device.setOnline(false);
  device.dispatch(saveNote(ids[0], 'Private'));
  device.dispatch(signOut());
  await waitForRetries();

  expect(device.storage.getAllKeys()).toEqual([]);
  expect(device.select(selectPendingCount)).toBe(0);
});

test('a response that arrives after sign-out never reaches the next user', async () => {
  const { server, device, ids } = await setUpDevice();
  const releaseResponse = device.holdNextResponse('getDecisions');
  server.decideElsewhere(ids[0], 'like');
  await advanceTime();
  device.dispatch(signOut());
  await device.dispatch(createAccount(OTHER_USER));
  await releaseResponse();

  expect(device.select(selectDecisions)).toEqual([]);
});

describe('a 401 with a queue', () => {
  async function expireSessionWithQueue() {
    const { server, device, ids } = await setUpDevice();
    device.api.postDecisions.mockRejectedValueOnce(
      new ApiError('refused', { code: 'unauthenticated' }),
    );
    device.dispatch(decide(ids[0], 'like'));
    await advanceTime();
    return { server, device, ids };
  }

  test('ends the session as expired, and forgets its token', async () => {
    const { device } = await expireSessionWithQueue();
    expect(device.select(selectUser)).toBeNull();
    expect(device.select(selectSessionEndReason)).toBe('expired');
    expect(device.tokenStore.readToken()).toBeNull();
  });

  test("sends the queue at the same user's next sign-in", async () => {
    const { server, device, ids } = await expireSessionWithQueue();
    await device.restart().dispatch(signIn(TEST_LOGIN));
    await advanceTime();
    expect(server.getDecisionValue(ids[0])).toBe('like');
  });

  test('neither shows nor sends the queue to another user', async () => {
    const { device } = await expireSessionWithQueue();
    device.api.postDecisions.mockClear();
    await device.dispatch(createAccount(OTHER_USER));
    await waitForRetries();

    expect(device.select(selectDecisions)).toEqual([]);
    expect(device.api.postDecisions).not.toHaveBeenCalled();
  });

  test("keeps the queue through another user's session", async () => {
    const { server, device, ids } = await expireSessionWithQueue();
    await device.dispatch(createAccount(OTHER_USER));
    device.dispatch(signOut());
    await device.dispatch(signIn(TEST_LOGIN));
    await advanceTime();
    expect(server.getDecisionValue(ids[0])).toBe('like');
  });
});

describe('deleting the account', () => {
  test('erases this device at once', async () => {
    const { device } = await setUpDevice();
    await device.dispatch(deleteAccount());
    expect(device.storage.getAllKeys()).toEqual([]);
    expect(device.select(selectSessionEndReason)).toBe('deleted');
  });

  test('erases another device and its queue at its next call', async () => {
    const { server, device, ids } = await setUpDevice();
    const otherDevice = await signInDevice(server);
    otherDevice.setOnline(false);
    otherDevice.dispatch(decide(ids[0], 'like'));
    await device.dispatch(deleteAccount());
    otherDevice.setOnline(true);
    await advanceTime();
    expect(otherDevice.storage.getAllKeys()).toEqual([]);
  });

  test('succeeds when the socket reports the deletion before the response does', async () => {
    const { device } = await setUpDevice();
    const releaseResponse = device.holdNextResponse('deleteAccount');
    const deletion = device.dispatch(deleteAccount());
    device.closeSockets(4401);
    await advanceTime();
    expect(device.select(selectSessionEndReason)).toBe('deleted');

    await releaseResponse();
    await expect(deletion).resolves.toBeUndefined();
  });

  test('keeps the session when it fails', async () => {
    const { server, device } = await setUpDevice();
    server.isDown = true;
    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ kind: 'server' });
    expect(device.select(selectUser)).not.toBeNull();
  });
});
