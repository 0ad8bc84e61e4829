import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput, TextInputProps } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { AppModal, type ModalControlProps } from './AppModal'
import { DialogBody } from './Dialog'
import { TextField } from './TextField'

interface PromptProps {
  title: string
  message?: string
  label: string
  initialValue?: string
  maxLength?: number
  confirmLabel?: string
  isDestructive?: boolean
  allowsEmpty?: boolean
  /** Returns the error to show for the trimmed text, or null when it is valid. */
  validate?: (text: string) => string | null
  /** Receives the trimmed text. The dialog closes on success, and shows the error on failure. */
  onSubmit: (text: string) => unknown
  /** Returns the text to show for an error that `onSubmit` throws. */
  describeError: (error: unknown) => string
  onClose: () => void
  inputProps?: Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoCapitalize' | 'autoCorrect'>
  /** Shown under the field. */
  children?: ReactNode
}

interface PromptBodyProps extends PromptProps {
  inputRef: RefObject<TextInput | null>
  progress: SharedValue<number>
  /** Null until the user types. */
  typedText: string | null
  onChangeText: (text: string) => void
}

function PromptBody({
  label,
  initialValue = '',
  maxLength,
  confirmLabel,
  isDestructive = false,
  allowsEmpty = false,
  validate,
  onSubmit,
  describeError,
  inputProps,
  inputRef,
  typedText,
  onChangeText,
  children,
  ...dialogProps
}: PromptBodyProps): ReactElement {
  const { t } = useTranslation()
  const text = typedText ?? initialValue
  const [error, setError] = useState<string | null>(null)
  const [isSubmitting, setIsSubmitting] = useState(false)

  async function submitText(): Promise<void> {
    if (isSubmitting) return
    const trimmedText = text.trim()
    const isMissing = trimmedText === '' && !allowsEmpty
    const validationError = isMissing ? t('requiredField') : validate?.(trimmedText)
    if (validationError) return setError(validationError)

    setIsSubmitting(true)
    try {
      await onSubmit(trimmedText)
      dialogProps.onClose()
    } catch (submitError) {
      setError(describeError(submitError))
    } finally {
      setIsSubmitting(false)
    }
  }

  return (
    <DialogBody
      {...dialogProps}
      closesOnBackdrop={text === initialValue}
      actions={[
        { label: t('cancel'), onPress: dialogProps.onClose },
        {
          label: confirmLabel ?? t('save'),
          variant: isDestructive ? 'red' : 'primary',
          isLoading: isSubmitting,
          onPress: submitText,
        },
      ]}
    >
      <TextField
        ref={inputRef}
        label={label}
        error={error}
        value={text}
        maxLength={maxLength}
        enterKeyHint="done"
        submitBehavior="submit"
        selectTextOnFocus={!inputProps?.multiline}
        {...inputProps}
        onChangeText={(nextText) => {
          onChangeText(nextText)
          setError(null)
        }}
        onSubmitEditing={submitText}
      />
      {children}
    </DialogBody>
  )
}

/** Asks for one text value. The field is reset to `initialValue` each time the dialog opens. */
export function TextPromptDialog({
  isVisible,
  onDismissed,
  ...promptProps
}: PromptProps & ModalControlProps): ReactElement {
  const inputRef = useRef<TextInput>(null)
  // Held here, because the modal unmounts its content while another screen is in front.
  const [typedText, setTypedText] = useState<string | null>(null)
  if (!isVisible && typedText !== null) setTypedText(null)

  return (
    <AppModal
      isVisible={isVisible}
      label={promptProps.title}
      onClose={promptProps.onClose}
      // Android shows no keyboard for `autoFocus`, which runs before the modal's window has focus.
      onPresented={() => inputRef.current?.focus()}
      onDismissed={onDismissed}
      renderContent={(progress) => (
        <PromptBody
          {...promptProps}
          inputRef={inputRef}
          progress={progress}
          typedText={typedText}
          onChangeText={setTypedText}
        />
      )}
    />
  )
}
