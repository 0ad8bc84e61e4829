import fs from 'node:fs'
import { createRequire } from 'node:module'

import type { EngineBinding } from '@tonewell/audio-engine'

import { getAddonPath } from './engineBuild'

export function loadHostBinding(): EngineBinding {
  const addonPath = getAddonPath()
  if (!fs.existsSync(addonPath)) {
    throw new Error(`${addonPath} is missing. Run "npm run build:engine".`)
  }
  return createRequire(import.meta.url)(addonPath)
}
