import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState, Screen, ScreenHeader, SkeletonRows } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { buildEditedProfile, type EditedProfile } from '@/features/profiles/editedProfile'
import { useProfileSummaries } from '@/features/profiles/useProfiles'
import type { ScreenProps } from '@/navigation/routes'
import { ProfileForm } from './components/ProfileForm'

export function ProfileEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation('profiles')
  const { data: profiles, error, isPending, refetch } = useProfileSummaries()
  // Read once, so that a later write to the profile does not replace the user's changes.
  const [profile, setProfile] = useState<EditedProfile | null>(null)
  const loadedProfile = !profile && profiles ? buildEditedProfile(route.params, profiles) : null
  if (loadedProfile) setProfile(loadedProfile)

  if (profile) {
    return <ProfileForm profile={profile} summary={profiles?.find(({ id }) => id === profile.id)} />
  }
  return (
    <Screen isScrollable header={<ScreenHeader onClose={navigation.goBack} />}>
      {isPending || loadedProfile ? (
        <SkeletonRows />
      ) : (
        <ErrorState
          message={error ? describeError(error) : t('errors.missing')}
          onRetry={error ? refetch : undefined}
        />
      )}
    </Screen>
  )
}
