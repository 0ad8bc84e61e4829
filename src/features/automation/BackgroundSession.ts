/** The system's means of keeping the app running, for one kind of work. */
export interface SessionControls {
  /** Has no effect while the session is running. */
  startSession(): void
  setProgress(percent: number): void
  endSession(): void
}

/** Work that ends sooner in the foreground gets no session, and so no notification. */
const START_DELAY_MS = 3000
/** Bridges the gap between consecutive jobs, because a session cannot start in the background. */
const END_DELAY_MS = 1000

type Timer = ReturnType<typeof setTimeout>

/** Shares one system session among all the work of one kind. */
export class BackgroundSession {
  private readonly controls: SessionControls
  private readonly activeWork = new Set<{ fraction: number }>()
  private isAppActive = true
  private isStarted = false
  private reportedPercent = 0
  private startTimer: Timer | undefined
  private endTimer: Timer | undefined

  constructor(controls: SessionControls) {
    this.controls = controls
  }

  async runWork<Result>(
    work: (reportProgress: (fraction: number) => void) => Promise<Result>
  ): Promise<Result> {
    const progress = { fraction: 0 }
    this.activeWork.add(progress)
    clearTimeout(this.endTimer)
    if (this.isAppActive) this.startTimer ??= setTimeout(() => this.startSession(), START_DELAY_MS)
    else if (!this.isStarted) this.startSession()

    try {
      return await work((fraction) => {
        progress.fraction = fraction
        this.reportProgress()
      })
    } finally {
      this.activeWork.delete(progress)
      if (this.activeWork.size === 0) {
        this.endTimer = setTimeout(() => this.endSession(), END_DELAY_MS)
      }
    }
  }

  /** Leaving the app is the last chance to start; returning to it renews an expired session. */
  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive
    if (!isAppActive || this.isStarted) this.startSession()
  }

  private startSession(): void {
    clearTimeout(this.startTimer)
    this.startTimer = undefined
    if (this.activeWork.size === 0) return
    this.isStarted = true
    this.controls.startSession()
  }

  private reportProgress(): void {
    if (!this.isStarted || this.activeWork.size === 0) return
    const fractionSum = [...this.activeWork].reduce((sum, { fraction }) => sum + fraction, 0)
    // 100 would tell the system that the session is complete, although more work may follow.
    const percent = Math.min(99, Math.floor((100 * fractionSum) / this.activeWork.size))
    if (percent === this.reportedPercent) return
    this.reportedPercent = percent
    this.controls.setProgress(percent)
  }

  private endSession(): void {
    clearTimeout(this.startTimer)
    this.startTimer = undefined
    if (this.isStarted) this.controls.endSession()
    this.isStarted = false
    this.reportedPercent = 0
  }
}
