import PanelRight from 'lucide-react-native/icons/panel-right'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import SplitView from '../../components/common/SplitView'
import { ROUTES } from '../../navigation/routeNames'
import ExtraWorkScreen from '../extraWork/ExtraWorkScreen'
import FeeScreen from '../fees/FeeScreen'
import QueryScreen from '../siteQueries/QueryScreen'
import SnagScreen from '../snags/SnagScreen'
import SpecScreen from '../specs/SpecScreen'
import StageScreen from '../stages/StageScreen'
import VisitScreen from '../visits/VisitScreen'

const SCREEN_BY_ROUTE_NAME = {
  [ROUTES.extraWork]: ExtraWorkScreen,
  [ROUTES.fee]: FeeScreen,
  [ROUTES.query]: QueryScreen,
  [ROUTES.snag]: SnagScreen,
  [ROUTES.spec]: SpecScreen,
  [ROUTES.stage]: StageScreen,
  [ROUTES.visit]: VisitScreen,
}

/** A SplitView for a list that mixes item types, whose rows call `useOpenItem`. */
export default function ItemSplitView({ isEmpty, children }) {
  const { t } = useTranslation()
  const placeholder = (
    <EmptyState
      icon={PanelRight}
      tone="textMuted"
      title={t('overview.chooseTitle')}
      message={t('overview.choose')}
    />
  )
  return (
    <SplitView screenByRouteName={SCREEN_BY_ROUTE_NAME} placeholder={placeholder} isEmpty={isEmpty}>
      {children}
    </SplitView>
  )
}
