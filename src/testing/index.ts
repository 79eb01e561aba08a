export { buildProperty, TEST_LOGIN } from '../../dev/in-memory';
export { advanceTime, createTestServices, renderApp, startApp } from './renderApp';
