export const MAX_DURATION_MS = 8 * 60 * 60 * 1000
export const MAX_FILE_SIZE_BYTES = 4 * 1024 ** 3
export const MAX_TITLE_LENGTH = 200
