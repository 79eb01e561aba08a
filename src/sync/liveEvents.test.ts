import { hoursToMilliseconds } from 'date-fns';

import { ApiError, DEFAULT_PROFILE } from '@/api';
import {
  decide,
  saveArea,
  saveNote,
  saveProfile,
  saveScenario,
  selectArea,
  selectDecisionValue,
  selectListItems,
  selectListStatus,
  selectNote,
  selectProfile,
  selectProperty,
  selectRemainingCount,
  selectScenario,
} from '@/store';

import { signIn } from './session';
import {
  advanceTime,
  installFakeTimers,
  launchDevice,
  setUpDevice,
  signInDevice,
  waitForRetries,
} from './testing/device';
import { createServer } from './testing/server';
import { buildProperty, buildRankedProperties, TEST_LOGIN } from '../../dev/in-memory';

installFakeTimers();

const listCalledRequests = (device) =>
  Object.keys(device.api).filter((name) => device.api[name].mock?.calls.length > 0);

test("each kind of edit reaches the user's other device", async () => {
  const { server, device, ids } = await setUpDevice();
  const otherDevice = await signInDevice(server);
  device.dispatch(decide(ids[1], 'like'));
  device.dispatch(saveProfile({ ...DEFAULT_PROFILE, termYears: 25 }));
  device.dispatch(saveArea({ radiusKm: 40 }));
  device.dispatch(saveScenario(ids[1], { monthlyRent: 900 }));
  device.dispatch(saveNote(ids[1], 'Sea view'));
  await advanceTime();

  expect(otherDevice.select(selectDecisionValue, ids[1])).toBe('like');
  expect(otherDevice.select(selectProfile).termYears).toBe(25);
  expect(otherDevice.select(selectArea).radiusKm).toBe(40);
  expect(otherDevice.select(selectScenario, ids[1]).monthlyRent).toBe(900);
  expect(otherDevice.select(selectNote, ids[1])).toBe('Sea view');
});

test('an event fetches only the decisions after the cursor', async () => {
  const { server, device, ids } = await setUpDevice();
  server.decideElsewhere(ids[1], 'like');
  await advanceTime();
  server.decideElsewhere(ids[2], 'pass');
  await advanceTime();

  expect(listCalledRequests(device)).toEqual(['getDecisions']);
  expect(device.api.getDecisions.mock.calls).toEqual([['0'], ['1']]);
});

test('a cursor that the server refuses is replaced by a full download', async () => {
  const { server, device, ids } = await setUpDevice();
  device.api.getDecisions.mockRejectedValueOnce(
    new ApiError('refused', { code: 'invalid_request' }),
  );
  server.decideElsewhere(ids[1], 'like');
  await advanceTime();
  expect(device.select(selectDecisionValue, ids[1])).toBe('like');
});

describe('two devices that decide one property offline', () => {
  test.each([
    ['earlier', [0, 1]],
    ['later', [1, 0]],
  ])('agree on the later decision when the %s one arrives first', async (_, reconnectOrder) => {
    const server = createServer();
    const devices = [await signInDevice(server), await signInDevice(server)];
    const [propertyId] = server.ids;
    devices.forEach((device) => device.setOnline(false));
    devices[0].dispatch(decide(propertyId, 'like'));
    await advanceTime();
    devices[1].dispatch(decide(propertyId, 'pass'));
    for (const index of reconnectOrder) {
      devices[index].setOnline(true);
      await advanceTime();
    }

    expect(devices.map((device) => device.select(selectDecisionValue, propertyId))).toEqual([
      'pass',
      'pass',
    ]);
  });
});

