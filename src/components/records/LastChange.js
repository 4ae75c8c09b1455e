import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import AppText from '../common/AppText'

/** Who last changed `record` on the server, and when. */
export default function LastChange({ record: { updatedAt, updatedByName } }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  if (!updatedAt) return null

  return (
    <AppText variant="secondary" color="textMuted" isCentered>
      {t(updatedByName ? 'common.updatedBy' : 'common.updated', {
        name: updatedByName,
        time: formatTimestamp(updatedAt),
      })}
    </AppText>
  )
}
