import { ApiError, DEFAULT_PROFILE } from '@/api';
import {
  completeOnboarding,
  decide,
  saveArea,
  saveNote,
  saveProfile,
  saveScenario,
  saveTheme,
  selectDecisionValue,
  selectIsSyncFailing,
  selectNote,
  selectPendingCount,
  selectRejectedEditCount,
  undoDecision,
} from '@/store';

import { refresh } from './refresh';
import { advanceTime, installFakeTimers, setUpDevice, waitForRetries } from './testing/device';
import { buildRankedProperties } from '../../dev/in-memory';

installFakeTimers();

const getPostedIds = (device) =>
  device.api.postDecisions.mock.calls.map(([batch]) => batch.map(({ propertyId }) => propertyId));

test('a decision is sent with the price that the user saw', async () => {
  const { server, device, ids } = await setUpDevice();
  device.dispatch(decide(ids[0], 'like'));
  await advanceTime();

  expect(server.account.decisions.get(ids[0])).toMatchObject({
    value: 'like',
    priceAtDecision: 120_000,
  });
  expect(device.select(selectPendingCount)).toBe(0);
});

test('offline decisions wait, then go in order in one batch', async () => {
  const { device, ids } = await setUpDevice();
  device.setOnline(false);
  [ids[2], ids[0], ids[1]].forEach((id) => device.dispatch(decide(id, 'pass')));
  await waitForRetries();
  expect(device.select(selectPendingCount)).toBe(3);

  device.setOnline(true);
  await advanceTime();
  expect(getPostedIds(device)).toEqual([[ids[2], ids[0], ids[1]]]);
});

test('decisions made in one millisecond get strictly increasing times', async () => {
  const { server, device, ids } = await setUpDevice();
  ids.forEach((id) => device.dispatch(decide(id, 'pass')));
  await advanceTime();

  const times = ids.map((id) => Date.parse(server.account.decisions.get(id).decidedAt));
  expect(times).toEqual(ids.map((_, index) => times[0] + index));
});

test('every kind of edit made offline reaches the server', async () => {
  const { server, device, ids } = await setUpDevice({ user: { isOnboarded: false } });
  device.setOnline(false);
  device.dispatch(saveProfile({ ...DEFAULT_PROFILE, termYears: 25 }));
  device.dispatch(saveArea({ radiusKm: 40 }));
  device.dispatch(saveTheme('dark'));
  device.dispatch(completeOnboarding());
  device.dispatch(saveScenario(ids[0], { priceOffered: 99_000 }));
  device.dispatch(saveNote(ids[0], 'Damp cellar'));
  device.setOnline(true);
  await advanceTime();

  const { profile, area, user, scenarios, notes } = server.account;
  expect(profile.termYears).toBe(25);
  expect(area.radiusKm).toBe(40);
  expect(user).toMatchObject({ theme: 'dark', isOnboarded: true });
  expect(scenarios.get(ids[0]).priceOffered).toBe(99_000);
  expect(notes.get(ids[0]).text).toBe('Damp cellar');
});

test('typing a note makes one request, after the typing pauses', async () => {
  const { device, ids } = await setUpDevice();
  for (const text of ['R', 'Ro', 'Roo', 'Roof']) {
    device.dispatch(saveNote(ids[0], text));
    await advanceTime(400);
  }
  expect(device.api.putNote).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(device.api.putNote.mock.calls).toEqual([
    [ids[0], expect.objectContaining({ text: 'Roof' })],
  ]);
});

test('a queue of 1,200 survives a kill, and is sent in batches of 500', async () => {
  const { server, device, ids } = await setUpDevice({ properties: buildRankedProperties(1200) });
  device.setOnline(false);
  ids.forEach((id) => device.dispatch(decide(id, 'pass')));

  const restarted = device.restart({ isOnline: true });
  await advanceTime();
  expect(getPostedIds(restarted).map((batch) => batch.length)).toEqual([500, 500, 200]);
  expect([...server.account.decisions.keys()]).toEqual(ids);
});

test('a batch whose response was lost is sent again unchanged', async () => {
  const { device, ids } = await setUpDevice();
  device.loseNextResponse('postDecisions');
  device.dispatch(decide(ids[0], 'like'));
  await waitForRetries();

  const [firstCall, secondCall] = device.api.postDecisions.mock.calls;
  expect(secondCall).toEqual(firstCall);
  expect(device.select(selectPendingCount)).toBe(0);
});

