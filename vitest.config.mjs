import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': path.resolve(import.meta.dirname, 'src'),
      '@dev': path.resolve(import.meta.dirname, 'dev'),
      '@test': path.resolve(import.meta.dirname, 'test'),
    },
  },
  test: {
    env: { TZ: 'Europe/Prague' },
    unstubEnvs: true,
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,scripts,test}/**/*.test.ts'],
          // Adapter tests need the React Native presets, so Jest runs them.
          exclude: ['src/adapters/**', '**/node_modules/**'],
        },
      },
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'] } },
    ],
  },
});
