import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useSetting } from '@/features/settings/useSetting'
import { LanguagePicker } from './LanguagePicker'
import { setDefaultLanguage } from './requestTranscription'
import { useLanguages } from './useLanguages'

/** The Settings row for the language of new transcripts. Put it in a `RowGroup`. */
export function TranscriptLanguageRow(): ReactElement {
  const { t } = useTranslation('transcripts')
  const runtime = useRuntime()
  const showError = useErrorToast()
  const languageTag = useSetting('transcriptLanguageTag')
  const { data: languages = [], isPending } = useLanguages()
  const [isPicking, setIsPicking] = useState(false)
  const languageName = languages.find((language) => language.languageTag === languageTag)?.name

  if (languages.length === 0) {
    const value = isPending ? undefined : t('language.unavailable')
    return <ListRow icon="languages" label={t('language.setting')} value={value} />
  }
  return (
    <>
      <ListRow
        icon="languages"
        label={t('language.setting')}
        value={languageName ?? languageTag ?? t('language.automatic')}
        onPress={() => setIsPicking(true)}
      />
      <LanguagePicker
        isVisible={isPicking}
        title={t('language.setting')}
        message={t('language.settingMessage')}
        languageTag={languageTag}
        automaticLabel={t('language.automatic')}
        onSelect={(selectedTag) => setDefaultLanguage(runtime, selectedTag).catch(showError)}
        onClose={() => setIsPicking(false)}
      />
    </>
  )
}
