import type { StoreApi } from 'zustand'
import { createFakeServices } from '@dev/fakes/createFakeServices'
import type { HostServices } from '@dev/host/hostServices'
import type { SharedFile } from '@/services/userInterface'
import { createPreviewAudioCapture } from '../audio/createPreviewAudioCapture'
import { createPreviewAudioOutput } from '../audio/createPreviewAudioOutput'
import type { ControlValues, PreviewApi } from '../previewApi'
import { createDocumentPicker, registerFile } from './browserFiles'
import { hideSplash } from './splash'
import { requestConfirmation, showAppSettings, showShareSheet } from './systemDialogs'

/** Combines the host's services, the fakes and the browser's stand-ins for system UI. */
export function createPreviewApi(
  host: HostServices & { cloudDirectory: string },
  controls: StoreApi<ControlValues>,
  initialLink: string | null
): PreviewApi {
  const environment = { ...host, controls, alerts: { requestConfirmation } }
  const fakes = createFakeServices(environment)
  const linkListeners = new Set<(url: string) => void>()
  const sharedFiles: SharedFile[] = []
  const copiedTexts: string[] = []

  const services: PreviewApi['services'] = {
    ...fakes,
    audioCapture: createPreviewAudioCapture(environment),
    audioOutput: createPreviewAudioOutput(environment),
    appLifecycle: {
      subscribeToForeground: (listener) =>
        controls.subscribe(({ appState }, previousValues) => {
          if (appState !== previousValues.appState) listener(appState === 'foreground')
        }),
    },
    clipboard: {
      copyText(text) {
        copiedTexts.push(text)
        void navigator.clipboard.writeText(text)
      },
    },
    documentPicker: createDocumentPicker(host.fileSystem),
    links: {
      getInitialLink: async () => initialLink,
      subscribeToLinks(listener) {
        linkListeners.add(listener)
        return () => linkListeners.delete(listener)
      },
      openAppSettings: showAppSettings,
    },
    locale: {
      getLanguageTags: () => [controls.getState().language],
      uses24HourClock: () => controls.getState().language !== 'en-US',
    },
    shareSheet: {
      shareFiles(files) {
        sharedFiles.push(...files)
        return showShareSheet(host.fileSystem, files)
      },
    },
    splash: { hideSplash },
  }

  return {
    services,
    sharedFiles,
    copiedTexts,
    getControls: controls.getState,
    setControls: controls.setState,
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
    receiveSharedFile(file) {
      const { name, sizeBytes, uri } = registerFile(file)
      fakes.systemRequests.enqueueRequest({ type: 'file', fileName: name, sizeBytes }, uri)
    },
  }
}
