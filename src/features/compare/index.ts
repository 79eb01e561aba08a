export { CompareScreen } from './CompareScreen';
export { MAXIMUM_COMPARED_COUNT, MINIMUM_COMPARED_COUNT } from './comparedIds';
