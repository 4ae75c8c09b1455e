import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useLineLimit } from '../../hooks/useLineLimit'
import { useDetailPane } from '../../navigation/detailPane'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Thumbnail from '../photos/Thumbnail'
import BadgeRow from './BadgeRow'

const THUMBNAIL_SIZE = 68

/** A list's card that opens `record` at `routeName`. Without `photo` it shows `icon`. `children` go below. */
export default function ItemCard({
  record,
  routeName,
  title,
  subtitle,
  photo,
  icon,
  tone,
  badges,
  children,
}) {
  const { openDetail, selectedId } = useDetailPane()
  const titleLineLimit = useLineLimit(3)
  const subtitleLineLimit = useLineLimit(2)
  return (
    <Card
      isSelected={selectedId === record.id}
      onPress={() => openDetail(routeName, { projectId: record.projectId, id: record.id })}
    >
      <View style={styles.row}>
        <Thumbnail photo={photo} icon={icon} tone={tone} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={titleLineLimit}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="textMuted" numberOfLines={subtitleLineLimit}>
              {subtitle}
            </AppText>
          )}
          <BadgeRow style={styles.badges}>{badges}</BadgeRow>
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1 },
  badges: { marginTop: 6 },
})
