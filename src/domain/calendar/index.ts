export * from './serveTimes';
export * from './week';
