import { useTranslation } from 'react-i18next'
import { useMe } from '../../queries/session'
import AppText from '../common/AppText'
import Card from '../common/Card'
import UsageMeter from '../plans/UsageMeter'

export default function SeatCard({ teammateCount }) {
  const { t } = useTranslation()
  const { teammateLimit } = useMe().plan
  return (
    <Card>
      <UsageMeter label={t('team.seats')} usedCount={teammateCount} limit={teammateLimit} />
      <AppText variant="secondary" color="textMuted">
        {t(teammateCount > teammateLimit ? 'team.overLimit' : 'team.seatRule')}
      </AppText>
    </Card>
  )
}
