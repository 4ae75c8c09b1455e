/** Returns the index of the plan `name` in the ascending `plans`, or -1. */
export const getPlanRank = (plans, name) => plans.findIndex((plan) => plan.name === name)
