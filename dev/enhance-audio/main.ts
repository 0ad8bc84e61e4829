import { Command, InvalidArgumentError, Option } from 'commander'
import { OUTPUT_PROFILE_IDS } from '@/features/export/outputProfiles'
import { NATURAL_PRESET_ID, PRESETS } from '@/features/presets/presets'
import { enhanceFile, type EnhanceOptions } from './enhanceFile'

function parseAmount(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 100)
    throw new InvalidArgumentError('It must be an integer from 0 to 100.')
  return Number(text)
}

const presetIds = PRESETS.map((preset) => preset.id)

const command = new Command('enhance-audio')
  .description("Runs the app's import, render and export on a file, whatever the tier.")
  .argument('<input>', 'an audio or video file')
  .argument('<output>', 'a path that ends in .wav or .m4a')
  .addOption(new Option('--preset <id>').choices(presetIds).default(NATURAL_PRESET_ID))
  .option('--intensity <0-100>', "default: the app's own", parseAmount)
  .option('--noise-removal <0-100>', 'default: 0', parseAmount)
  .option('--tuning <0-100>', 'default: 0, or 100 with --reference-audio', parseAmount)
  .option('--reference-audio <file>', 'the voice that tuning matches')
  .option('--smart-trim', 'remove silence at both ends and shorten long pauses')
  .addOption(
    new Option('--output-profile <id>', 'default: the enhanced render itself').choices(
      OUTPUT_PROFILE_IDS
    )
  )
  .option('--list-presets', 'print one preset id a line')
  .showSuggestionAfterError(false)
  .on('option:list-presets', () => {
    console.log(presetIds.join('\n'))
    process.exit(0)
  })
  .action(async (inputPath: string, outputPath: string, options: EnhanceOptions) => {
    const controller = new AbortController()
    for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort())
    // npm runs scripts in the project directory; INIT_CWD is where the user ran the command.
    process.chdir(process.env.INIT_CWD ?? '.')
    await enhanceFile(inputPath, outputPath, options, controller.signal)
  })

command
  .parseAsync()
  .catch((error: Error) => command.error(`error: ${error.message.split('\n')[0]}`))
