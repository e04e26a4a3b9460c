export * from './account';
export * from './client';
export * from './errors';
export * from './pagedQueries';
export { invalidateQueryRoots } from './queryClient';
export * from './referenceData';
export * from './useIdempotentMutation';
export * from './useIsOnline';
