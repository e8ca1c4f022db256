export * from './breakpoints';
export * from './colors';
export * from './context';
export * from './spacing';
export * from './swatches';
export * from './typography';
