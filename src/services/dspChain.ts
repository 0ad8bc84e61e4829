/** The parameters of every stage of a render, as plain data. */
export interface DspChain {
  /** The share of denoised signal in the mix, from 0 to 1. Above 0, a render needs denoised PCM. */
  denoiseAmount: number
}
