import { createStore, type StoreApi } from 'zustand/vanilla'
import { describeError } from '@/features/errors/userFacingError'
import type { AppCore } from '@/features/runtime/appCore'
import { addProgressListener } from '@/services/task'
import { createId } from '@/utils/createId'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { importFile, type ImportedFile } from './importFile'

/** A file that is waiting, being imported, or refused. It leaves the list once it is a recording. */
export interface ImportItem {
  id: string
  name: string
  /** Null while the file waits for its turn. */
  progressFraction: number | null
  errorMessage: string | null
}

/** Imports files one at a time, and holds their state for the Library. */
export interface ImportQueue {
  items: StoreApi<ImportItem[]>
  /** Resolves to each file's recording id, or to null for one that was refused or cancelled. */
  importFiles(files: ImportedFile[]): Promise<(string | null)[]>
  /** Cancels an import, or dismisses a refusal. */
  removeItem(itemId: string): void
  /** Cancels every import and waits for it to end. */
  stop(): Promise<void>
}

export function createImportQueue(core: AppCore): ImportQueue {
  const items = createStore<ImportItem[]>(() => [])
  const controllersById = new Map<string, AbortController>()
  const enqueueTask = createTaskQueue()

  function updateItem(itemId: string, changes: Partial<ImportItem>): void {
    items.setState(
      (list) => list.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
      true
    )
  }

  function removeItem(itemId: string): void {
    controllersById.get(itemId)?.abort()
    controllersById.delete(itemId)
    items.setState((list) => list.filter((item) => item.id !== itemId), true)
  }

  async function runImport(
    itemId: string,
    file: ImportedFile,
    signal: AbortSignal
  ): Promise<string | null> {
    if (signal.aborted) return null
    const onProgress = (progressFraction: number): void => updateItem(itemId, { progressFraction })
    try {
      onProgress(0)
      const recordingId = await core.backgroundWork.runInBackground(
        'processing',
        (reportProgress) =>
          importFile(core, file, addProgressListener({ signal, onProgress }, reportProgress))
      )
      removeItem(itemId)
      return recordingId
    } catch (error) {
      updateItem(itemId, { errorMessage: describeError(error) })
      return null
    }
  }

  function enqueueFile(file: ImportedFile): Promise<string | null> {
    const item = { id: createId(), name: file.name, progressFraction: null, errorMessage: null }
    const controller = new AbortController()
    controllersById.set(item.id, controller)
    items.setState((list) => [...list, item], true)
    return enqueueTask(() => runImport(item.id, file, controller.signal))
  }

  return {
    items,
    removeItem,
    importFiles: (files) => Promise.all(files.map(enqueueFile)),
    async stop() {
      items.getState().forEach((item) => removeItem(item.id))
      await enqueueTask(async () => undefined)
    },
  }
}
