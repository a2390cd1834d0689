import { defineConfig } from 'tsup';

export default defineConfig({
  entry: ['index.ts', 'finishRestore.ts'],
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  clean: true,
  // The workspace packages are TypeScript source, which Node cannot load by itself.
  noExternal: [/^@crewlark\//],
});
