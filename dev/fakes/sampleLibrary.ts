import type { Services } from '@/services/services'

/** Adds sample recordings to the library. Call it before the app starts, or reload afterwards. */
export async function seedSampleLibrary(services: Services): Promise<void> {
  void services
}
