import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export const pathAliases = {
  '@': fileURLToPath(new URL('src', import.meta.url)),
  '@dev': fileURLToPath(new URL('dev', import.meta.url)),
}

export default defineConfig({
  resolve: { alias: pathAliases },
  test: {
    include: ['{src,dev,modules}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/corpus/**'],
    setupFiles: ['dev/testing/configureTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
})
