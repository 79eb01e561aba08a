import * as fc from 'fast-check';

import { ApiError } from '@/api';
import { decide, selectDecisionValue, selectPendingCount, undoDecision } from '@/store';

import { advanceTime, installFakeTimers, signInDevice, waitForRetries } from './testing/device';
import { createServer } from './testing/server';
import { buildRankedProperties } from '../../dev/in-memory';

installFakeTimers();

const PROPERTY_COUNT = 3;
const MAXIMUM_STEP_COUNT = 40;

/** Each operation acts on `world.devices[deviceIndex]`, and records the decisions that it makes. */
const OPERATIONS = {
  decide(world, device, { propertyIndex, value }) {
    const propertyId = world.server.ids[propertyIndex];
    if (device.select(selectDecisionValue, propertyId) !== value) world.newest[propertyId] = value;
    device.dispatch(decide(propertyId, value));
  },
  undo(world, device) {
    const { propertyId } = device.dispatch(undoDecision()) ?? {};
    if (propertyId) world.newest[propertyId] = device.select(selectDecisionValue, propertyId);
  },
  toggleNetwork: (_, device) => device.setOnline(!device.isOnline()),
  toggleServer: ({ server }) => (server.isDown = !server.isDown),
  restartApp: (world, device, { deviceIndex }) => (world.devices[deviceIndex] = device.restart()),
  dropSocket: (_, device) => device.closeSockets(1006),
  loseResponse: (_, device) => device.loseNextResponse('postDecisions'),
  delayResponse: (world, device) => world.releases.push(device.holdNextResponse('postDecisions')),
  delayPull: (world, device) => world.releases.push(device.holdNextResponse('getDecisions')),
  releaseResponse: (world) => world.releases.shift()?.(),
  delayRequest(world, device) {
    device.api.postDecisions.mockImplementationOnce(async (batch) => {
      world.releases.push(() => device.serverApi.postDecisions(batch));
      throw new ApiError('timeout');
    });
  },
  async redeliverBatch(_, device, { propertyIndex }) {
    const call = device.api.postDecisions.mock.calls.at(-1 - propertyIndex);
    if (call) await device.serverApi.postDecisions(...call);
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constant('decide'), fc.constantFrom(...Object.keys(OPERATIONS))),
  deviceIndex: fc.nat(1),
  propertyIndex: fc.nat(PROPERTY_COUNT - 1),
  value: fc.constantFrom('like', 'pass', 'none'),
  pauseMs: fc.constantFrom(5, 700, 5000),
});

/** Repeats, because a fault may still be armed for a later request. */
async function endOutages({ server, devices, releases }) {
  server.isDown = false;
  devices.forEach((device) => device.setOnline(true));
  const isUnsettled = () =>
    releases.length > 0 || devices.some((device) => device.select(selectPendingCount) > 0);
  let roundCount = 0;
  do {
    for (const release of releases.splice(0)) await release();
    await waitForRetries();
    devices.forEach((device) => device.emitEvent({ type: 'ready' }));
    await advanceTime();
  } while (isUnsettled() && ++roundCount < MAXIMUM_STEP_COUNT);
}

test('two devices converge on the newest decision, whatever the operations and faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: MAXIMUM_STEP_COUNT, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      const server = createServer({ properties: buildRankedProperties(PROPERTY_COUNT) });
      const devices = [await signInDevice(server), await signInDevice(server)];
      const world = { server, devices, newest: {}, releases: [] };
      for (const step of steps) {
        await OPERATIONS[step.name](world, devices[step.deviceIndex], step);
        await advanceTime(step.pauseMs);
      }
      await endOutages(world);

      const expected = server.ids.map((id) => world.newest[id] ?? 'none');
      expect(server.ids.map(server.getDecisionValue)).toEqual(expected);
      for (const device of devices) {
        expect(server.ids.map((id) => device.select(selectDecisionValue, id))).toEqual(expected);
        expect(device.select(selectPendingCount)).toBe(0);
      }
    },
  );
  await fc.assert(property, { seed: 20_270_110, numRuns: 100 });
}, 180_000);
