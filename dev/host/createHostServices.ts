import { join } from 'node:path'
import { createHostAudioProcessor } from './createHostAudioProcessor'
import { createHostCipher } from './createHostCipher'
import { createHostDatabase, type HostDatabase } from './createHostDatabase'
import { createHostFileSystem } from './createHostFileSystem'
import { createHostSettingsStorage } from './createHostSettingsStorage'
import { createHostZipArchiver } from './createHostZipArchiver'
import type { HostServices } from './hostServices'

/** Creates real storage and the real engine. All data stays inside `rootDirectory`. */
export function createHostServices(
  rootDirectory: string
): HostServices & { database: HostDatabase } {
  const fileSystem = createHostFileSystem(rootDirectory)
  return {
    audioProcessor: createHostAudioProcessor(),
    cipher: createHostCipher(),
    database: createHostDatabase(join(fileSystem.dataDirectory, 'tonewell.sqlite')),
    fileSystem,
    settingsStorage: createHostSettingsStorage(join(rootDirectory, 'settings')),
    zipArchiver: createHostZipArchiver(),
  }
}
