import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Card from '../common/Card'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import { APPEARANCE_BY_OUTCOME } from './approvalStatus'

/** Who decided what, how and when, with their comment in full. */
export default function DecisionCard({ decision, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatTimestamp } = useFormat()
  const { outcome, responderName, channel, createdAt, recordedByName, comment } = decision
  const appearance = APPEARANCE_BY_OUTCOME[outcome]
  const origin = joinWithDots(t(`approvals.channels.${channel}`), formatTimestamp(createdAt))

  return (
    <Card isFlush onPress={onPress}>
      <Row
        leading={<IconTile {...appearance} />}
        title={t(`approvals.decidedBy.${outcome}`, { name: responderName })}
        subtitle={
          recordedByName ? `${origin}\n${t('approvals.enteredBy', { name: recordedByName })}` : origin
        }
        trailing={onPress && <ChevronRight size={18} color={colors.textMuted} />}
      />
      {Boolean(comment) && (
        <View style={[styles.comment, { borderLeftColor: colors[appearance.tone] }]}>
          <AppText>{comment}</AppText>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  comment: { marginHorizontal: 14, marginBottom: 14, paddingLeft: spacing.medium, borderLeftWidth: 2 },
})
