export { AreaScreen } from './AreaScreen';
export { countActiveFilters, describeFilters } from './filters';
export { FiltersSheet } from './FiltersSheet';
