import type { ExportRequest } from '@/services/audioProcessor'

export const OUTPUT_PROFILE_IDS = ['social', 'voiceover', 'podcast', 'message'] as const
export type OutputProfileId = (typeof OUTPUT_PROFILE_IDS)[number]

export type OutputProfile = Pick<
  ExportRequest,
  'targetLufs' | 'ceilingDbtp' | 'sampleRate' | 'channelCount' | 'bitRate'
>

export const OUTPUT_PROFILES = {
  social: {
    targetLufs: -14,
    ceilingDbtp: -1,
    sampleRate: 48_000,
    channelCount: 2,
    bitRate: 192_000,
  },
  voiceover: {
    targetLufs: -16,
    ceilingDbtp: -1,
    sampleRate: 48_000,
    channelCount: 2,
    bitRate: 192_000,
  },
  podcast: {
    targetLufs: -16,
    ceilingDbtp: -1,
    sampleRate: 48_000,
    channelCount: 1,
    bitRate: 128_000,
  },
  message: {
    targetLufs: -18,
    ceilingDbtp: -2,
    sampleRate: 24_000,
    channelCount: 1,
    bitRate: 48_000,
  },
} satisfies Record<OutputProfileId, OutputProfile>
