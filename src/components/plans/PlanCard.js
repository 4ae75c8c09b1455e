import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Minus from 'lucide-react-native/icons/minus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'

function FeatureLine({ feature, isIncluded }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const Icon = isIncluded ? Check : Minus
  const name = t(`plans.features.${feature}`)

  return (
    <View style={styles.row}>
      <Icon size={20} color={isIncluded ? colors.success : colors.textMuted} />
      <AppText
        color={isIncluded ? 'text' : 'textMuted'}
        aria-label={isIncluded ? name : t('plans.notIncluded', { name })}
        style={styles.texts}
      >
        {name}
      </AppText>
    </View>
  )
}

/** A plan's limits and what it adds to `lowerPlan`. While selected, it marks each of `allFeatures`. */
export default function PlanCard({ plan, lowerPlan, allFeatures, isCurrent, isSelected, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { name, projectLimit, teammateLimit, features } = plan
  const RadioIcon = isSelected ? CircleCheck : Circle
  const addedFeatures = features.filter((feature) => !lowerPlan?.features.includes(feature))
  const summary = joinWithDots(
    projectLimit === null ? t('plans.unlimitedProjects') : t('plans.projectLimit', { count: projectLimit }),
    teammateLimit > 0 && t('plans.teammateLimit', { count: teammateLimit }),
  )

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.accent : colors.card }]}
    >
      <View style={styles.row}>
        <RadioIcon size={20} color={isSelected ? colors.accentText : colors.textMuted} />
        <View style={styles.texts}>
          <AppText variant="heading">{t(`plans.names.${name}`)}</AppText>
          <AppText variant="secondary">{summary}</AppText>
          {!isSelected && addedFeatures.length > 0 && (
            <AppText variant="secondary" color="textMuted">
              {t('plans.adds', {
                features: joinWithDots(...addedFeatures.map((feature) => t(`plans.features.${feature}`))),
              })}
            </AppText>
          )}
        </View>
        {isCurrent && <Badge tone="success" label={t('plans.current')} />}
      </View>
      {isSelected && (
        <View style={[styles.features, { borderTopColor: colors.border }]}>
          <FeatureLine feature="diary" isIncluded />
          {allFeatures.map((feature) => (
            <FeatureLine key={feature} feature={feature} isIncluded={features.includes(feature)} />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, paddingVertical: spacing.medium, gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  features: { gap: 6, paddingTop: spacing.medium, borderTopWidth: StyleSheet.hairlineWidth },
})
