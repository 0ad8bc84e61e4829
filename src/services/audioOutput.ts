export interface AudioOutput {
  stopPlayback(): void
}
