export function EncryptionScreen(): null {
  return null
}
