export * from './fonts';
export * from './ThemeScope';
export * from './tokens';
