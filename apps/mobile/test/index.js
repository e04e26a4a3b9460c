export * from './fakeApi';
export * from './renderScreen';
