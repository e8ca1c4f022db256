export * from './TabHeader';
export * from './TopBar';
