/** Stand-ins for the server and the device, for Jest and for `npm run dev:in-memory`. */
export { TEST_LOGIN } from './accounts';
export { CITIES } from './cities';
export { buildProperty, buildRankedProperties } from './properties';
export { createInMemoryServices, type InMemoryOptions } from './services';
