import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { ROUTES } from '../../navigation/routeNames'
import { isFeePaid } from '../../utils/fees'
import AppText from '../common/AppText'
import Button from '../common/Button'
import ReminderButton from './ReminderButton'

/** Returns what a project's reminder covers: every overdue fee stage, or else the next one that is unpaid. */
function selectReminder(fees, summary) {
  const overdueFees = fees.filter((fee) => fee.isOverdue)
  if (overdueFees.length > 0) return summary && { fees: overdueFees, balance: summary.overdue }
  const nextFee = fees.find((fee) => !isFeePaid(fee))
  return nextFee && { fees: [nextFee], balance: nextFee.balance }
}

/** The project's reminder and statement. Both wait while `isPending`, so that no client gets an old balance. */
export default function FeeSharing({ project, fees, summary, isPending }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const reminder = selectReminder(fees, summary)

  return (
    <View style={styles.actions}>
      {reminder && <ReminderButton project={project} disabled={isPending} {...reminder} />}
      <Button
        variant="secondary"
        isCompact
        icon={FileText}
        label={t('fees.statement')}
        disabled={isPending}
        onPress={() => navigation.navigate(ROUTES.report, { type: 'feeStatement', projectId: project.id })}
      />
      {isPending && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('fees.waitsForSync')}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.small },
})
