import { ROUTES } from '../../navigation/routeNames'
import { VIEWER_OPTIONS } from '../../navigation/screenOptions'
import PhotoViewerScreen from './PhotoViewerScreen'

export const photosRoutes = [
  // Its parameters are photo objects, which a URL cannot hold.
  { name: ROUTES.photoViewer, component: PhotoViewerScreen, options: VIEWER_OPTIONS, hasDeepLink: false },
]
