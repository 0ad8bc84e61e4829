const MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  aiff: 'audio/aiff',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  md: 'text/markdown',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  srt: 'application/x-subrip',
  txt: 'text/plain',
  vtt: 'text/vtt',
  wav: 'audio/wav',
}

/** An unlisted `extension` is that of an imported original. */
export function getMimeType(extension: string): string {
  return MIME_TYPES[extension] ?? 'audio/*'
}
