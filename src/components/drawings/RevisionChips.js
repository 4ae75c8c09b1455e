import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { spacing } from '../../constants/spacing'
import { joinWithDots } from '../../utils/text'
import Chips from '../common/Chips'
import { getRevisionName } from './describeRevision'
import RevisionBadge from './RevisionBadge'

// Above this the chips need the whole row. The details below state the status too.
const MAX_BADGE_FONT_SCALE = 1.3

/** Chooses among a drawing's `revisions`, beside the status of the chosen `revision`. */
export default function RevisionChips({ revisions, revision, onChange }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const options = revisions.map((each) => ({
    value: each.id,
    label: joinWithDots(getRevisionName(t, each), each.isOnSite && t('drawings.onSite')),
  }))

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chips options={options} value={revision.id} onChange={onChange} />
      </View>
      {fontScale <= MAX_BADGE_FONT_SCALE && (
        <View style={styles.badge}>
          <RevisionBadge revision={revision} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter + spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  chips: { flex: 1 },
  badge: { maxWidth: '45%' },
})
