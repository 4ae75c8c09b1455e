import { useNavigation } from '@react-navigation/native'
import { createContext, useContext } from 'react'

export const DetailPaneContext = createContext(null)

/**
 * Lets a list and a detail screen work alike on a phone, where the detail is pushed, and in a tablet's
 * SplitView, where it opens beside the list. `selectedId` is the record that the pane shows.
 */
export function useDetailPane() {
  const navigation = useNavigation()
  const pane = useContext(DetailPaneContext)
  return {
    isInPane: pane?.isInPane ?? false,
    selectedId: pane?.selection?.params.id,
    openDetail: (name, params) =>
      pane ? pane.setSelection({ name, params }) : navigation.navigate(name, params),
    closeScreen: () => (pane?.isInPane ? pane.setSelection(null) : navigation.goBack()),
  }
}
