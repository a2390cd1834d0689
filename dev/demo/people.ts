import type { Role } from '@crewlark/core';

/** The test logins. Each signs in with the code that the dev server prints. */
export const demoPeople = {
  olivia: { name: 'Olivia Hart', role: 'owner', email: 'olivia@aurora.test' },
  maya: { name: 'Maya Reyes', role: 'manager', email: 'maya@aurora.test' },
  jonas: { name: 'Jonas Lind', role: 'employee', email: 'jonas@aurora.test' },
  anna: { name: 'Anna Kovac', role: 'employee', email: 'anna@aurora.test' },
  theo: { name: 'Theo Sandberg', role: 'employee', email: 'theo@aurora.test' },
  nia: { name: 'Nia Bello', role: 'employee', email: 'nia@aurora.test' },
} as const satisfies Record<string, { name: string; role: Role; email: string }>;

export type Person = keyof typeof demoPeople;

export const demoGroups = {
  Kitchen: ['maya', 'anna', 'nia'],
  Bar: ['jonas', 'theo'],
  Floor: ['maya', 'jonas', 'nia'],
} as const satisfies Record<string, readonly Person[]>;

export type GroupName = keyof typeof demoGroups;
