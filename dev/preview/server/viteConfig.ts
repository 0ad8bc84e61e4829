import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import type { InlineConfig, Plugin } from 'vite'

const PREVIEW_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
export const PROJECT_DIRECTORY = join(PREVIEW_DIRECTORY, '../..')

// The libraries' own web builds are in `.web.*` files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json']

// Skia requires this module only to load a Metro image asset, and the app draws none.
const external = ['react-native/Libraries/Image/AssetRegistry']

/** Runs the Babel plugin that Metro runs, on the files that can hold worklets. */
function createWorkletsPlugin(id: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'post',
    transform: {
      filter: { id, code: /worklet|react-native-reanimated|react-native-gesture-handler/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        })
        return result?.code ? { code: result.code, map: result.map } : null
      },
    },
  }
}

export function createViteConfig(): InlineConfig {
  const sourcePlugin = createWorkletsPlugin(/^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/)
  // The swipeable row is the only library component here whose worklets ship uncompiled.
  const libraryPlugin = createWorkletsPlugin(/\/ReanimatedSwipeable\/.*\.js$/)
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: join(PROJECT_DIRECTORY, 'build/vite'),
    appType: 'mpa',
    logLevel: 'warn',
    plugins: [sourcePlugin, libraryPlugin],
    define: {
      global: 'globalThis',
      __DEV__: 'true',
      'process.env.JEST_WORKER_ID': 'undefined',
      'process.env.NODE_ENV': '"development"',
    },
    resolve: {
      extensions,
      alias: {
        'react-native': 'react-native-web',
        '@dev': join(PROJECT_DIRECTORY, 'dev'),
        '@': join(PROJECT_DIRECTORY, 'src'),
      },
    },
    optimizeDeps: {
      rolldownOptions: { external, resolve: { extensions }, plugins: [libraryPlugin] },
    },
    build: { rolldownOptions: { external } },
  }
}

/** A static import would make tsx compile Vite to CommonJS, which breaks the helpers that it injects. */
export function importVite(): Promise<typeof import('vite')> {
  return import('vite')
}
