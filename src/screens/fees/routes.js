import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import FeeFormScreen from './FeeFormScreen'
import FeeScreen from './FeeScreen'
import PaymentFormScreen from './PaymentFormScreen'

export const feesRoutes = [
  { name: ROUTES.fee, component: FeeScreen },
  { name: ROUTES.feeForm, component: FeeFormScreen, options: FORM_OPTIONS },
  { name: ROUTES.paymentForm, component: PaymentFormScreen, options: FORM_OPTIONS },
]
