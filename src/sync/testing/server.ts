import { minutesToMilliseconds } from 'date-fns';

import { ApiError } from '@/api';

import { buildRankedProperties } from '../../../dev/in-memory';
import { createInMemoryApi } from '../../../dev/in-memory/api';
import { seedDatabase } from '../../../dev/in-memory/seed';

const STACK_PAGE_SIZE = 30;
const DECISION_PAGE_SIZE = 50;

/** Adds to the in-memory API what the real server does about time, conflicts, paging and events. */
export function createServer({ properties = buildRankedProperties(10), ...seed } = {}) {
  const { database, account } = seedDatabase({ properties, ...seed });
  const eventListeners = new Set();
  const changeLog = [...account.decisions.values()];

  const server = {
    database,
    account,
    ids: properties.map(({ id }) => id),
    /** Devices read `Date.now()`, so a device that is a day fast means an offset of minus a day. */
    clockOffsetMs: 0,
    isDown: false,
    getTime: () => Date.now() + server.clockOffsetMs,
    getDecisionValue: (propertyId) => account.decisions.get(propertyId)?.value ?? 'none',

    publish(resource, originListener = null) {
      for (const listener of eventListeners) {
        if (listener !== originListener) listener({ type: 'changed', resource });
      }
    },

    storeDecision(decision) {
      const stored = account.decisions.get(decision.propertyId);
      if (stored && Date.parse(stored.decidedAt) >= Date.parse(decision.decidedAt)) return;
      account.decisions.set(decision.propertyId, decision);
      changeLog.push(decision);
    },

    /** A decision made now on a device that the test does not run. */
    decideElsewhere(propertyId, value) {
      server.storeDecision({ propertyId, value, decidedAt: formatTime(), priceAtDecision: null });
      server.publish('decisions');
    },

    updateProperty(propertyId, changes) {
      database.properties = database.properties.map((property) =>
        property.id === propertyId ? { ...property, ...changes } : property,
      );
    },

    connect(onEvent) {
      eventListeners.add(onEvent);
      return createApi((resource) => server.publish(resource, onEvent));
    },
  };

  const formatTime = () => new Date(server.getTime()).toISOString();

  function rejectFutureTime(time) {
    if (Date.parse(time) > server.getTime() + minutesToMilliseconds(5)) {
      throw new ApiError('refused', { code: 'clock_skew', serverTime: formatTime() });
    }
  }

  function createApi(publish) {
    const api = createInMemoryApi(database);
    const isSeededAccount = async () => (await api.getAccount()).id === account.user.id;

    const createTimedPut =
      (resource, read, write) =>
      async (...parameters) => {
        const { updatedAt } = parameters.at(-1);
        rejectFutureTime(updatedAt);
        const stored = await read(parameters[0]);
        if (stored && Date.parse(stored.updatedAt) >= Date.parse(updatedAt)) return stored;
        const record = await write(...parameters);
        publish(resource);
        return record;
      };

    return {
      ...api,
      getHealth: async () => ({ status: 'ok', serverTime: formatTime() }),
      putProfile: createTimedPut('profile', api.getProfile, api.putProfile),
      putArea: createTimedPut('area', api.getArea, api.putArea),
      putScenario: createTimedPut('scenarios', (id) => account.scenarios.get(id), api.putScenario),
      putNote: createTimedPut('notes', (id) => account.notes.get(id), api.putNote),

      async getStack(query, cursor) {
        const { items, ...page } = await api.getStack(query);
        const remaining = items.filter(({ score }) => !cursor || score < Number(cursor));
        const pageItems = remaining.slice(0, STACK_PAGE_SIZE);
        const hasMore = remaining.length > STACK_PAGE_SIZE;
        return {
          ...page,
          items: pageItems,
          nextCursor: hasMore ? `${pageItems.at(-1).score}` : null,
        };
      },

      async postDecisions(decisions) {
        if (!(await isSeededAccount())) return api.postDecisions(decisions);
        decisions.forEach(({ decidedAt }) => rejectFutureTime(decidedAt));
        const isKnown = ({ propertyId }) => database.properties.some(({ id }) => id === propertyId);
        decisions.filter(isKnown).forEach(server.storeDecision);
        publish('decisions');
        const unknownPropertyIds = decisions
          .filter((item) => !isKnown(item))
          .map((item) => item.propertyId);
        return { unknownPropertyIds, serverTime: formatTime() };
      },

      async getDecisions(cursor = '0') {
        if (!(await isSeededAccount())) return api.getDecisions();
        const endIndex = Math.min(Number(cursor) + DECISION_PAGE_SIZE, changeLog.length);
        const items = changeLog.slice(Number(cursor), endIndex);
        const hasMore = endIndex < changeLog.length;
        return { items, nextCursor: `${endIndex}`, hasMore, serverTime: formatTime() };
      },
    };
  }

  return server;
}
