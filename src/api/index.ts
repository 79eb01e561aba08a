/** The server's contract: generated types and limits, the `Api` interface and its HTTP client. */
export type { Api } from './api';
export { DEFAULT_AREA, DEFAULT_PROFILE, EMPTY_SCENARIO, PROPERTY_TYPES } from './defaults';
export { ApiError, getErrorMessage, hasErrorCode } from './errors';
export { LIMITS } from './generated/limits';
export { createHttpApi } from './httpApi';
export { toStackQuery } from './stackQuery';
export type * from './types';
