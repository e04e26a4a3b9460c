export { LocationField } from './components/LocationField';
export { LocationFilterSheet } from './components/LocationSheet';
export { findLocation, formatLocation } from './locationSearch';
