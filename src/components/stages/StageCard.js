import Image from 'lucide-react-native/icons/image'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import { useStageTodos } from '../../queries/todos'
import UnappliedEditBadge from '../approvals/UnappliedEditBadge'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Thumbnail from '../photos/Thumbnail'
import StageBadge from './StageBadge'
import StageFacts from './StageFacts'

const SHOWN_PHOTO_COUNT = 3

export default function StageCard({ stage }) {
  const { selectedId, openDetail } = useDetailPane()
  const todos = useStageTodos(stage).data

  return (
    <Card
      isSelected={stage.id === selectedId}
      onPress={() => openDetail(ROUTES.stage, { projectId: stage.projectId, id: stage.id })}
    >
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {stage.title}
        </AppText>
        <StageBadge stage={stage} />
        {stage.unappliedEdit && <UnappliedEditBadge />}
      </View>
      <StageFacts stage={stage} todos={todos} />
      {stage.photos.length > 0 && (
        <View style={styles.photos}>
          {stage.photos.slice(0, SHOWN_PHOTO_COUNT).map((photo) => (
            <Thumbnail key={photo.id} photo={photo} icon={Image} size={64} />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  title: { flexShrink: 1 },
  photos: { flexDirection: 'row', gap: 6 },
})
