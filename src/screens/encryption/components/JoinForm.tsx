import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, TextField, useToast } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { splitRecoveryCode } from '@/features/sync/cloud/recoveryCode'
import { findOtherRecoveryCode } from '@/features/sync/cloud/syncKeys'
import { eraseUnreadableCloudData, joinWithRecoveryCode } from '@/features/sync/syncActions'
import { spacing } from '@/theme'

/** Leaves room for separators and stray spaces around a pasted code. */
const MAX_INPUT_LENGTH = 100

interface JoinFormProps {
  onFocus: () => void
  onJoined: () => void
}

export function JoinForm({ onFocus, onJoined }: JoinFormProps): ReactElement {
  const { t } = useTranslation('sync')
  const runtime = useRuntime()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { data: keychainCode } = useDatabaseQuery({
    queryKey: ['otherRecoveryCode'],
    tables: ['cloud_objects', 'sync_keys'],
    queryFn: findOtherRecoveryCode,
  })
  const [typedCode, setTypedCode] = useState<string | null>(null)
  const code = typedCode ?? splitRecoveryCode(keychainCode ?? '').join('-')
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => joinWithRecoveryCode(runtime, code),
    onSuccess() {
      showToast({ message: t('encryption.joined') })
      onJoined()
    },
    gcTime: 0,
  })

  function changeCode(text: string): void {
    setTypedCode(text)
    reset()
  }

  function submitCode(): void {
    if (!isPending) mutate()
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('encryption.code')}
        placeholder="XXXX-XXXX-XXXX-…"
        value={code}
        error={error && describeError(error)}
        maxLength={MAX_INPUT_LENGTH}
        readOnly={isPending}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        submitBehavior="blurAndSubmit"
        onFocus={onFocus}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={styles.field}
      />
      <Button label={t('encryption.join')} isLoading={isPending} onPress={submitCode} />
      <Button
        variant="text"
        label={t('encryption.lostCode')}
        isDisabled={isPending}
        onPress={() => eraseUnreadableCloudData(runtime).catch(showError)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  field: { marginBottom: spacing.md },
})
