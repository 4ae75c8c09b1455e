import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS, VIEWER_OPTIONS } from '../../navigation/screenOptions'
import DrawingFormScreen from './DrawingFormScreen'
import DrawingRegisterScreen from './DrawingRegisterScreen'
import DrawingScreen from './DrawingScreen'
import DrawingViewerScreen from './DrawingViewerScreen'
import ReleaseFormScreen from './ReleaseFormScreen'
import RevisionFormScreen from './RevisionFormScreen'

export const drawingsRoutes = [
  // From iOS 26 a swipe anywhere goes back, which would take over a pan of the drawing. The edge swipe remains.
  { name: ROUTES.drawing, component: DrawingScreen, options: { fullScreenGestureEnabled: false } },
  { name: ROUTES.drawingViewer, component: DrawingViewerScreen, options: VIEWER_OPTIONS },
  { name: ROUTES.drawingRegister, component: DrawingRegisterScreen },
  { name: ROUTES.drawingForm, component: DrawingFormScreen, options: FORM_OPTIONS },
  { name: ROUTES.revisionForm, component: RevisionFormScreen, options: FORM_OPTIONS },
  { name: ROUTES.releaseForm, component: ReleaseFormScreen, options: FORM_OPTIONS },
]
