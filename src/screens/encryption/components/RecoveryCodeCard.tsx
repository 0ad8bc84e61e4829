import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText, Banner, Button, Card, SectionTitle, Skeleton, useToast } from '@/components'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { splitRecoveryCode } from '@/features/sync/cloud/recoveryCode'
import { readRecoveryCode } from '@/features/sync/cloud/syncKeys'
import { createThemedStyles, radii, spacing } from '@/theme'

const HIDDEN_GROUP = '••••'

interface RecoveryCodeCardProps {
  keyId: string
  isInitiallyShown: boolean
}

export function RecoveryCodeCard({ keyId, isInitiallyShown }: RecoveryCodeCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common'])
  const styles = useStyles()
  const { clipboard } = useRuntime()
  const { showToast } = useToast()
  const [isShown, setIsShown] = useState(isInitiallyShown)
  const {
    data: code,
    isPending,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['recoveryCode', keyId],
    tables: ['sync_keys'],
    queryFn: readRecoveryCode,
  })

  if (isPending) return <Skeleton height={200} radius={radii.card} />
  if (!code) {
    const message = t('encryption.codeUnavailable')
    return <Banner message={message} actionLabel={t('common:retry')} onAction={() => refetch()} />
  }

  const groups = splitRecoveryCode(code)
  // Spaces make a screen reader spell the characters.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ')

  function copyCode(): void {
    clipboard.copyText(groups.join('-'))
    showToast({ message: t('encryption.copied') })
  }

  return (
    <>
      <SectionTitle title={t('encryption.ownCode')} style={styles.title} />
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={isShown ? spokenCode : t('encryption.hiddenCode')}
          style={styles.groups}
        >
          {groups.map((group, index) => (
            <AppText key={index} variant="header" align="center" isTabular style={styles.group}>
              {isShown ? group : HIDDEN_GROUP}
            </AppText>
          ))}
        </View>
        <View style={styles.actions}>
          <Button
            size="small"
            variant="neutral"
            icon={isShown ? 'eye-off' : 'eye'}
            label={t(isShown ? 'encryption.hide' : 'encryption.show')}
            onPress={() => setIsShown(!isShown)}
            style={styles.action}
          />
          <Button
            size="small"
            variant="tonal"
            icon="copy"
            label={t('encryption.copy')}
            onPress={copyCode}
            style={styles.action}
          />
        </View>
      </Card>
      <AppText variant="secondary" color="textSecondary" style={styles.advice}>
        {t('encryption.codeAdvice')}
      </AppText>
    </>
  )
}

const useStyles = createThemedStyles(({ colors, hasLargeText }) => ({
  title: { paddingTop: 0 },
  card: { gap: spacing.md },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  group: { width: hasLargeText ? '50%' : '25%', letterSpacing: 0.5 },
  actions: { flexDirection: hasLargeText ? 'column' : 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: hasLargeText ? 'auto' : 0 },
  advice: { marginTop: spacing.md },
}))
