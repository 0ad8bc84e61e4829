import { type ReactElement, useState, useSyncExternalStore } from 'react'
import { FAKE_CONTROL_OPTIONS } from '@dev/fakes/fakeControls'
import { chooseFiles } from '../app/browserFiles'
import {
  type ControlValues,
  DEVICE_CONTROL_OPTIONS,
  getAppPagePath,
  type LaunchOptions,
  PREVIEW_CHANGE_EVENT,
  type PreviewApi,
} from '../previewApi'
import { ControlSelect } from './ControlSelect'

const SCREEN_SIZES = ['390 × 844', '320 × 568', '430 × 932']
const APPEARANCES = ['system', 'light', 'dark']

function getAppWindow(): Window | undefined {
  return window.frames[0]
}

function getPreview(): PreviewApi | undefined {
  return getAppWindow()?.preview
}

function subscribeToPreview(listener: () => void): () => void {
  window.addEventListener(PREVIEW_CHANGE_EVENT, listener)
  return () => window.removeEventListener(PREVIEW_CHANGE_EVENT, listener)
}

function relaunchApp(options?: LaunchOptions): void {
  getAppWindow()?.location.replace(getAppPagePath(options))
}

function eraseData(): void {
  if (confirm('Erase all recordings and settings of the preview?'))
    relaunchApp({ erasesData: true })
}

async function shareFileWithApp(): Promise<void> {
  for (const file of await chooseFiles(true)) getPreview()?.receiveSharedFile(file)
}

function pressQuickRecord(): void {
  getPreview()?.services.systemRequests.enqueueRequest({ type: 'record' })
}

export function PreviewPage(): ReactElement {
  const values = useSyncExternalStore(subscribeToPreview, () => getPreview()?.getControls())
  const [screenSize, setScreenSize] = useState('390 × 844')
  const [appearance, setAppearance] = useState('system')
  const [width, height] = screenSize.split('×').map(Number)

  function renderControls(optionsByName: Record<string, readonly string[]>): ReactElement[] {
    return Object.entries(optionsByName).map(([name, options]) => (
      <ControlSelect
        key={name}
        name={name}
        options={options}
        value={values?.[name as keyof ControlValues]}
        onChange={(value) => getPreview()?.setControls({ [name]: value })}
      />
    ))
  }

  return (
    <main>
      <div className={width === 320 ? 'phone compact' : 'phone'} style={{ width, height }}>
        {/* An iframe's `prefers-color-scheme` follows the color scheme of its element. */}
        <iframe
          title="Tonewell"
          src={getAppPagePath()}
          allow="microphone; autoplay; clipboard-write"
          style={{ colorScheme: appearance === 'system' ? 'light dark' : appearance }}
        />
      </div>
      <aside>
        <h1>Tonewell preview</h1>
        <p>The real screens and audio engine. These controls stand in for the phone.</p>
        <div className="actions">
          <button onClick={() => relaunchApp({ seedsSampleLibrary: true })}>
            Add sample library
          </button>
          <button onClick={() => relaunchApp()}>Kill and relaunch</button>
          <button onClick={pressQuickRecord}>Quick-record control</button>
          <button onClick={shareFileWithApp}>Send a file to the app</button>
          <button onClick={eraseData}>Erase preview data</button>
        </div>
        <h2>Phone</h2>
        <ControlSelect
          name="screen"
          options={SCREEN_SIZES}
          value={screenSize}
          onChange={setScreenSize}
        />
        <ControlSelect
          name="appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
        />
        {renderControls(DEVICE_CONTROL_OPTIONS)}
        <h2>Fakes</h2>
        {renderControls(FAKE_CONTROL_OPTIONS)}
      </aside>
    </main>
  )
}
