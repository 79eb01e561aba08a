import { ApiError, DEFAULT_PROFILE } from '@/api';
import {
  decide,
  saveArea,
  saveProfile,
  selectRemainingCount,
  selectStackStatus,
  undoDecision,
} from '@/store';

import { refresh } from './refresh';
import { advanceTime, installFakeTimers, setUpDevice, waitForRetries } from './testing/device';
import { buildProperty, buildRankedProperties } from '../../dev/in-memory';

installFakeTimers();

const setUpLongStack = () => setUpDevice({ properties: buildRankedProperties(200) });

function passTopCard(device) {
  const [topId] = device.getCardIds();
  device.dispatch(decide(topId, 'pass'));
  return topId;
}

test('swiping the whole stack shows each property once, in rank order, with 60 cards ahead', async () => {
  const { device, ids } = await setUpLongStack();
  for (const [index, expectedId] of ids.entries()) {
    expect(device.getCardIds().length).toBeGreaterThanOrEqual(Math.min(60, ids.length - index));
    expect(device.select(selectRemainingCount)).toBe(ids.length - index);
    expect(passTopCard(device)).toBe(expectedId);
    await advanceTime();
  }
  expect(device.select(selectStackStatus)).toBe('empty');
});

test('the first photo of each cached card is prefetched once', async () => {
  const { server, device } = await setUpDevice();
  server.database.properties.push(buildProperty({ photos: ['first.jpg', 'second.jpg'] }));
  server.publish('catalogue');
  await advanceTime();
  passTopCard(device);

  expect(device.prefetchPhoto.mock.calls).toEqual([['first.jpg']]);
});

test('the first page is fetched again before the empty state', async () => {
  const { server, device } = await setUpDevice({ properties: buildRankedProperties(1) });
  const newProperty = buildProperty({ price: 90_000 });
  server.database.properties.push(newProperty);
  passTopCard(device);
  expect(device.select(selectStackStatus)).toBe('loading');

  await advanceTime();
  expect(device.getCardIds()).toEqual([newProperty.id]);
});

test('a server without listings is told from an exhausted area', async () => {
  const { device } = await setUpDevice({ properties: [] });
  expect(device.select(selectStackStatus)).toBe('catalogueEmpty');
});

test('running out of cached cards offline is not the empty state', async () => {
  const { device } = await setUpLongStack();
  device.setOnline(false);
  while (device.getCardIds().length > 0) passTopCard(device);
  expect(device.select(selectStackStatus)).toBe('offline');
});

test('a failed load without cards is an error, until a retry succeeds', async () => {
  const { device } = await setUpDevice({ properties: buildRankedProperties(1) });
  device.api.getStack.mockRejectedValueOnce(new ApiError('timeout'));
  passTopCard(device);
  await advanceTime();
  expect(device.select(selectStackStatus)).toBe('error');

  await device.dispatch(refresh());
  await advanceTime();
  expect(device.select(selectStackStatus)).toBe('empty');
});

test('a reload that fails after its first page keeps every cached card', async () => {
  const { server, device } = await setUpLongStack();
  const expectedIds = device.getCardIds();
  device.api.getStack
    .mockImplementationOnce(device.serverApi.getStack)
    .mockRejectedValue(new ApiError('network'));
  server.publish('catalogue');
  await advanceTime();

  expect(device.getCardIds()).toEqual(expectedIds);
  expect(device.select(selectRemainingCount)).toBe(200);
});

test('a page in flight does not bring back a card swiped meanwhile', async () => {
  const { server, device, ids } = await setUpDevice();
  const releaseResponse = device.holdNextResponse('getStack');
  server.publish('catalogue');
  await advanceTime();
  passTopCard(device);
  await releaseResponse();

  expect(device.getCardIds()).toEqual(ids.slice(1));
});

test('a page requested for the previous area is discarded', async () => {
  const { server, device } = await setUpLongStack();
  const house = buildProperty({ type: 'house', price: 400_000 });
  server.database.properties.push(house);
  const releaseResponse = device.holdNextResponse('getStack');
  server.publish('catalogue');
  await advanceTime();
  device.dispatch(saveArea({ propertyTypes: ['house'] }));
  await releaseResponse();

  expect(device.getCardIds()).toEqual([house.id]);
  expect(device.select(selectRemainingCount)).toBe(1);
});

test('the stack is fetched only after the profile change has reached the server', async () => {
  const { device } = await setUpDevice();
  const releaseResponse = device.holdNextResponse('putProfile');
  device.dispatch(saveProfile({ ...DEFAULT_PROFILE, termYears: 25 }));
  await advanceTime();
  expect(device.api.getStack).not.toHaveBeenCalled();

  await releaseResponse();
  expect(device.api.getStack).toHaveBeenCalledWith(expect.anything(), undefined);
});

test('the count is right after a long offline stretch', async () => {
  const { device } = await setUpLongStack();
  device.setOnline(false);
  for (let swipeCount = 0; swipeCount < 70; swipeCount++) passTopCard(device);
  device.setOnline(true);
  await advanceTime();
  expect(device.select(selectRemainingCount)).toBe(130);
});

test('an empty stack that waits for a failing profile change reports the error', async () => {
  const { server, device } = await setUpDevice({ properties: [] });
  server.isDown = true;
  device.dispatch(saveProfile({ ...DEFAULT_PROFILE, termYears: 25 }));
  await advanceTime();
  expect(device.select(selectStackStatus)).toBe('error');
});

test('an undone card stays on top through a reload, whatever its score', async () => {
  const { server, device, ids } = await setUpLongStack();
  device.dispatch(decide(ids[50], 'like'));
  await advanceTime();
  device.dispatch(undoDecision());
  server.publish('catalogue');
  await advanceTime();

  expect(device.getCardIds().slice(0, 2)).toEqual([ids[50], ids[0]]);
  expect(device.select(selectRemainingCount)).toBe(200);
});

test('another resource that keeps failing does not delay the stack', async () => {
  const { server, device } = await setUpDevice({ properties: [] });
  device.api.getNotes.mockRejectedValue(new ApiError('server'));
  server.publish('notes');
  await waitForRetries();
  server.database.properties.push(buildProperty());
  server.publish('catalogue');
  await advanceTime();

  expect(device.select(selectStackStatus)).toBe('ready');
});
