import Lock from 'lucide-react-native/icons/lock'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { getPlanRank } from '../../utils/plans'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'

/** Returns one sentence for each thing that the studio loses by moving down to `plan`. */
function listEffects(t, { plans, currentPlan, usage }, plan) {
  const extraProjectCount = usage.projectCount - (plan.projectLimit ?? Infinity)
  const extraTeammateCount = usage.teammateCount - plan.teammateLimit
  const { features } = plans[getPlanRank(plans, currentPlan)]
  return [
    extraProjectCount > 0 && t('plans.effects.projects', { count: extraProjectCount }),
    extraTeammateCount > 0 && t('plans.effects.seats', { count: extraTeammateCount }),
    ...features.map((feature) => !plan.features.includes(feature) && t(`plans.effects.${feature}`)),
  ].filter(Boolean)
}

export default function DowngradeSheet({ table, plan, onConfirm, onClose }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const effects = listEffects(t, table, plan)

  function confirmDowngrade() {
    onClose()
    onConfirm()
  }

  return (
    <Sheet title={t('plans.downgradeTitle', { plan: t(`plans.names.${plan.name}`) })} onClose={onClose}>
      {effects.length > 0 && (
        <RowGroup>
          {effects.map((effect) => (
            <View key={effect} style={styles.effect}>
              <Lock size={18} color={colors.warning} />
              <AppText style={styles.text}>{effect}</AppText>
            </View>
          ))}
        </RowGroup>
      )}
      <Notice tone="success" icon={ShieldCheck} message={t('plans.nothingDeleted')} />
      <Button
        label={t(plan.productId ? 'plans.continueToStore' : 'plans.cancelInStore')}
        onPress={confirmDowngrade}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  effect: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1 },
})
