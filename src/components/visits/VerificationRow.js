import BadgeCheck from 'lucide-react-native/icons/badge-check'
import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import IconTile from '../common/IconTile'
import Row from '../common/Row'

/** The result of the server's location check of `visit`: the badge, or why there is none. */
export default function VerificationRow({ visit }) {
  const { t } = useTranslation()
  const { locale } = useFormat()
  const { verified, unverifiedReason, distanceM } = visit

  function formatDistance() {
    if (distanceM < 1000) return t('visits.metres', { distance: distanceM })
    const distance = (distanceM / 1000).toLocaleString(locale, { maximumFractionDigits: 1 })
    return t('visits.kilometres', { distance })
  }

  if (verified) {
    return (
      <Row
        leading={<IconTile icon={BadgeCheck} tone="success" />}
        title={t('visits.verified')}
        subtitle={t('visits.distanceFromPin', { distance: formatDistance() })}
      />
    )
  }
  if (!unverifiedReason) {
    return (
      <Row
        leading={<IconTile icon={MapPin} />}
        title={t('visits.notCheckedTitle')}
        subtitle={t('visits.notChecked')}
      />
    )
  }
  return (
    <Row
      leading={<IconTile icon={MapPinOff} />}
      title={t('visits.unverified')}
      subtitle={t(`visits.unverifiedReasons.${unverifiedReason}`, { distance: formatDistance() })}
    />
  )
}
