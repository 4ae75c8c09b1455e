import Hammer from 'lucide-react-native/icons/hammer'
import { ROUTES } from '../../navigation/routeNames'
import { extraWorkResource } from '../../queries/extraWork'
import { APPEARANCE_BY_STATUS } from '../approvals/approvalStatus'
import ApprovableBadges from '../lists/ApprovableBadges'
import ItemCard from '../lists/ItemCard'
import { selectStudioPhotos } from '../lists/itemPhotos'
import Quote from '../lists/Quote'
import { useImpactText } from './useImpactText'

export default function ExtraWorkCard({ item }) {
  const { describeImpact } = useImpactText()
  const { tone } = APPEARANCE_BY_STATUS[item.approvalStatus]
  return (
    <ItemCard
      record={item}
      routeName={ROUTES.extraWork}
      title={extraWorkResource.getTitle(item)}
      subtitle={describeImpact(item)}
      photo={selectStudioPhotos(item)[0]}
      icon={Hammer}
      tone={tone}
      badges={<ApprovableBadges item={item} />}
    >
      <Quote text={item.clientComment} tone={tone} />
    </ItemCard>
  )
}
