import { ROUTES } from '../../navigation/routeNames'
import CreateStudioScreen from './CreateStudioScreen'
import JoinStudioScreen from './JoinStudioScreen'
import ResetPasswordScreen from './ResetPasswordScreen'
import SignInScreen from './SignInScreen'
import SignUpScreen from './SignUpScreen'
import TourScreen from './TourScreen'
import WelcomeScreen from './WelcomeScreen'

export const authRoutes = [
  { name: ROUTES.welcome, component: WelcomeScreen },
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.signUp, component: SignUpScreen },
  { name: ROUTES.resetPassword, component: ResetPasswordScreen },
]

export const onboardingRoutes = [
  { name: ROUTES.createStudio, component: CreateStudioScreen },
  { name: ROUTES.joinStudio, component: JoinStudioScreen },
]

export const tourRoutes = [{ name: ROUTES.tour, component: TourScreen }]
