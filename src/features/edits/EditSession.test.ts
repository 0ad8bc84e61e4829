import { describe, expect, it, onTestFinished } from 'vitest'
import {
  concatenateSignals,
  generateSilence,
  generateSine,
  measurePeakDb,
} from '@dev/engine/signals'
import { createTestApp } from '@dev/testing/createTestApp'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { addTestRecording } from '@dev/testing/testRecordings'
import { acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { Player } from '@/features/playback/Player'
import { createRecordingSource } from '@/features/playback/recordingSource'
import { readRecording } from '@/features/recordings/recording'
import { EditSession, hasUnsavedEdits } from './EditSession'

const CUT = buildTestEdit('cut', 0, 2000)
const SYNCED_HISTORY = { edits: [buildTestEdit('cut', 3000, 4000)], undoneEdits: [] }

/** Opens 2 s of silence followed by 2 s of tone. */
async function openSession() {
  const app = await createTestApp()
  const samples = concatenateSignals(generateSilence(2), generateSine({ seconds: 2, levelDb: -20 }))
  const recordingId = await addTestRecording(app, { samples })
  const { value: originalPcm, release } = await acquireSourcePcm(app, recordingId)
  const player = new Player(app.audioOutput)
  onTestFinished(() => {
    player.release()
    release()
  })
  const session = new EditSession(await readRecording(app.database, recordingId), player)
  session.setSourceFactory((timeline) =>
    createRecordingSource(app.audioProcessor, {
      title: '',
      timeline,
      originalPcm,
      enhancedAudio: null,
    })
  )
  return { app, session, player, getState: session.state.getState }
}

describe('EditSession', () => {
  it('plays an unsaved cut', async () => {
    const { app, session } = await openSession()

    session.applyEdits([CUT])
    session.togglePlayback()

    expect(measurePeakDb(await app.fakes.audioOutput.advanceTime(1000))).toBeCloseTo(-20, 0)
  })

  it('stops playing at the end of the selection', async () => {
    const { app, session, player } = await openSession()

    session.setSelection({ startMs: 2500, endMs: 3000 })
    session.togglePlayback()
    await app.fakes.audioOutput.advanceTime(1000)

    expect(player.state.getState()).toMatchObject({ isPlaying: false, positionMs: 3000 })
  })

  it('moves the playhead to the cut that is undone', async () => {
    const { session, player } = await openSession()
    session.applyEdits([buildTestEdit('cut', 1000, 1500)])
    player.seek(3000)

    session.undoStep()

    expect(player.getPositionMs()).toBe(1000)
  })

  it('keeps the playhead on its audio through a step of several edits', async () => {
    const { session, player } = await openSession()
    player.seek(3000)

    session.applyEdits([
      buildTestEdit('trimStart', 0, 500),
      buildTestEdit('pauseShorten', 1000, 1500),
    ])

    expect(player.getPositionMs()).toBe(2000)
  })

  it('has nothing to save once its edit is undone', async () => {
    const { session, getState } = await openSession()

    session.applyEdits([CUT])
    session.undoStep()

    expect(hasUnsavedEdits(getState())).toBe(false)
  })

  it('follows synced edits when it has no unsaved ones', async () => {
    const { session, getState } = await openSession()

    session.receiveStoredHistory(SYNCED_HISTORY)

    expect(getState()).toMatchObject({ history: SYNCED_HISTORY, hasConflict: false })
  })

  it('keeps unsaved edits, and reports the conflict, when synced edits arrive', async () => {
    const { session, getState } = await openSession()
    session.applyEdits([CUT])

    session.receiveStoredHistory(SYNCED_HISTORY)

    expect(getState()).toMatchObject({ history: { edits: [CUT] }, hasConflict: true })
  })

  it('sees no conflict in its own save', async () => {
    const { session, getState } = await openSession()
    session.applyEdits([CUT])

    session.receiveStoredHistory(getState().history)

    expect(getState().hasConflict).toBe(false)
  })
})
