import { defineConfig } from 'vitest/config'
import { pathAliases } from '../../vitest.config.mjs'

export default defineConfig({
  resolve: { alias: pathAliases },
  test: {
    include: ['dev/corpus/**/*.test.ts'],
    reporters: ['verbose'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
})
