import { describe, expect, it } from 'vitest'
import { translateNativeError } from './translateNativeError'

describe('translateNativeError', () => {
  it.each([
    [{ message: 'database or disk is full' }, 'disk-full'],
    [{ code: 'RNFS', message: 'write failed: ENOSPC' }, 'disk-full'],
    [{ code: 'NSCocoaErrorDomain:640', message: 'Espace insuffisant' }, 'disk-full'],
    [{ code: 'ENOENT', message: 'open' }, 'file-not-found'],
    [{ code: 'NSCocoaErrorDomain:260', message: 'Fichier introuvable' }, 'file-not-found'],
    [{ code: 'NSCocoaErrorDomain:4097', message: 'Connection interrupted' }, 'failed'],
  ])('maps %j to %s', (error, expectedCode) => {
    expect(translateNativeError(error).code).toBe(expectedCode)
  })
})
