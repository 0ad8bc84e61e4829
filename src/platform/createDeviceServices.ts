import type { Services } from '@/services/services'
import { createAudioCapture } from './createAudioCapture'
import { createAudioOutput } from './createAudioOutput'
import { createAudioProcessor } from './createAudioProcessor'
import { createBackgroundWork } from './createBackgroundWork'
import { createBilling } from './createBilling'
import { createCipher } from './createCipher'
import { createCloudStore } from './createCloudStore'
import { createDatabase } from './createDatabase'
import { createDocumentPicker } from './createDocumentPicker'
import { createEnvironmentServices } from './createEnvironmentServices'
import { createFileSystem } from './createFileSystem'
import { createInterfaceServices } from './createInterfaceServices'
import { createKeyStore } from './createKeyStore'
import { createShareSheet } from './createShareSheet'
import { createSpeechServices } from './createSpeechServices'
import { createSystemRequests } from './createSystemRequests'
import { createZipArchiver } from './createZipArchiver'

export function createDeviceServices(): Services {
  return {
    ...createEnvironmentServices(),
    ...createInterfaceServices(),
    ...createSpeechServices(),
    audioCapture: createAudioCapture(),
    audioOutput: createAudioOutput(),
    audioProcessor: createAudioProcessor(),
    backgroundWork: createBackgroundWork(),
    billing: createBilling(),
    cipher: createCipher(),
    cloudStore: createCloudStore(),
    database: createDatabase(),
    documentPicker: createDocumentPicker(),
    fileSystem: createFileSystem(),
    keyStore: createKeyStore(),
    shareSheet: createShareSheet(),
    systemRequests: createSystemRequests(),
    zipArchiver: createZipArchiver(),
  }
}
