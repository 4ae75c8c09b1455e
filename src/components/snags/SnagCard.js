import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { joinWithDots } from '../../utils/text'
import ItemCard from '../lists/ItemCard'
import SyncBadge from '../sync/SyncBadge'
import SnagBadge from './SnagBadge'
import { selectAfterPhotos } from './snagPhotos'

export default function SnagCard({ snag }) {
  const { t } = useTranslation()
  const afterPhoto = snag.status === 'closed' ? selectAfterPhotos(snag).at(-1) : undefined
  return (
    <ItemCard
      record={snag}
      routeName={ROUTES.snag}
      title={snag.title}
      subtitle={joinWithDots(snag.number && `#${snag.number}`, snag.assignee || t('snags.unassigned'))}
      photo={afterPhoto ?? snag.photos[0]}
      icon={Wrench}
      badges={
        <>
          <SnagBadge snag={snag} />
          <SyncBadge record={snag} />
        </>
      }
    />
  )
}
