import { describe, expect, it } from 'vitest'
import { parseLink } from './parseLink'

describe('parseLink', () => {
  it('opens a recording', () => {
    expect(parseLink('tonewell://recording/a1-b2')).toEqual({
      name: 'RecordingDetail',
      params: { recordingId: 'a1-b2' },
    })
  })

  it('never passes a parameter to the Recorder', () => {
    expect(parseLink('tonewell://record?startsOnEntry=true')).toEqual({ name: 'Recorder' })
  })

  it.each(['tonewell://unknown', 'tonewell://recording', 'other://record', ''])(
    'ignores "%s"',
    (url) => {
      expect(parseLink(url)).toBeNull()
    }
  )
})
