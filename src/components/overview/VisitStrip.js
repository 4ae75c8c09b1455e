import Camera from 'lucide-react-native/icons/camera'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Card from '../common/Card'
import ServerImage from '../photos/ServerImage'
import SyncBadge from '../sync/SyncBadge'
import { useOpenItem } from './useOpenItem'

/** The latest visits as photo-led cards that scroll sideways. */
export default function VisitStrip({ rows }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const openItem = useOpenItem()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {rows.map((row) => (
        <Card key={row.id} isFlush onPress={() => openItem(row)} style={styles.card}>
          <ServerImage url={row.thumbnailUrl} localName={row.photo?.localName} style={styles.photo}>
            {!row.thumbnailUrl && !row.photo && <Camera size={24} color={colors.textMuted} />}
          </ServerImage>
          <View style={styles.texts}>
            <AppText variant="strong" numberOfLines={1}>
              {row.projectName}
            </AppText>
            <AppText variant="secondary" color="textMuted" numberOfLines={1}>
              {row.title || t('overview.siteVisit')}
            </AppText>
            <View style={styles.age}>
              <SyncBadge record={row}>
                <AppText variant="caption" color="textMuted" numberOfLines={1}>
                  {row.ageDays > 0 ? t('overview.daysAgo', { count: row.ageDays }) : t('common.today')}
                </AppText>
              </SyncBadge>
            </View>
          </View>
        </Card>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  cards: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.gutter },
  card: { width: 164, maxWidth: 260, flexGrow: 1 },
  photo: { height: 112 },
  age: { flexDirection: 'row' },
  texts: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
})
