import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { announce, AppText, Banner, Button, Spinner } from '@/components'
import type { PurchaseStatus } from '@/features/billing/purchaseManager'
import { useProduct } from '@/features/billing/useProduct'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { createThemedStyles, MAX_BAR_TEXT_SCALE, radii, spacing } from '@/theme'

const OUTCOME_ICONS = {
  cancelled: 'info',
  pending: 'clock',
  unavailable: 'triangle-alert',
  'nothing-to-restore': 'info',
} as const

type Outcome = keyof typeof OUTCOME_ICONS

function isOutcome(status: PurchaseStatus): status is Outcome {
  return status in OUTCOME_ICONS
}

function OutcomeBanner({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('billing')
  const title = t(`outcomes.${outcome}.title`)
  const tone = outcome === 'unavailable' ? 'warning' : 'information'

  useEffect(() => {
    // A warning banner announces itself.
    if (tone === 'information') announce(title)
  }, [tone, title])

  return (
    <Banner
      tone={tone}
      icon={OUTCOME_ICONS[outcome]}
      title={title}
      message={t(`outcomes.${outcome}.message`)}
    />
  )
}

function WaitingRow({ text, onCancel }: { text: string; onCancel: () => void }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  useEffect(() => announce(text), [text])
  return (
    <View style={styles.waitingRow}>
      <Spinner isDecorative />
      <AppText weight="medium" maxScale={MAX_BAR_TEXT_SCALE} style={styles.waitingText}>
        {text}
      </AppText>
      <Button
        label={t('cancel')}
        variant="text"
        size="small"
        maxTextScale={MAX_BAR_TEXT_SCALE}
        onPress={onCancel}
      />
    </View>
  )
}

interface PurchaseControlsProps {
  status: PurchaseStatus
  onClose: () => void
}

export function PurchaseControls({ status, onClose }: PurchaseControlsProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const { purchaseManager } = useRuntime()
  const { data: product, isFetching, refetch } = useProduct()
  const priceOutcome = product || isFetching ? null : 'unavailable'
  const outcome = status === 'idle' ? priceOutcome : isOutcome(status) && status

  function renderAction(): ReactElement {
    if (status === 'buying' || status === 'restoring') {
      return <WaitingRow text={t(`waiting.${status}`)} onCancel={purchaseManager.resetStatus} />
    }
    if (status === 'pending') {
      return <Button label={t('common:done')} variant="neutral" onPress={onClose} />
    }
    if (product) {
      return (
        <Button
          label={t('buy', { price: product.displayPrice })}
          onPress={() => void purchaseManager.buyPro()}
        />
      )
    }
    if (isFetching) return <WaitingRow text={t('waiting.price')} onCancel={onClose} />
    return (
      <Button
        label={t('common:retry')}
        onPress={() => {
          purchaseManager.resetStatus()
          void refetch()
        }}
      />
    )
  }

  return (
    <>
      {outcome ? <OutcomeBanner outcome={outcome} /> : null}
      {renderAction()}
      <AppText variant="caption" color="textTertiary" align="center" maxScale={MAX_BAR_TEXT_SCALE}>
        {t('terms')}
      </AppText>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  waitingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  waitingText: { flex: 1 },
}))
