import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { COMMON_TIME_ZONES } from '../../constants/timeZones'
import { useFormat } from '../../hooks/useFormat'
import { useAdapters } from '../../services/contexts'
import { formatClockTime } from '../../utils/dates'
import { joinWithDots } from '../../utils/text'
import ChoiceRow from './ChoiceRow'

const getCityName = (timeZone) => timeZone.split('/').pop().replaceAll('_', ' ')

/** Offers the studio's zone, then this phone's, then the common ones, each with its current time. */
export default function TimeZoneRow({ value, ...props }) {
  const { t } = useTranslation()
  const { locale } = useFormat()
  const phoneZone = useAdapters().device.getLocale().timeZone
  const options = [...new Set([value, phoneZone, ...COMMON_TIME_ZONES])].map((timeZone) => ({
    value: timeZone,
    label: getCityName(timeZone),
    detail: joinWithDots(
      formatClockTime(new Date(), locale, timeZone),
      timeZone === phoneZone && t('settings.thisPhone'),
    ),
  }))

  return (
    <ChoiceRow
      icon={Clock}
      title={t('settings.timeZone')}
      message={t('settings.timeZoneUse')}
      options={options}
      value={value}
      {...props}
    />
  )
}
