export * from './accounts';
export * from './catalogue';
export * from './decisions';
export * from './environment';
export * from './fixtures';
export * from './screenshots';
export * from './touch';
