import { test as base } from '../support';

export * from '../support';

/** Acceptance checks skip no step: each device signs in and installs the service worker. */
export const test = base.extend({ signInMethod: 'screens', serviceWorkers: 'allow' });
