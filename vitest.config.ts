import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@/': `${import.meta.dirname}/apps/mobile/src/` } };
const onDatabase = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        resolve,
        test: { name: 'app', include: ['apps/mobile/src/**/*.test.ts'] },
      },
      {
        resolve,
        test: { name: 'sync', include: ['apps/mobile/test/sync/**/*.test.ts'], ...onDatabase },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'dev/**/*.test.ts'],
          ...onDatabase,
        },
      },
    ],
  },
});
