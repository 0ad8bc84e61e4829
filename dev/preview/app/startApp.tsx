import { createRoot } from 'react-dom/client'
import { seedSampleLibrary } from '@dev/fakes/sampleLibrary'
import speechSampleUrl from '@dev/samples/speech.wav?url'
import { applyLocale } from '@/i18n'
import { LAUNCH_PARAMETER, type LaunchOptions, PREVIEW_CHANGE_EVENT } from '../previewApi'
import { connectToHost } from '../rpc/connectToHost'
import { ERASE_PARAMETER, RPC_PATH } from '../rpc/protocol'
import { createControls } from './controls'
import { createPreviewApi } from './createPreviewApi'
import { SimulatedPhone } from './SimulatedPhone'
import { showSplash } from './splash'
import { suppressClicksAfterDrags } from './suppressClicksAfterDrags'

/** Removes the options from the address, so that a reload does not repeat them. */
function takeLaunchOptions(): LaunchOptions {
  const optionsJson = new URLSearchParams(location.search).get(LAUNCH_PARAMETER)
  history.replaceState(null, '', location.pathname)
  return JSON.parse(optionsJson ?? '{}')
}

function notifyPanel(): void {
  window.parent.dispatchEvent(new Event(PREVIEW_CHANGE_EVENT))
}

export async function startApp(): Promise<void> {
  const options = takeLaunchOptions()
  const query = options.erasesData ? ERASE_PARAMETER : ''
  const socket = new WebSocket(`ws://${location.host}${RPC_PATH}?${query}`)
  socket.addEventListener('close', () =>
    showSplash('The preview has stopped, or is open in another tab. Reload to continue.')
  )

  const controls = createControls(options.controls)
  const preview = createPreviewApi(await connectToHost(socket), controls, options.link ?? null)
  const { services } = preview
  if (options.seedsSampleLibrary) {
    const response = await fetch(speechSampleUrl)
    await seedSampleLibrary(services, new Uint8Array(await response.arrayBuffer()))
  }

  controls.subscribe(({ language }, previousValues) => {
    if (language !== previousValues.language) void applyLocale(services.locale)
    notifyPanel()
  })
  suppressClicksAfterDrags()
  window.preview = preview
  notifyPanel()
  const root = createRoot(document.getElementById('app') as HTMLElement)
  root.render(<SimulatedPhone services={services} controls={controls} />)
}
