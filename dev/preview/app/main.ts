import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'
import { showSplash } from './splash'

async function loadApp(): Promise<void> {
  const fontLoads = [...document.fonts].map((font) => font.load())
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), ...fontLoads])
  // Skia's modules read CanvasKit when they are evaluated, so the app is imported afterwards.
  const { startApp } = await import('./startApp')
  await startApp()
}

loadApp().catch((error: unknown) => {
  console.error(error)
  showSplash(`The preview could not start. ${String(error)}`)
})
