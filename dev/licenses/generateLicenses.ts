// Writes src/assets/licenses.json and THIRD-PARTY-NOTICES.md. Run it from the project's root.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { dependencies } from '../../package.json'
import { listEmbeddedComponents, type LicensedComponent } from './embeddedComponents'

const ASSET_PATH = 'src/assets/licenses.json'
const NOTICES_PATH = 'THIRD-PARTY-NOTICES.md'

/** The lock file also lists build tools, so only a release bundle tells what ships. */
function listBundledPackages(platform: 'ios' | 'android'): string[] {
  const directory = mkdtempSync(join(tmpdir(), 'tonewell-licenses-'))
  const sourceMapPath = join(directory, 'main.map')
  try {
    execFileSync('node_modules/.bin/react-native', [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', join(directory, 'main.js'), '--sourcemap-output', sourceMapPath],
    ])
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
    return sources.flatMap(
      (path) => /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/.exec(relative('.', path))?.[0] ?? []
    )
  } finally {
    rmSync(directory, { recursive: true })
  }
}

function readPackage(directory: string): LicensedComponent {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
  const fileName = readdirSync(directory).find((other) => /^licen[cs]e/i.test(other))
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8') : ''
  return { name, license: license ?? 'See text', text }
}

function listComponents(): LicensedComponent[] {
  const directories = new Set([
    ...listBundledPackages('ios'),
    ...listBundledPackages('android'),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ])
  const components = [...listEmbeddedComponents(), ...[...directories].map(readPackage)]
  const getSortKey = ({ name }: LicensedComponent): string => name.replace('@', '')
  return [...new Map(components.map((component) => [component.name, component])).values()]
    .filter(({ name }) => !name.startsWith('@tonewell/'))
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en'))
}

/** Unwraps the lines, so that the text fits any screen and equal paragraphs are stored once. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{10,}/g, '')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean)
}

function buildNotices(components: LicensedComponent[]): string {
  const licenses = [...new Set(components.map(({ license }) => license))].sort()
  const sections = licenses.map((license) => {
    const names = components.filter((other) => other.license === license).map(({ name }) => name)
    return `## ${license}\n\n${names.map((name) => `\`${name}\``).join(', ')}\n`
  })
  return [
    '# Third-party notices\n',
    `Tonewell ships the software and fonts below. Their copyright notices and license texts are in\n[${ASSET_PATH}](${ASSET_PATH}), which the app shows under Settings.\n\`npm run generate-licenses\` writes both files.\n`,
    ...sections,
  ].join('\n')
}

const components = listComponents()
const paragraphs = [...new Set(components.flatMap(({ text }) => splitParagraphs(text)))]
const asset = {
  components: components.map(({ name, license, text }) => ({
    name,
    license,
    paragraphs: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  })),
  paragraphs,
}
writeFileSync(ASSET_PATH, JSON.stringify(asset))
writeFileSync(NOTICES_PATH, buildNotices(components))
execFileSync('node_modules/.bin/prettier', ['--write', ASSET_PATH, NOTICES_PATH])
