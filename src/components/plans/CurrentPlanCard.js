import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { getPlanRank } from '../../utils/plans'
import AppText from '../common/AppText'
import Card from '../common/Card'
import UsageMeter from './UsageMeter'

export default function CurrentPlanCard({ table: { plans, currentPlan, usage, subscription } }) {
  const { t } = useTranslation()
  const { formatDate, getDate } = useFormat()
  const { projectLimit, teammateLimit } = plans[getPlanRank(plans, currentPlan)]

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="secondary" color="textMuted">
          {t('plans.yourPlan')}
        </AppText>
        <AppText variant="display">{t(`plans.names.${currentPlan}`)}</AppText>
        {subscription?.expiresAt && currentPlan !== 'free' && (
          <AppText variant="secondary" color={subscription.willRenew ? 'textMuted' : 'warning'}>
            {t(subscription.willRenew ? 'plans.renewsOn' : 'plans.endsOn', {
              date: formatDate(getDate(subscription.expiresAt)),
            })}
          </AppText>
        )}
      </View>
      <UsageMeter label={t('studio.activeProjects')} usedCount={usage.projectCount} limit={projectLimit} />
      {(teammateLimit > 0 || usage.teammateCount > 0) && (
        <UsageMeter label={t('team.seats')} usedCount={usage.teammateCount} limit={teammateLimit} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.medium },
})
