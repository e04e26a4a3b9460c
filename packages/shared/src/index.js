export * from './colors.js';
export * from './money.js';
export * from './phoneNumbers.js';
export * from './text.js';
