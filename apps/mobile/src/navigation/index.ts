// What screens use. The navigator imports the screens, so it stays out of here.
export { pathOf } from './links';
export type { ScreenProps } from './registration';
export type { RouteName, Routes } from './routes';
export { type Nav, useNav } from './useNav';
