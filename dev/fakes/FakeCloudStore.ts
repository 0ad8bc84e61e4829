import type { CloudStore } from '@/services/cloudStore'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { throwIfAborted } from '@/services/task'
import { createId } from '@/utils/createId'
import type { FakeEnvironment } from './fakeEnvironment'

const SLOW_CALL_DELAY_MS = 1500
/** Marks a file that is still being written. */
const PARTIAL_FILE_PREFIX = '.'

/** Keeps each object as a file in `cloudDirectory`, and obeys the `network` and `cloud` controls. */
export class FakeCloudStore implements CloudStore {
  readonly providerName = 'iCloud'
  /** With `late-listing`, a listing holds only what this phone wrote or had listed before. */
  private readonly knownNames = new Set<string>()

  constructor(readonly environment: FakeEnvironment) {}

  /** Like iCloud, the fake has no prompt. */
  async requestAccess(): Promise<void> {}

  /** Acts as a user who signs in or frees up space. */
  async openAccount(): Promise<void> {
    this.environment.controls.setState({ cloud: 'normal' })
  }

  async listObjects(): Promise<string[]> {
    await this.simulateConnection()
    const { fileSystem, cloudDirectory, controls } = this.environment
    const names = (await fileSystem.listDirectory(cloudDirectory))
      .map((entry) => entry.name)
      .filter((name) => !name.startsWith(PARTIAL_FILE_PREFIX))
    if (controls.getState().cloud !== 'late-listing') {
      names.forEach((name) => this.knownNames.add(name))
    }
    return names.filter((name) => this.knownNames.has(name))
  }

  async putObject(name: string, bytes: Uint8Array, signal?: AbortSignal): Promise<void> {
    await this.simulateConnection(signal)
    const { fileSystem, cloudDirectory, controls } = this.environment
    if (controls.getState().cloud === 'full') {
      throw new ServiceError('cloud-full', `The quota has no room for name (${name})`)
    }
    const partialPath = this.resolvePath(`${PARTIAL_FILE_PREFIX}${createId()}`)
    await fileSystem.createDirectory(cloudDirectory)
    await fileSystem.appendBytes(partialPath, bytes)
    await fileSystem.moveFile(partialPath, this.resolvePath(name))
    this.knownNames.add(name)
  }

  async getObject(
    name: string,
    signal?: AbortSignal,
    buffer?: ArrayBuffer
  ): Promise<Uint8Array | null> {
    await this.simulateConnection(signal)
    const { fileSystem } = this.environment
    const path = this.resolvePath(name)
    try {
      return await fileSystem.readBytes(path, 0, await fileSystem.getFileSize(path), buffer)
    } catch (error) {
      if (hasErrorCode(error, 'file-not-found')) return null
      throw error
    }
  }

  async deleteObject(name: string): Promise<void> {
    await this.simulateConnection()
    await this.environment.fileSystem.deletePath(this.resolvePath(name))
  }

  private resolvePath(name: string): string {
    return `${this.environment.cloudDirectory}/${name}`
  }

  private async simulateConnection(signal?: AbortSignal): Promise<void> {
    const { controls } = this.environment
    if (controls.getState().cloud === 'slow') {
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_CALL_DELAY_MS))
    }
    throwIfAborted(signal)
    const { network, cloud } = controls.getState()
    if (network === 'offline') throw new ServiceError('offline', 'The network is unreachable')
    if (cloud === 'signed-out') throw new ServiceError('cloud-signed-out', 'No account is active')
  }
}
