export { CorrectedQueryNote } from './CorrectedQueryNote';
export { useListingSearch } from './useListingSearch';
