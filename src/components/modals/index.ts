export * from './ConfirmSheet';
export * from './MenuSheet';
export * from './PromptSheet';
export * from './Sheet';
