export * from './Artwork';
export * from './Banner';
export * from './IllustratedMessage';
