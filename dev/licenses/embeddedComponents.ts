import { readFileSync } from 'node:fs'

export interface LicensedComponent {
  name: string
  license: string
  text: string
}

const AUDIO_API_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp/audioapi'

/** Returns the file from `startText` up to `endText`, without the markers of a C comment. */
function readText(path: string, startText = '', endText?: string): string {
  const content = readFileSync(path, 'utf8')
  const startIndex = content.indexOf(startText)
  const endIndex = endText ? content.indexOf(endText, startIndex) : content.length
  if (startIndex < 0 || endIndex < 0) throw new Error(`path (${path}) lacks its license markers`)
  return content.slice(startIndex, endIndex).replace(/^ ?(\*|\/\/) ?/gm, '')
}

function readCommittedText(...names: string[]): string {
  return names.map((name) => readText(`dev/licenses/texts/${name}.txt`)).join('\n\n')
}

/** The fonts and native libraries that ship in the app without being npm packages of their own. */
export function listEmbeddedComponents(): LicensedComponent[] {
  const rnnoiseWasmLicense = 'node_modules/@jitsi/rnnoise-wasm/LICENSE'
  const apacheTerms = readText(rnnoiseWasmLicense, '', 'APPENDIX')
  const mitTerms = readText('node_modules/react-native/LICENSE', 'Permission is')
  const rows: [name: string, license: string, text: string][] = [
    ['Inter', 'OFL-1.1', readText('src/assets/fonts/OFL.txt')],
    ['Lucide', 'ISC', readCommittedText('lucide')],
    ['RNNoise', 'BSD-3-Clause', readCommittedText('rnnoise', 'xiph-terms')],
    ['@jitsi/rnnoise-wasm', 'Apache-2.0', readText(rnnoiseWasmLicense)],
    [
      'miniaudio',
      'MIT-0',
      readText(`${AUDIO_API_DIRECTORY}/libs/miniaudio/miniaudio.h`, 'Copyright 20', '*/'),
    ],
    [
      'pffft',
      'FFTPACK',
      readText(`${AUDIO_API_DIRECTORY}/libs/pffft/pffft.c`, 'Copyright', 'PFFFT :'),
    ],
    ['r8brain', 'MIT', `Copyright (c) 2013-2025 Aleksey Vaneev\n\n${mitTerms}`],
    [
      'Opus',
      'BSD-3-Clause',
      readText(`${AUDIO_API_DIRECTORY}/external/include/opus/opus.h`, 'Copyright', '/**').replace(
        /\/\*|\*\//g,
        '\n'
      ),
    ],
    ['Ogg and Vorbis', 'BSD-3-Clause', readCommittedText('ogg-vorbis', 'xiph-terms')],
    ['Skia', 'BSD-3-Clause', readText('node_modules/canvaskit-wasm/LICENSE')],
    ['Hermes', 'MIT', readText('node_modules/react-native/LICENSE')],
    ['SSZipArchive', 'MIT', `Copyright (c) 2010-2015, ZipArchive\n\n${mitTerms}`],
    ['SQLite', 'Public domain', ''],
    ['AndroidX', 'Apache-2.0', apacheTerms],
    ['Folly', 'Apache-2.0', apacheTerms],
    ['Oboe', 'Apache-2.0', apacheTerms],
    ['OkHttp', 'Apache-2.0', apacheTerms],
    ['OpenSSL', 'Apache-2.0', apacheTerms],
    ['zip4j', 'Apache-2.0', apacheTerms],
  ]
  return rows.map(([name, license, text]) => ({ name, license, text }))
}
