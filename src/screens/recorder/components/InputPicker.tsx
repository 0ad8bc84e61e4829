import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Chip, OptionSheet, useToast, type IconName } from '@/components'
import { isMicrophoneOpen } from '@/features/recorder/recorderState'
import { useRecorderState } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { i18n } from '@/i18n'
import type { AudioInput } from '@/services/audioCapture'

const INPUT_ICONS: Record<AudioInput['kind'], IconName> = {
  'built-in': 'smartphone',
  wired: 'headset',
  usb: 'usb',
  bluetooth: 'bluetooth',
  other: 'mic',
}

/** Android names the built-in and the wired microphone after the phone's model. */
function getInputName({ kind, name }: AudioInput): string {
  return kind === 'built-in' || kind === 'wired' ? i18n.t(`recorder:input.${kind}`) : name
}

export function InputPicker(): ReactElement {
  const { t } = useTranslation('recorder')
  const { recorder } = useRuntime()
  const { showToast } = useToast()
  const availableInputs = useRecorderState((state) => state.availableInputs)
  const currentInput = useRecorderState((state) => state.currentInput)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const name = currentInput ? getInputName(currentInput) : t('input.default')

  useEffect(
    () =>
      recorder.state.subscribe(({ currentInput: input, status }, previousState) => {
        if (!input || input.id === previousState.currentInput?.id) return
        if (!isMicrophoneOpen(status)) return
        showToast({ message: t('input.changed', { name: getInputName(input) }) })
      }),
    [recorder, showToast, t]
  )

  return (
    <>
      <Chip
        label={name}
        aria-label={t('input.label', { name })}
        icon="mic"
        hasChevron
        isDisabled={availableInputs.length === 0}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <OptionSheet
        title={t('input.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={availableInputs.map((input) => ({
          value: input.id,
          label: getInputName(input),
          description: input.kind === 'bluetooth' ? t('input.bluetoothHint') : undefined,
          icon: INPUT_ICONS[input.kind],
        }))}
        value={currentInput?.id}
        onSelect={(inputId) => recorder.selectInput(inputId)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
})
