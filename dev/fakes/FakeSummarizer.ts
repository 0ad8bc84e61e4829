import { ServiceError } from '@/services/serviceError'
import type { Summarizer, TextSummary } from '@/services/speech'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import type { FakeEnvironment } from './fakeEnvironment'

const REPLIES: (TextSummary & { phrase: string })[] = [
  {
    phrase: 'starter.*slice',
    title: 'Sourdough, from starter to first slice',
    summary: 'How to mix, fold and bake a sourdough loaf, and why it should cool before slicing.',
    keywords: ['sourdough', 'baking', 'starter'],
  },
  {
    phrase: 'slice',
    title: 'Shaping and baking',
    summary: 'Shape the loaf, score it and bake it in a hot pot.',
    keywords: ['baking', 'crust'],
  },
]
const DEFAULT_REPLY: TextSummary = {
  title: 'Mixing the dough',
  summary: 'Wake the starter, then mix flour, water and salt.',
  keywords: ['sourdough', 'starter'],
}

/** Returns fixed text that suits the parts of the speech sample. */
export class FakeSummarizer implements Summarizer {
  readonly requestedTexts: string[] = []

  constructor(readonly environment: FakeEnvironment) {}

  async supportsLanguage(): Promise<boolean> {
    return this.environment.controls.getState().summarizer !== 'unsupported'
  }

  async summarizeText({ text }: { text: string }, options: TaskOptions = {}): Promise<TextSummary> {
    throwIfAborted(options.signal)
    this.requestedTexts.push(text)
    if (this.environment.controls.getState().summarizer === 'failing') {
      throw new ServiceError('failed', 'The summarizer control is set to failing')
    }
    return REPLIES.find(({ phrase }) => new RegExp(phrase, 's').test(text)) ?? DEFAULT_REPLY
  }
}
