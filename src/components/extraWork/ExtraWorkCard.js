import Hammer from 'lucide-react-native/icons/hammer'
import { ROUTES } from '../../navigation/routeNames'
import { extraWorkResource } from '../../queries/extraWork'
import ApprovableBadges from '../lists/ApprovableBadges'
import ItemCard from '../lists/ItemCard'
import { selectStudioPhotos } from '../lists/itemPhotos'
import Quote from '../lists/Quote'
import { useImpactText } from './useImpactText'

export default function ExtraWorkCard({ item }) {
  const { describeImpact } = useImpactText()
  return (
    <ItemCard
      record={item}
      routeName={ROUTES.extraWork}
      title={extraWorkResource.getTitle(item)}
      subtitle={describeImpact(item)}
      photo={selectStudioPhotos(item)[0]}
      icon={Hammer}
      tone="info"
      badges={<ApprovableBadges item={item} />}
    >
      <Quote text={item.clientComment} tone={item.approvalStatus === 'approved' ? 'success' : 'danger'} />
    </ItemCard>
  )
}
