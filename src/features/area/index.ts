export { countActiveFilters, describeFilters } from './filters';
export { FiltersSheet } from './FiltersSheet';