test('the same batch sent twice does not override a decision made in between', async () => {
  const { server, device, ids } = await setUpDevice();
  device.loseNextResponse('postDecisions');
  device.dispatch(decide(ids[0], 'like'));
  await advanceTime();
  server.decideElsewhere(ids[0], 'pass');
  await waitForRetries();

  expect(server.getDecisionValue(ids[0])).toBe('pass');
  expect(device.select(selectDecisionValue, ids[0])).toBe('pass');
});

test('like, undo and pass while a request is in flight end as a pass', async () => {
  const { server, device, ids } = await setUpDevice();
  const releaseResponse = device.holdNextResponse('postDecisions');
  device.dispatch(decide(ids[0], 'like'));
  await advanceTime();
  device.dispatch(undoDecision());
  device.dispatch(decide(ids[0], 'pass'));
  await releaseResponse();

  expect(server.getDecisionValue(ids[0])).toBe('pass');
  expect(device.select(selectDecisionValue, ids[0])).toBe('pass');
  expect(device.select(selectPendingCount)).toBe(0);
});

describe('while the server fails', () => {
  async function setUpOutage() {
    const context = await setUpDevice();
    context.server.isDown = true;
    context.device.dispatch(decide(context.ids[0], 'like'));
    await advanceTime();
    return context;
  }

  test('the decision stays pending and the failure is reported', async () => {
    const { device } = await setUpOutage();
    expect(device.select(selectPendingCount)).toBe(1);
    expect(device.select(selectIsSyncFailing)).toBe(true);
  });

  test('further swipes do not shorten the back-off', async () => {
    const { device, ids } = await setUpOutage();
    ids.slice(1).forEach((id) => device.dispatch(decide(id, 'pass')));
    await advanceTime(400);
    expect(device.api.postDecisions).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the back-off ends', waitForRetries],
    ['the app returns to the foreground', (device) => device.enterForeground()],
    ['the user asks for a retry', (device) => device.dispatch(refresh())],
  ])('the queue is sent once it recovers and %s', async (_, trigger) => {
    const { server, device, ids } = await setUpOutage();
    server.isDown = false;
    await trigger(device);
    await advanceTime();
    expect(server.getDecisionValue(ids[0])).toBe('like');
  });
});

describe('an entry that the server rejects for good', () => {
  test('is found within its batch and dropped alone', async () => {
    const { server, device, ids } = await setUpDevice();
    device.api.postDecisions.mockImplementation(async (batch) => {
      if (batch.every(({ propertyId }) => propertyId !== ids[3]))
        return device.serverApi.postDecisions(batch);
      throw new ApiError('refused', { code: 'invalid_request' });
    });
    ids.forEach((id) => device.dispatch(decide(id, 'like')));
    await advanceTime();

    expect([...server.account.decisions.keys()]).toEqual(ids.filter((id) => id !== ids[3]));
    expect(device.select(selectPendingCount)).toBe(0);
  });

  test('is reverted and counted, and blocks nothing behind it', async () => {
    const { server, device, ids } = await setUpDevice();
    device.api.putNote.mockRejectedValue(new ApiError('refused', { code: 'not_found' }));
    device.dispatch(saveNote(ids[0], 'Rejected'));
    device.dispatch(decide(ids[1], 'like'));
    await advanceTime();

    expect(device.select(selectNote, ids[0])).toBe('');
    expect(device.select(selectRejectedEditCount)).toBe(1);
    expect(server.getDecisionValue(ids[1])).toBe('like');
  });

  test('includes a decision on a property that it does not know', async () => {
    const { device } = await setUpDevice();
    device.dispatch(decide('unknown-id', 'like'));
    await advanceTime();

    expect(device.select(selectDecisionValue, 'unknown-id')).toBe('none');
    expect(device.select(selectPendingCount)).toBe(0);
  });
});

test('a rate limit drops nothing', async () => {
  const { server, device, ids } = await setUpDevice();
  device.api.postDecisions.mockRejectedValueOnce(new ApiError('refused', { code: 'rate_limited' }));
  device.dispatch(decide(ids[0], 'like'));
  await waitForRetries();
  expect(server.getDecisionValue(ids[0])).toBe('like');
});
