export * from './tourInput';
