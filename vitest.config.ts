import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': `${import.meta.dirname}/apps/mobile/src/` } },
  test: {
    include: ['{apps,dev,packages}/**/*.test.ts'],
    // A worker imports each module once for all its files, so no test may leave a module changed.
    isolate: false,
    maxWorkers: '100%',
    // Timeouts only end a test that hangs. They are long enough for an overloaded machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
