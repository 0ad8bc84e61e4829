import { useNavigation } from '@react-navigation/native'
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { useStore } from 'zustand'
import { EditSession, type EditSessionState } from '@/features/edits/EditSession'
import type { Player } from '@/features/playback/Player'
import { usePlayer } from '@/features/playback/usePlayer'
import type { Recording } from '@/features/recordings/recording'

interface Editor {
  recording: Recording
  session: EditSession
  player: Player
}

const EditorContext = createContext<Editor | null>(null)

interface EditorProviderProps {
  recording: Recording
  children: ReactNode
}

export function EditorProvider({ recording, children }: EditorProviderProps): ReactElement {
  const player = usePlayer()
  const [session] = useState(() => new EditSession(recording, player))
  const { edits, undoneEdits } = recording
  useEffect(
    () => session.receiveStoredHistory({ edits, undoneEdits }),
    [session, edits, undoneEdits]
  )

  const navigation = useNavigation()
  useEffect(() => navigation.addListener('blur', () => player.release()), [navigation, player])

  const editor = useMemo(() => ({ recording, session, player }), [recording, session, player])
  return <EditorContext value={editor}>{children}</EditorContext>
}

export function useEditor(): Editor {
  const editor = use(EditorContext)
  if (!editor) throw new Error('useEditor was called outside an EditorProvider')
  return editor
}

export function useSessionState<Value>(select: (state: EditSessionState) => Value): Value {
  return useStore(useEditor().session.state, select)
}
