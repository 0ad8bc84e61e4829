import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { SettingsStorage } from '@/services/environment'

/** Keeps each item in a file of `directory`. */
export function createHostSettingsStorage(directory: string): SettingsStorage {
  mkdirSync(directory, { recursive: true })
  const getItemPath = (key: string): string => join(directory, `${encodeURIComponent(key)}.txt`)

  return {
    async getItem(key) {
      return existsSync(getItemPath(key)) ? readFileSync(getItemPath(key), 'utf8') : null
    },
    async setItem(key, value) {
      const temporaryPath = join(directory, 'next-item')
      writeFileSync(temporaryPath, value)
      renameSync(temporaryPath, getItemPath(key))
    },
    async removeItem(key) {
      rmSync(getItemPath(key), { force: true })
    },
  }
}