describe('the top card', () => {
  test.each([
    ['is decided elsewhere', (server) => server.decideElsewhere(server.ids[0], 'like')],
    ['is sold', (server) => server.updateProperty(server.ids[0], { status: 'gone' })],
    ['is outranked', (server) => server.database.properties.push(buildProperty({ price: 60_000 }))],
    [
      'leaves the area set elsewhere',
      (server) =>
        Object.assign(server.account.area, { maxPrice: 1000, updatedAt: new Date().toISOString() }),
    ],
  ])('stays when it %s', async (_, change) => {
    const { server, device, ids } = await setUpDevice();
    change(server);
    device.emitEvent({ type: 'resync' });
    await advanceTime();
    expect(device.getCardIds()[0]).toBe(ids[0]);
  });

  test('leaves when the user repeats the decision made elsewhere', async () => {
    const { server, device, ids } = await setUpDevice();
    server.decideElsewhere(ids[0], 'like');
    await advanceTime();
    device.dispatch(decide(ids[0], 'like'));
    expect(device.getCardIds()).toEqual(ids.slice(1));
  });
});

test('a card decided elsewhere leaves the stack, and returns to its rank when cleared', async () => {
  const { server, device, ids } = await setUpDevice();
  server.decideElsewhere(ids[3], 'pass');
  await advanceTime();
  expect(device.getCardIds()).not.toContain(ids[3]);

  server.decideElsewhere(ids[3], 'none');
  await advanceTime();
  expect(device.getCardIds()).toEqual(ids);
});

test('a like made elsewhere beyond the cached cards is listed and counted', async () => {
  const { server, device, ids } = await setUpDevice({ properties: buildRankedProperties(200) });
  server.decideElsewhere(ids[150], 'like');
  await advanceTime();

  expect(device.select(selectListItems, 'like').map(({ property }) => property.id)).toEqual([
    ids[150],
  ]);
  expect(device.select(selectRemainingCount)).toBe(199);
});

test('a new device reports its lists as loading until it has every page and property', async () => {
  const properties = buildRankedProperties(230);
  const decisions = Object.fromEntries(properties.map(({ id }) => [id, 'pass']));
  const device = launchDevice(createServer({ properties, decisions }));
  const releaseResponse = device.holdNextResponse('getProperties');
  await device.dispatch(signIn(TEST_LOGIN));
  await advanceTime();
  expect(device.select(selectListStatus)).toBe('loading');

  await releaseResponse();
  expect(device.select(selectListStatus)).toBe('ready');
  expect(device.select(selectListItems, 'pass')).toHaveLength(230);
});

test('after a server restart the socket reconnects and the device catches up', async () => {
  const { server, device, ids } = await setUpDevice();
  device.closeSockets(1006);
  server.decideElsewhere(ids[1], 'like');
  await waitForRetries();
  expect(device.select(selectDecisionValue, ids[1])).toBe('none');

  device.emitEvent({ type: 'ready' });
  await advanceTime();
  expect(device.select(selectDecisionValue, ids[1])).toBe('like');
});

describe('a cached property', () => {
  test('shows its sale after an ingestion', async () => {
    const { server, device, ids } = await setUpDevice();
    device.dispatch(decide(ids[0], 'like'));
    server.updateProperty(ids[0], { status: 'gone' });
    server.publish('catalogue');
    await advanceTime();
    expect(device.select(selectListItems, 'like')[0].property.status).toBe('gone');
  });

  test('shows a price cut made while the app was closed', async () => {
    const { server, device, ids } = await setUpDevice();
    device.dispatch(decide(ids[0], 'pass'));
    server.updateProperty(ids[0], { price: 108_000 });
    const restarted = device.restart();
    await advanceTime();
    expect(restarted.select(selectListItems, 'pass')[0].priceCut.amount).toBe(-12_000);
  });

  test('that was passed long ago is refreshed every six hours only', async () => {
    const server = createServer({ properties: buildRankedProperties(201) });
    const { ids } = server;
    for (const id of ids) {
      server.decideElsewhere(id, 'pass');
      jest.advanceTimersByTime(1);
    }
    const device = await signInDevice(server);
    server.updateProperty(ids[0], { price: 99_000 });
    device.enterForeground();
    await advanceTime(hoursToMilliseconds(7));
    expect(device.select(selectProperty, ids[0]).price).toBe(120_000);

    device.enterForeground();
    await advanceTime();
    expect(device.select(selectProperty, ids[0]).price).toBe(99_000);
  });
});
