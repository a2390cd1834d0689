import { expect } from 'vitest';

/** Polls `getValue` until the chained matcher passes. */
export const waitUntil = (getValue) => expect.poll(getValue);
