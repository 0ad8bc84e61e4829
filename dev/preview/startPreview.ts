import { spawnSync } from 'node:child_process'
import type { Server } from 'node:http'
import { join } from 'node:path'
import { attachHostRpc, LOOPBACK_ADDRESS } from './server/attachHostRpc'
import { createViteConfig, importVite, PROJECT_DIRECTORY } from './server/viteConfig'

const MISSING_FFMPEG_MESSAGE = `FFmpeg is not on PATH. Recording, enhancement, playback and WAV export work without it.
Takes stay WAV, and these fail: Share, M4A export, and importing anything but WAV, AIFF, FLAC or MP3.`

async function startPreview(): Promise<void> {
  const dataDirectory = join(PROJECT_DIRECTORY, '.preview-data')
  const { createServer } = await importVite()
  const server = await createServer({
    ...createViteConfig(),
    server: {
      host: LOOPBACK_ADDRESS,
      port: Number(process.env.PORT ?? 5173),
      cors: false,
      warmup: { clientFiles: ['./app/main.ts'] },
    },
  })
  attachHostRpc(server.httpServer as Server, dataDirectory)
  await server.listen()

  if (spawnSync('ffmpeg', ['-version']).error) console.warn(`\n${MISSING_FFMPEG_MESSAGE}`)
  console.log(`\nTonewell preview: ${server.resolvedUrls?.local[0]}\nData: ${dataDirectory}`)
}

void startPreview()
