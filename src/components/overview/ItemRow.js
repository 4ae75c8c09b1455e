import Building from 'lucide-react-native/icons/building'
import Camera from 'lucide-react-native/icons/camera'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import Flag from 'lucide-react-native/icons/flag'
import Hammer from 'lucide-react-native/icons/hammer'
import MessageSquare from 'lucide-react-native/icons/message-square'
import SwatchBook from 'lucide-react-native/icons/swatch-book'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTheme } from '../../hooks/useTheme'
import { useDetailPane } from '../../navigation/detailPane'
import Row from '../common/Row'
import Thumbnail from '../photos/Thumbnail'
import { useOpenItem } from './useOpenItem'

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

/** A row about an `item` of any project, which opens it. Other props go to Row. */
export default function ItemRow({ item, ...rowProps }) {
  const { colors } = useTheme()
  const openItem = useOpenItem()
  const isSelected = useDetailPane().selectedId === item.id
  return (
    <Row
      leading={
        <Thumbnail photo={item.photo} url={item.thumbnailUrl} icon={ICON_BY_TYPE[item.type]} tone="info" />
      }
      onPress={() => openItem(item)}
      style={isSelected && { backgroundColor: colors.cardRaised }}
      {...rowProps}
    />
  )
}
