import { CommonActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices } from '@/services/ServicesContext'
import { parseLink } from './parseLink'

/** Opens the screen that a `tonewell://` link names, on top of any screen with unsaved work. */
export function LinkListener(): null {
  const { links } = useServices()
  const navigation = useNavigation()

  useEffect(() => {
    function openLink(url: string | null): void {
      const route = url === null ? null : parseLink(url)
      if (!route) return
      navigation.dispatch(CommonActions.navigate(route.name, route.params))
    }
    void links.getInitialLink().then(openLink)
    return links.subscribeToLinks(openLink)
  }, [links, navigation])

  return null
}
