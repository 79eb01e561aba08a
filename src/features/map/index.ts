export { MapScreen } from './MapScreen';
export { MapView } from './MapView';
export type { MapCircle } from './protocol';
