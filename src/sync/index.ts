/**
 * Everything that talks to the server. A thunk that returns a promise rejects with an `ApiError`;
 * show it with `getErrorMessage`. docs/sync.md explains the design.
 */
export { callApi } from './callApi';
export { type Query, useApiQuery } from './hooks/useApiQuery';
export { useComparableSales, useProperty } from './hooks/useCachedQuery';
export { loadProperties } from './loadProperties';
export { refresh } from './refresh';
export { createAppRuntime } from './runtime';
export { createAccount, deleteAccount, signIn, signInWithIdToken, signOut } from './session';
