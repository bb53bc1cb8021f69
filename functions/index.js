import './runtime/options.js';

export * from './atlas/index.js';
export * from './board/index.js';
export * from './listings/index.js';
export * from './moderation/index.js';
export * from './reports/index.js';
export * from './scores/index.js';
export * from './seasons/index.js';
