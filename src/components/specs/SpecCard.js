import Check from 'lucide-react-native/icons/check'
import SwatchBook from 'lucide-react-native/icons/swatch-book'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import AppText from '../common/AppText'
import Card from '../common/Card'
import ApprovableBadges from '../lists/ApprovableBadges'
import BadgeRow from '../lists/BadgeRow'
import { selectStudioPhotos } from '../lists/itemPhotos'
import Photo from '../photos/Photo'

function CheckMark({ isChecked }) {
  const { colors } = useTheme()
  const backgroundColor = isChecked ? colors.accent : colors.overlay
  return (
    <View style={[styles.checkMark, { backgroundColor, borderColor: colors.onOverlay }]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  )
}

function Swatch({ photo }) {
  const { colors } = useTheme()
  if (photo) return <Photo photo={photo} urlField="mediumUrl" hasTag={false} style={styles.swatch} />
  return (
    <View style={[styles.swatch, { backgroundColor: colors.cardRaised }]}>
      <SwatchBook size={32} color={colors.textMuted} />
    </View>
  )
}

/** A tile of the specs grid. It opens `spec`, or with `onToggle` it is a checkbox. */
export default function SpecCard({ spec, isChecked, onToggle }) {
  const { openDetail, selectedId } = useDetailPane()
  const openSpec = () => openDetail(ROUTES.spec, { projectId: spec.projectId, id: spec.id })
  const pressProps = onToggle
    ? { role: 'checkbox', 'aria-checked': isChecked, onPress: onToggle }
    : { onPress: openSpec }

  return (
    <Card isFlush isSelected={selectedId === spec.id} style={styles.card} {...pressProps}>
      <Swatch photo={selectStudioPhotos(spec)[0]} />
      {onToggle && <CheckMark isChecked={isChecked} />}
      <View style={styles.texts}>
        {Boolean(spec.code) && (
          <AppText variant="caption" color="accentText" numberOfLines={1}>
            {spec.code}
          </AppText>
        )}
        <AppText variant="strong" numberOfLines={2}>
          {spec.title}
        </AppText>
        {Boolean(spec.location) && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {spec.location}
          </AppText>
        )}
        <BadgeRow style={styles.badges}>
          <ApprovableBadges item={spec} />
        </BadgeRow>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  swatch: { aspectRatio: 1.25, alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
  texts: { flexGrow: 1, padding: spacing.medium, paddingTop: 10 },
  badges: { marginTop: 'auto', paddingTop: spacing.small },
  checkMark: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
})
