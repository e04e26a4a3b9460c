export * from './fakeApi';
export * from './renderScreen';
export * from './userActions';
