import { join } from 'node:path'
import { createViteConfig, importVite, PROJECT_DIRECTORY } from './viteConfig'

/** Builds the app page for the end-to-end tests. */
async function buildPreview(outputDirectory: string | undefined): Promise<void> {
  const { build, mergeConfig } = await importVite()
  await build(
    mergeConfig(createViteConfig(), {
      logLevel: 'error',
      build: {
        outDir: outputDirectory,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { input: join(PROJECT_DIRECTORY, 'dev/preview/app.html') },
      },
    })
  )
}

void buildPreview(process.argv[2])
