import { useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'
import { useDetailPane } from '../../navigation/detailPane'
import { getItemRoute } from '../../navigation/itemRoutes'
import { ROUTES } from '../../navigation/routeNames'

// These screens have two panes of their own, so they are pushed on a tablet too.
const FULL_WIDTH_ROUTES = [ROUTES.project, ROUTES.drawing]

/** Returns the function that opens an item of Overview, search or the bell, in the detail pane if there is one. */
export function useOpenItem() {
  const navigation = useNavigation()
  const { openDetail } = useDetailPane()

  return function openItem({ type, id, projectId, drawingId }) {
    const [routeName, params] = getItemRoute({ itemType: type, itemId: id, projectId, drawingId })
    Keyboard.dismiss()
    if (FULL_WIDTH_ROUTES.includes(routeName)) navigation.navigate(routeName, params)
    else openDetail(routeName, params)
  }
}
