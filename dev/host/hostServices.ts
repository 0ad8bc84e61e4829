import type { Services } from '@/services/services'

/** The services that are Node objects. Their methods are all asynchronous, so an RPC can carry them. */
export type HostServices = Pick<
  Services,
  'audioProcessor' | 'cipher' | 'database' | 'fileSystem' | 'settingsStorage' | 'zipArchiver'
>
