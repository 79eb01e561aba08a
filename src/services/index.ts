/**
 * The boundary between the app and the device. The device's implementations are in
 * `createDeviceServices`, which only entry points import.
 */
export { ServicesContext, useServices } from './context';
export type * from './types';
