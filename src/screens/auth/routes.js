export const authRoutes = []
export const onboardingRoutes = []
