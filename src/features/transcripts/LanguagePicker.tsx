import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components'
import type { TranscriptionLanguage } from '@/services/speech'
import { LanguageDownloadDialog } from './LanguageDownloadDialog'
import { useLanguages } from './useLanguages'

interface LanguagePickerProps {
  isVisible: boolean
  title: string
  message: string
  languageTag: string | null | undefined
  /** Adds a first option with this label, whose tag is null. */
  automaticLabel?: string
  /** Called once the language is installed. */
  onSelect: (languageTag: string | null) => unknown
  onClose: () => void
}

export function LanguagePicker({
  languageTag,
  automaticLabel,
  onSelect,
  ...sheetProps
}: LanguagePickerProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const { data: languages = [] } = useLanguages()
  const [missingLanguage, setMissingLanguage] = useState<TranscriptionLanguage | null>(null)

  function selectLanguage(selectedTag: string | null): unknown {
    const language = languages.find((other) => other.languageTag === selectedTag)
    return language && !language.isInstalled ? setMissingLanguage(language) : onSelect(selectedTag)
  }

  return (
    <>
      <OptionSheet<string | null>
        {...sheetProps}
        value={languageTag}
        onSelect={selectLanguage}
        options={[
          ...(automaticLabel ? [{ value: null, label: automaticLabel }] : []),
          ...languages.map((language) => ({
            value: language.languageTag,
            label: language.name,
            description: language.isInstalled ? undefined : t('language.needsDownload'),
          })),
        ]}
      />
      <LanguageDownloadDialog
        language={missingLanguage}
        onClose={() => setMissingLanguage(null)}
        onDownloaded={(language) => onSelect(language.languageTag)}
      />
    </>
  )
}
