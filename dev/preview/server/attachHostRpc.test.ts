import { once } from 'node:events'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { WebSocket } from 'ws'
import { connectToHost } from '../rpc/connectToHost'
import { ERASE_PARAMETER, RPC_PATH } from '../rpc/protocol'
import { attachHostRpc, LOOPBACK_ADDRESS } from './attachHostRpc'

async function startServer() {
  const parentDirectory = mkdtempSync(join(tmpdir(), 'tonewell-rpc-'))
  const server = createServer().listen(0, LOOPBACK_ADDRESS)
  await once(server, 'listening')
  const disconnectPage = attachHostRpc(server, join(parentDirectory, 'root'))
  onTestFinished(async () => {
    await disconnectPage()
    server.close()
    rmSync(parentDirectory, { recursive: true })
  })

  const host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`
  const connectPage = ({ origin = `http://${host}`, query = '' } = {}) =>
    connectToHost(new WebSocket(`ws://${host}${RPC_PATH}?${query}`, { origin }))
  return { parentDirectory, connectPage }
}

/** Returns a request to analyze 10 minutes of silence. */
async function createAnalysisRequest({ fileSystem }) {
  const path = join(fileSystem.cacheDirectory, 'silence.pcm')
  const frameCount = 600 * 48_000
  await fileSystem.appendBytes(path, new Uint8Array(frameCount * 2))
  return {
    source: { path, dataOffsetBytes: 0, frameCount, sampleFormat: 'int16' as const },
    outputPath: `${path}.analysis`,
  }
}

it('keeps data for the next page', async () => {
  const { connectPage } = await startServer()
  await (await connectPage()).settingsStorage.setItem('quality', 'lossless')

  expect(await (await connectPage()).settingsStorage.getItem('quality')).toBe('lossless')
})

it('erases data on request', async () => {
  const { connectPage } = await startServer()
  await (await connectPage()).settingsStorage.setItem('quality', 'lossless')

  const { settingsStorage } = await connectPage({ query: ERASE_PARAMETER })

  expect(await settingsStorage.getItem('quality')).toBeNull()
})

it('refuses a page from another origin', async () => {
  const { connectPage } = await startServer()

  await expect(connectPage({ origin: 'http://example.test' })).rejects.toThrow('Cannot connect')
})

it('refuses a path that leaves the data directory', async () => {
  const { connectPage, parentDirectory } = await startServer()
  const { fileSystem } = await connectPage()

  const writing = fileSystem.writeText(`${fileSystem.dataDirectory}/../../outside.txt`, 'text')

  await expect(writing).rejects.toThrow('is outside')
  expect(existsSync(join(parentDirectory, 'outside.txt'))).toBe(false)
})

it('refuses an outside path inside a request object', async () => {
  const { connectPage, parentDirectory } = await startServer()
  const { audioProcessor, fileSystem } = await connectPage()

  const decoding = audioProcessor.decodeFile({
    inputPath: join(fileSystem.dataDirectory, 'take.wav'),
    outputPath: join(parentDirectory, 'outside.pcm'),
    maxDurationMs: 1000,
  })

  await expect(decoding).rejects.toThrow('is outside')
})

it('refuses SQL that opens another file', async () => {
  const { connectPage, parentDirectory } = await startServer()
  const { database } = await connectPage()

  const attaching = database.executeQuery(`ATTACH '${parentDirectory}/other.sqlite' AS other`)

  await expect(attaching).rejects.toThrow('not allowed')
})

it('reports the progress of a task', async () => {
  const host = await (await startServer()).connectPage()
  const fractions: number[] = []

  await host.audioProcessor.analyzeSource(await createAnalysisRequest(host), {
    onProgress: (fraction) => fractions.push(fraction),
  })

  expect(fractions.at(-1)).toBeGreaterThan(0)
})

it('cancels a task when its signal aborts', async () => {
  const host = await (await startServer()).connectPage()
  const request = await createAnalysisRequest(host)
  const controller = new AbortController()

  const analyzing = host.audioProcessor.analyzeSource(request, { signal: controller.signal })
  controller.abort()

  await expect(analyzing).rejects.toMatchObject({ code: 'cancelled' })
})
