import type { Permission } from '@crewlark/core';
import type { ComponentType } from 'react';
import type { RouteName, Routes } from './routes';

export interface ScreenProps<Name extends RouteName> {
  /** They may come from a link that anyone typed. */
  params: Routes[Name];
  /** Changes some of them, and the URL with them. */
  setParams: (params: Partial<Routes[Name]>) => void;
}

export interface Registration<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Without it, a member gets Not found, and no tab or menu entry. */
  needs?: Permission;
  /** The count on the screen's tab or menu entry. */
  useCount?: () => number;
}

export type Screens = { [Name in RouteName]?: Registration<Name> };
