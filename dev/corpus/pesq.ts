import { execFileSync, spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { EngineFixture } from '@dev/engine/engineFixture'
import { corpusOptions } from './corpus'

const SCRIPT_PATH = fileURLToPath(new URL('score_pesq.py', import.meta.url))

export function isPesqInstalled(): boolean {
  return spawnSync(corpusOptions.python, ['-c', 'import numpy, pesq']).status === 0
}

/** Returns the wide-band PESQ (ITU-T P.862.2), from 1 to 4.64. Call it inside a test. */
export async function scorePesq(clean: Float32Array, processed: Float32Array): Promise<number> {
  const fixture = new EngineFixture()
  const outputArguments = ['-ar', '16000', '-f', 'f32le']
  const paths = await Promise.all(
    [clean, processed].map((samples) =>
      fixture.encodeFile('scored.pcm', [samples], { outputArguments })
    )
  )
  return Number(execFileSync(corpusOptions.python, [SCRIPT_PATH, ...paths], { encoding: 'utf8' }))
}
