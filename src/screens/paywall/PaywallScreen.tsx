import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { announce, AppText, BottomBar, Button, Screen, ScreenHeader } from '@/components'
import { isWaitingForStore } from '@/features/billing/purchaseManager'
import { useIsPro } from '@/features/billing/useIsPro'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme'
import { PresetBars } from './components/PresetBars'
import { ProFeatureList } from './components/ProFeatureList'
import { PurchaseControls } from './components/PurchaseControls'

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const { purchaseManager, haptics } = useRuntime()
  const isPro = useIsPro()
  const status = useStore(purchaseManager.status)
  const isJustUnlocked = isPro && (status === 'purchased' || status === 'restored')
  const ownerTitle = isJustUnlocked ? t(`owned.${status}`) : t('owned.title')

  useEffect(() => {
    purchaseManager.resetStatus()
    void purchaseManager.refreshEntitlement()
    return purchaseManager.resetStatus
  }, [purchaseManager])

  useEffect(() => {
    if (!isJustUnlocked) return
    haptics.playHaptic('success')
    announce(ownerTitle)
  }, [isJustUnlocked, ownerTitle, haptics])

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader
          onClose={navigation.goBack}
          trailing={
            !isPro && (
              <Button
                label={t('restore')}
                variant="text"
                size="small"
                maxTextScale={MAX_BAR_TEXT_SCALE}
                isDisabled={isWaitingForStore(status)}
                onPress={() => void purchaseManager.restorePro()}
              />
            )
          }
        />
      }
      footer={
        <BottomBar>
          {isPro ? (
            <Button label={t('common:continue')} onPress={navigation.goBack} />
          ) : (
            <PurchaseControls status={status} onClose={navigation.goBack} />
          )}
        </BottomBar>
      }
    >
      <PresetBars />
      <AppText role="heading" variant="largeTitle" align="center" maxScale={1.5}>
        {isPro ? ownerTitle : t('title')}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.subtitle}>
        {t(isPro ? 'owned.subtitle' : 'subtitle')}
      </AppText>
      <ProFeatureList isUnlocked={isPro} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  subtitle: { marginTop: 6, marginBottom: spacing.xl },
})
