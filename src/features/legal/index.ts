export { DATA_CREDITS } from './dataSources';
export { DISCLAIMER_SUMMARY } from './disclaimer';
export * from './LegalScreens';
