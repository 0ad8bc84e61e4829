import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable, Icon, TextPromptDialog } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { MIN_TOUCH_SIZE, radii } from '@/theme'
import {
  COLLECTION_COLORS,
  MAX_COLLECTION_NAME_LENGTH,
  saveCollection,
  type Collection,
  type CollectionKind,
} from './collections'
import { useCollections } from './useCollections'

const COLOR_NAMES = Object.keys(COLLECTION_COLORS) as (keyof typeof COLLECTION_COLORS)[]

/** An existing collection, or the kind of a new one. */
export type CollectionDraft = Collection | { kind: CollectionKind }

interface CollectionDialogProps {
  /** Null hides the dialog. */
  draft: CollectionDraft | null
  onSaved?: (collection: Pick<Collection, 'id' | 'kind'>) => Promise<void>
  onClose: () => void
}

export function CollectionDialog({ draft, onSaved, onClose }: CollectionDialogProps): ReactElement {
  const { t } = useTranslation(['organization', 'common'])
  const { database } = useRuntime()
  const collectionCount = useCollections().length
  const [chosenColor, setChosenColor] = useState<string | null>(null)

  const kind = draft?.kind ?? 'tag'
  const existing = draft && 'id' in draft ? draft : null
  const suggestedColorName = COLOR_NAMES[collectionCount % COLOR_NAMES.length] ?? 'blue'
  const color = chosenColor ?? existing?.color ?? COLLECTION_COLORS[suggestedColorName]

  async function submitName(name: string): Promise<void> {
    const id = await saveCollection(database, { id: existing?.id, kind, name, color })
    await onSaved?.({ id, kind })
  }

  return (
    <TextPromptDialog
      isVisible={draft !== null}
      title={t(existing ? `${kind}.edit` : `${kind}.create`)}
      label={t('common:name')}
      initialValue={existing?.name}
      maxLength={MAX_COLLECTION_NAME_LENGTH}
      describeError={describeError}
      onSubmit={submitName}
      onClose={onClose}
      onDismissed={() => setChosenColor(null)}
    >
      <View role="radiogroup" aria-label={t('color')} style={styles.swatches}>
        {COLOR_NAMES.map((colorName) => {
          const swatchColor = COLLECTION_COLORS[colorName]
          return (
            <AppPressable
              key={colorName}
              role="radio"
              aria-label={t(`colors.${colorName}`)}
              aria-checked={swatchColor === color}
              onPress={() => setChosenColor(swatchColor)}
              style={[styles.centered, styles.target]}
            >
              <View style={[styles.centered, styles.swatch, { backgroundColor: swatchColor }]}>
                {swatchColor === color && <Icon name="check" size={16} color="onFill" />}
              </View>
            </AppPressable>
          )
        })}
      </View>
    </TextPromptDialog>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -7 },
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  swatch: { width: 30, height: 30 },
})
