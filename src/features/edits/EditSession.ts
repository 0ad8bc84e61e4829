import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Player } from '@/features/playback/Player'
import type { PlayerSource } from '@/features/playback/playerSource'
import type { Recording } from '@/features/recordings/recording'
import {
  buildTimeline,
  mapToEditedTime,
  mapToSourceTime,
  type Timeline,
} from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import {
  addEditStep,
  areEditsEqual,
  redoEditStep,
  undoEditStep,
  type EditHistory,
  type NewEdit,
} from './editHistory'
import { normalizeSelection } from './selection'

export interface EditSessionState {
  history: EditHistory
  timeline: Timeline
  /** In edited time. */
  selection: TimeRange | null
  /** The history in the database. */
  storedHistory: EditHistory
  /** True when sync has replaced the stored edits that the unsaved ones started from. */
  hasConflict: boolean
  /** The translated outcome of the last action, until the next one. */
  notice: string | null
}

type SourceFactory = (timeline: Timeline) => PlayerSource

export function hasUnsavedEdits({ history, storedHistory }: EditSessionState): boolean {
  return !areEditsEqual(history.edits, storedHistory.edits)
}

/** The unsaved edits of one recording. It keeps `player` on the timeline that they produce. */
export class EditSession {
  readonly state: StoreApi<EditSessionState>
  private createSource: SourceFactory | null = null

  constructor(
    { durationMs, edits, undoneEdits }: Pick<Recording, 'durationMs'> & EditHistory,
    readonly player: Player
  ) {
    const history = { edits, undoneEdits }
    this.state = createStore<EditSessionState>(() => ({
      history,
      timeline: buildTimeline(durationMs, edits),
      selection: null,
      storedHistory: history,
      hasConflict: false,
      notice: null,
    }))
  }

  /** Null stops playback, for as long as the audio is unavailable. */
  setSourceFactory(createSource: SourceFactory | null): void {
    this.createSource = createSource
    this.player.setSource(createSource?.(this.state.getState().timeline) ?? null)
  }

  /** Adds one undo step. Throws a `UserFacingError`, and changes nothing, if no audio would remain. */
  applyEdits(newEdits: NewEdit[]): void {
    const { history, timeline } = this.state.getState()
    this.setHistory(addEditStep(history, newEdits, timeline.sourceDurationMs), newEdits)
  }

  undoStep(): void {
    const { history } = this.state.getState()
    const nextHistory = undoEditStep(history)
    this.setHistory(nextHistory, history.edits.slice(nextHistory.edits.length))
  }

  redoStep(): void {
    const { history } = this.state.getState()
    const nextHistory = redoEditStep(history)
    this.setHistory(nextHistory, nextHistory.edits.slice(history.edits.length))
  }

  setSelection(range: TimeRange | null): void {
    const { durationMs } = this.state.getState().timeline
    this.state.setState({ selection: range && normalizeSelection(range, durationMs), notice: null })
  }

  setNotice(notice: string): void {
    this.state.setState({ notice })
  }

  /** With a selection, plays it from the playhead if that is inside it, or else from its start. */
  togglePlayback(): void {
    const { selection } = this.state.getState()
    const { isPlaying, positionMs } = this.player.state.getState()
    if (isPlaying || !selection) return this.player.togglePlayback()
    const isInside = positionMs > selection.startMs && positionMs < selection.endMs
    this.player.playRange({ ...selection, startMs: isInside ? positionMs : selection.startMs })
  }

  /** Follows a change in the database, unless that would discard unsaved edits. */
  receiveStoredHistory(storedHistory: EditHistory): void {
    const state = this.state.getState()
    if (areEditsEqual(storedHistory.edits, state.storedHistory.edits)) return
    const hasConflict =
      hasUnsavedEdits(state) && !areEditsEqual(storedHistory.edits, state.history.edits)
    this.state.setState({ storedHistory, hasConflict })
    if (!hasUnsavedEdits(state)) this.discardUnsavedEdits()
  }

  discardUnsavedEdits(): void {
    this.state.setState({ hasConflict: false })
    this.setHistory(this.state.getState().storedHistory, [])
  }

  /** The playhead goes to the changed edit if there is just one, and otherwise stays on its audio. */
  private setHistory(history: EditHistory, changedEdits: NewEdit[]): void {
    const previousTimeline = this.state.getState().timeline
    const onlyEdit = changedEdits.length === 1 ? changedEdits[0] : undefined
    const sourceTimeMs =
      onlyEdit?.startMs ?? mapToSourceTime(previousTimeline, this.player.getPositionMs())
    const timeline = buildTimeline(previousTimeline.sourceDurationMs, history.edits)
    this.state.setState({ history, timeline, selection: null, notice: null })
    this.setSourceFactory(this.createSource)
    this.player.seek(mapToEditedTime(timeline, sourceTimeMs))
  }
}
