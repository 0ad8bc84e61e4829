import { backgroundSessions, HEADLESS_TASK_KEY } from '@tonewell/system-integration'
import { AppRegistry, AppState } from 'react-native'
import { BackgroundSession } from '@/features/automation/BackgroundSession'
import { i18n } from '@/i18n'
import type { BackgroundWork, BackgroundWorkKind } from '@/services/systemIntegration'

export function createBackgroundWork(): BackgroundWork {
  // The task exists to keep Android's timers running. The foreground service finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}))

  const sessions = { processing: createSession('processing'), sync: createSession('sync') }
  return { runInBackground: (kind, work) => sessions[kind].runWork(work) }
}

function createSession(kind: BackgroundWorkKind): BackgroundSession {
  const session = new BackgroundSession({
    startSession: () =>
      backgroundSessions.startSession(kind, i18n.t(`automation:background.${kind}`)),
    setProgress: (percent) => backgroundSessions.setSessionProgress(kind, percent),
    endSession: () => backgroundSessions.endSession(kind),
  })
  // iOS accepts a continued processing task while the app is inactive, but not once it is hidden.
  AppState.addEventListener('change', (state) => session.setAppActive(state === 'active'))
  return session
}
