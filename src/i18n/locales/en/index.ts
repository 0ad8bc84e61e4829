import archive from './archive.json'
import automation from './automation.json'
import batch from './batch.json'
import billing from './billing.json'
import common from './common.json'
import detail from './detail.json'
import editor from './editor.json'
import errors from './errors.json'
import exporting from './export.json'
import importing from './import.json'
import library from './library.json'
import organization from './organization.json'
import playback from './playback.json'
import presets from './presets.json'
import profiles from './profiles.json'
import recorder from './recorder.json'
import search from './search.json'
import settings from './settings.json'
import suggestions from './suggestions.json'
import sync from './sync.json'
import synthesis from './synthesis.json'
import transcripts from './transcripts.json'

export const en = {
  archive,
  automation,
  batch,
  billing,
  common,
  detail,
  editor,
  errors,
  export: exporting,
  import: importing,
  library,
  organization,
  playback,
  presets,
  profiles,
  recorder,
  search,
  settings,
  suggestions,
  sync,
  synthesis,
  transcripts,
}
