export * from './aiUsage';
export * from './lockedContent';
export * from './projectLimit';
export * from './tier';
