import { require as requireWithTsx } from 'tsx/cjs/api'

// The engine's loader uses `import.meta`, which tsx compiles for CommonJS and Playwright does not.
export const {
  attachHostRpc,
  LOOPBACK_ADDRESS,
}: typeof import('@dev/preview/server/attachHostRpc') = requireWithTsx(
  '../../dev/preview/server/attachHostRpc.ts',
  __filename
)

export const { startHeadlessApp }: typeof import('@dev/host/startHeadlessApp') = requireWithTsx(
  '../../dev/host/startHeadlessApp.ts',
  __filename
)
