import { useTheme } from '../../hooks/useTheme'
import { useDetailPane } from '../../navigation/detailPane'
import Row from '../common/Row'

/** A row that opens the route `routeName`, in the detail pane if there is one. Other props go to Row. */
export default function PageRow({ routeName, ...rowProps }) {
  const { colors } = useTheme()
  const { selectedId, openDetail } = useDetailPane()
  return (
    <Row
      onPress={() => openDetail(routeName, { id: routeName })}
      style={selectedId === routeName && { backgroundColor: colors.cardRaised }}
      {...rowProps}
    />
  )
}
