import speechSegments from '@dev/samples/speechTranscript.json'
import { migrateDatabase } from '@/database/migrateDatabase'
import { observeDatabase } from '@/database/observeDatabase'
import { queryNumber } from '@/database/rows'
import { buildAudioTags } from '@/features/export/audioTags'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import { buildCancelStatement } from '@/features/jobs/job'
import { setAssignment } from '@/features/organization/assignments'
import {
  COLLECTION_COLORS,
  saveCollection,
  type Collection,
} from '@/features/organization/collections'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import { buildInsertProfileStatement } from '@/features/profiles/profileRows'
import { MAX_DURATION_MS } from '@/features/recordings/limits'
import { buildInsertRecordingStatements } from '@/features/recordings/newRecording'
import { setFavorite } from '@/features/recordings/updateRecording'
import { buildSaveTranscriptStatements } from '@/features/transcripts/transcript'
import { convertMsToFrames, SAMPLE_RATE, type PcmSource } from '@/services/pcm'
import type { Services } from '@/services/services'
import { createId } from '@/utils/createId'

interface SampleRecording {
  title: string
  ageHours: number
  /** The recording is the speech sample's first sentences. */
  sentenceCount: number
  profileId?: string
  collectionIds?: string[]
  isFavorite?: boolean
  isSynthesized?: boolean
}

/** Each profile's id is its preset's id. */
const PROFILE_NAMES = {
  podcast: 'My podcast',
  velvet: 'Bedtime stories',
  crisp: 'Product demos',
  warm: 'Warm',
}

const COLLECTIONS: Collection[] = [
  { id: 'kitchen', kind: 'project', name: 'Kitchen series', color: COLLECTION_COLORS.orange },
  { id: 'season', kind: 'project', name: 'Season 2', color: COLLECTION_COLORS.blue },
  { id: 'drafts', kind: 'folder', name: 'Drafts', color: COLLECTION_COLORS.gray },
  { id: 'reels', kind: 'tag', name: 'Reels', color: COLLECTION_COLORS.purple },
  { id: 'client', kind: 'tag', name: 'Client', color: COLLECTION_COLORS.cyan },
]

const RECORDINGS: SampleRecording[] = [
  {
    title: 'Episode 42 intro',
    ageHours: 0,
    sentenceCount: 2,
    profileId: 'podcast',
    collectionIds: ['season'],
  },
  {
    title: 'Sourdough reel, take 3',
    ageHours: 0.1,
    sentenceCount: Infinity,
    profileId: 'warm',
    collectionIds: ['kitchen', 'reels'],
    isFavorite: true,
  },
  {
    title: 'Chapter one',
    ageHours: 24,
    sentenceCount: 3,
    profileId: 'velvet',
    isSynthesized: true,
  },
  {
    title: 'Interview with a baker',
    ageHours: 24.1,
    sentenceCount: 8,
    profileId: 'podcast',
    collectionIds: ['season'],
    isFavorite: true,
  },
  {
    title: 'Product demo voice-over',
    ageHours: 24.2,
    sentenceCount: 2,
    profileId: 'crisp',
    collectionIds: ['client'],
  },
  { title: 'Ideas on the walk home', ageHours: 100, sentenceCount: 6, collectionIds: ['drafts'] },
  {
    title: 'Sponsor read',
    ageHours: 120,
    sentenceCount: 1,
    profileId: 'warm',
    collectionIds: ['client', 'reels'],
  },
  { title: 'Microphone test', ageHours: 1000, sentenceCount: 1 },
]

const HOUR_MS = 3_600_000
const TRAILING_SILENCE_MS = 500

async function addRecording(
  services: Services,
  sample: SampleRecording,
  speech: PcmSource,
  directory: string
): Promise<void> {
  const { database, fileSystem, audioProcessor, clock } = services
  const { title, profileId, isSynthesized = false } = sample
  const segments = speechSegments.slice(0, sample.sentenceCount)
  const durationMs = (segments.at(-1)?.endMs ?? 0) + TRAILING_SILENCE_MS
  const sourceRange = { startFrame: 0, endFrame: convertMsToFrames(durationMs) }
  const temporaryPath = `${directory}/sample.wav`
  await audioProcessor.assembleClips({
    clips: [{ source: speech, sourceRange, outputStartFrame: 0 }],
    outputPath: temporaryPath,
    tags: buildAudioTags({ title, isSynthesized }),
  })

  const id = createId()
  const originalPath = createOriginalPath('wav')
  const statements = [
    ...buildInsertRecordingStatements({
      id,
      title,
      profileId,
      isSynthesized,
      durationMs,
      originalPath,
      hasCustomTitle: true,
      createdAt: Math.round(clock.getTimeMs() - sample.ageHours * HOUR_MS),
      originalSizeBytes: await fileSystem.getFileSize(temporaryPath),
      sampleRate: SAMPLE_RATE,
      bitDepth: 24,
      codec: 'pcm',
    }),
    // Like a restored recording, it renders when it is opened.
    buildCancelStatement('render', id),
    ...buildSaveTranscriptStatements(id, { languageTag: 'en-US', segments }),
  ]
  await storeOriginal(services, { temporaryPath, originalPath, statements })
  await setFavorite(database, id, sample.isFavorite ?? false)
  for (const collection of COLLECTIONS) {
    if (sample.collectionIds?.includes(collection.id))
      await setAssignment(database, [id], collection, true)
  }
}

/** Adds sample profiles, collections and recordings, once. Call it before the app starts. */
export async function seedSampleLibrary(services: Services, speechWav: Uint8Array): Promise<void> {
  const { database, fileSystem, audioProcessor, clock } = services
  await migrateDatabase(database)
  if (await queryNumber(database, "SELECT count(*) FROM collections WHERE id = 'kitchen'")) return

  await ensureDefaultProfile({ database: observeDatabase(database) })
  await database.executeBatch(
    Object.entries(PROFILE_NAMES).map(([id, name], index) =>
      buildInsertProfileStatement(
        id,
        { name, settings: createDefaultSettings(id) },
        clock.getTimeMs() + index
      )
    )
  )
  for (const collection of COLLECTIONS) await saveCollection(database, collection)

  await runInTemporaryDirectory(fileSystem, async (directory) => {
    const inputPath = `${directory}/speech.wav`
    await fileSystem.appendBytes(inputPath, speechWav)
    const speech = await audioProcessor.decodeFile({
      inputPath,
      outputPath: `${directory}/speech.pcm`,
      maxDurationMs: MAX_DURATION_MS,
    })
    for (const sample of RECORDINGS) await addRecording(services, sample, speech, directory)
  })
}
