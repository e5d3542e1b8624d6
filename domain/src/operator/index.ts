export * from './publication';
export * from './tourInput';
