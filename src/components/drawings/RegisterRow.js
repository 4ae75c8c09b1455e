import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'
import Badge from '../common/Badge'
import Row from '../common/Row'

/** One issue of a revision to one recipient. */
export default function RegisterRow({ entry }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const label = entry.revisionLabel

  return (
    <Row
      title={entry.recipient}
      subtitle={joinWithDots(entry.company, formatDate(entry.issuedOn))}
      badge={
        entry.isOutdated ? (
          <Badge tone="warning" icon={TriangleAlert} label={t('register.stillHolds', { label })} />
        ) : (
          <Badge
            tone={entry.newerLabel ? 'textMuted' : 'success'}
            label={t('drawings.revision', { label })}
          />
        )
      }
    />
  )
}
