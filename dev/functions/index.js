export * from '../../functions/index.js';
