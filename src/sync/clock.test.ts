import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { decide, selectDecisionValue } from '@/store';

import { advanceTime, installFakeTimers, setUpDevice, waitForRetries } from './testing/device';

installFakeTimers();

const DAY_MS = hoursToMilliseconds(24);
const MINUTE_MS = minutesToMilliseconds(1);

function shiftDeviceClock(server, shiftMs) {
  jest.setSystemTime(Date.now() + shiftMs);
  server.clockOffsetMs -= shiftMs;
}

const getStoredTime = (server, id) => Date.parse(server.account.decisions.get(id).decidedAt);

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('with a clock a day %s', (_, shiftMs) => {
  async function setUpOfflineDevice() {
    const context = await setUpDevice();
    context.device.dispatch(decide(context.ids[9], 'pass'));
    await advanceTime();
    context.device.setOnline(false);
    shiftDeviceClock(context.server, shiftMs);
    return context;
  }

  async function reconnectLater(device) {
    await advanceTime(MINUTE_MS);
    device.setOnline(true);
    await waitForRetries();
  }

  test("a decision is timed on the server's clock, after a restart too", async () => {
    const { server, device, ids } = await setUpOfflineDevice();
    await reconnectLater(device);
    const restarted = device.restart({ isOnline: false });
    const expectedTime = server.getTime();
    restarted.dispatch(decide(ids[0], 'like'));
    await reconnectLater(restarted);

    expect(getStoredTime(server, ids[0])).toBe(expectedTime);
  });

  test('an offline decision beats an earlier one from another device', async () => {
    const { server, device, ids } = await setUpOfflineDevice();
    server.decideElsewhere(ids[0], 'pass');
    await advanceTime(MINUTE_MS);
    device.dispatch(decide(ids[0], 'like'));
    await reconnectLater(device);

    expect(server.getDecisionValue(ids[0])).toBe('like');
  });

  test('an offline decision loses to a later one from another device', async () => {
    const { server, device, ids } = await setUpOfflineDevice();
    device.dispatch(decide(ids[0], 'like'));
    await advanceTime(MINUTE_MS);
    server.decideElsewhere(ids[0], 'pass');
    await reconnectLater(device);

    expect(device.select(selectDecisionValue, ids[0])).toBe('pass');
  });

  test('a decision queued before the clock moved keeps its time', async () => {
    const { server, device, ids } = await setUpDevice();
    device.setOnline(false);
    const expectedTime = server.getTime();
    device.dispatch(decide(ids[0], 'like'));
    shiftDeviceClock(server, shiftMs);
    await reconnectLater(device);

    expect(getStoredTime(server, ids[0])).toBe(expectedTime);
  });
});

test('a batch refused with clock_skew is shifted and sent again', async () => {
  const { server, device, ids } = await setUpDevice();
  shiftDeviceClock(server, DAY_MS);
  const expectedTime = server.getTime();
  device.dispatch(decide(ids[0], 'like'));
  await waitForRetries();

  expect(device.api.postDecisions).toHaveBeenCalledTimes(2);
  expect(getStoredTime(server, ids[0])).toBe(expectedTime);
});

test('a decision replaces one that another device timed slightly in the future', async () => {
  const { server, device, ids } = await setUpDevice();
  const decidedAt = new Date(server.getTime() + 2 * MINUTE_MS).toISOString();
  server.storeDecision({ propertyId: ids[0], value: 'pass', decidedAt, priceAtDecision: null });
  server.publish('decisions');
  await advanceTime();
  device.dispatch(decide(ids[0], 'like'));
  await advanceTime();

  expect(server.getDecisionValue(ids[0])).toBe('like');
});
