import { useNavigation } from '@react-navigation/native'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import HardHat from 'lucide-react-native/icons/hard-hat'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { ROUTES } from '../../navigation/routeNames'
import { drawingResource } from '../../queries/drawings'
import { joinWithDots } from '../../utils/text'
import UnappliedEditBadge from '../approvals/UnappliedEditBadge'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'
import BadgeRow from '../lists/BadgeRow'
import ItemCard from '../lists/ItemCard'
import ServerImage from '../photos/ServerImage'
import SyncBadge from '../sync/SyncBadge'
import { getRevisionName } from './describeRevision'
import RevisionBadge from './RevisionBadge'

function DrawingBadges({ drawing }) {
  const { t } = useTranslation()
  const { newestRevision, onSiteRevision } = drawing
  const siteLabel =
    onSiteRevision === newestRevision
      ? t('drawings.onSite')
      : t('drawings.revisionOnSite', { label: onSiteRevision?.label })

  return (
    <>
      <SyncBadge record={drawing}>
        {newestRevision ? (
          <RevisionBadge revision={newestRevision} />
        ) : (
          <Badge label={t('drawings.noFile')} />
        )}
      </SyncBadge>
      {onSiteRevision && <Badge tone="accentText" icon={HardHat} label={siteLabel} />}
      {(drawing.unappliedEdit || newestRevision?.unappliedEdit) && <UnappliedEditBadge />}
    </>
  )
}

/** A summarised drawing in the project's list: a row, or with `isTile` a large preview for a tablet's grid. */
export default function DrawingCard({ drawing, isTile }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const { id, projectId, newestRevision: revision, commentCount } = drawing
  const title = drawingResource.getTitle(drawing)
  const previewUrl = revision?.pages[0]?.previewUrl
  const subtitle = joinWithDots(
    revision && getRevisionName(t, revision),
    revision?.pages.length > 1 && t('drawings.pageCount', { count: revision.pages.length }),
    commentCount > 0 && t('drawings.commentCount', { count: commentCount }),
  )

  if (!isTile) {
    return (
      <ItemCard
        record={drawing}
        routeName={ROUTES.drawing}
        title={title}
        subtitle={subtitle}
        photo={previewUrl && { status: 'ready', thumbnailUrl: revision.thumbnailUrl }}
        icon={DraftingCompass}
        badges={<DrawingBadges drawing={drawing} />}
      />
    )
  }
  return (
    <Card isFlush style={styles.tile} onPress={() => navigation.navigate(ROUTES.drawing, { projectId, id })}>
      <ServerImage url={previewUrl} style={styles.preview}>
        {!previewUrl && <DraftingCompass size={32} color={colors.textMuted} />}
      </ServerImage>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
        <BadgeRow style={styles.badges}>
          <DrawingBadges drawing={drawing} />
        </BadgeRow>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  preview: { aspectRatio: Math.SQRT2 },
  texts: { padding: 14 },
  badges: { marginTop: 6 },
})
