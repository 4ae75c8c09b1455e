/** Returns the index of the plan `name` in the ascending `plans`, or -1. */
export const getPlanRank = (plans, name) => plans.findIndex((plan) => plan.name === name)

/** Returns one sentence for each thing that the studio loses by moving from `currentPlan` down to `plan`. */
export function listDowngradeEffects(t, { currentPlan, plan, usage }) {
  const extraProjectCount = usage.projectCount - (plan.projectLimit ?? Infinity)
  const extraTeammateCount = usage.teammateCount - plan.teammateLimit
  const lostFeatures = currentPlan.features.filter((feature) => !plan.features.includes(feature))
  return [
    extraProjectCount > 0 && t('plans.effects.projects', { count: extraProjectCount }),
    extraTeammateCount > 0 && t('plans.effects.seats', { count: extraTeammateCount }),
    ...lostFeatures.map((feature) => t(`plans.effects.${feature}`)),
  ].filter(Boolean)
}
