import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  ErrorState,
  FloatingCard,
  Introduction,
  OptionRow,
  RowGroup,
  Screen,
  SkeletonRows,
} from '@/components'
import { startBatch } from '@/features/batch/batch'
import { useProGate } from '@/features/billing/useProGate'
import { describeError } from '@/features/errors/userFacingError'
import { buildProfileOption } from '@/features/profiles/profileOptions'
import { useProfiles } from '@/features/profiles/useProfiles'
import { useRuntime } from '@/features/runtime/RuntimeContext'

interface BatchSetupProps {
  header: ReactElement
  recordingIds: string[]
  onStarted: () => void
}

export function BatchSetup({ header, recordingIds, onStarted }: BatchSetupProps): ReactElement {
  const { t } = useTranslation(['batch', 'profiles'])
  const runtime = useRuntime()
  const { isPro, runAction } = useProGate()
  const { data: profiles, error, isPending, refetch } = useProfiles()
  const [chosenProfileId, setChosenProfileId] = useState<string | null>(null)
  const profileId = chosenProfileId ?? profiles?.find((profile) => profile.isDefault)?.id
  const count = recordingIds.length

  async function applyProfile(): Promise<void> {
    if (!profileId) return
    await startBatch(runtime, recordingIds, profileId)
    onStarted()
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <FloatingCard direction="column">
          <Button
            label={t('apply', { count })}
            isLocked={!isPro}
            isDisabled={!profileId}
            onPress={() => runAction(applyProfile)}
          />
        </FloatingCard>
      }
    >
      <Introduction style={styles.introduction}>{t('choose', { count })}</Introduction>
      {isPending && <SkeletonRows rowCount={3} />}
      {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
      {profiles && (
        <RowGroup role="radiogroup" aria-label={t('profiles:picker.title')}>
          {profiles.map(buildProfileOption).map(({ value, ...rowProps }) => (
            <OptionRow
              key={value}
              {...rowProps}
              isSelected={value === profileId}
              onPress={() => setChosenProfileId(value)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 14 },
})
