import { useNavigation } from '@react-navigation/native'
import Building from 'lucide-react-native/icons/building'
import Camera from 'lucide-react-native/icons/camera'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import Flag from 'lucide-react-native/icons/flag'
import Hammer from 'lucide-react-native/icons/hammer'
import MessageSquare from 'lucide-react-native/icons/message-square'
import SwatchBook from 'lucide-react-native/icons/swatch-book'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Wallet from 'lucide-react-native/icons/wallet'
import { getItemRoute } from '../../navigation/itemRoutes'
import Row from '../common/Row'
import Thumbnail from '../photos/Thumbnail'

const ICON_BY_TYPE = {
  project: Building,
  visit: Camera,
  stage: Flag,
  drawing: DraftingCompass,
  revision: DraftingCompass,
  spec: SwatchBook,
  snag: TriangleAlert,
  query: MessageSquare,
  extra_work: Hammer,
  fee: Wallet,
}

/** Returns the function that opens a row of Overview or of the search results. */
export function useOpenItem() {
  const navigation = useNavigation()
  return ({ type, id, projectId, drawingId }) =>
    navigation.navigate(...getItemRoute({ itemType: type, itemId: id, projectId, drawingId }))
}

/** A row about an `item` of any project, which opens it. Other props go to Row. */
export default function ItemRow({ item, ...rowProps }) {
  const openItem = useOpenItem()
  return (
    <Row
      leading={<Thumbnail url={item.thumbnailUrl} icon={ICON_BY_TYPE[item.type]} tone="info" />}
      onPress={() => openItem(item)}
      {...rowProps}
    />
  )
}
