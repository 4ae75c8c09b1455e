import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { COMMON_TIME_ZONES, TIME_ZONE_BY_ALIAS } from '../../constants/timeZones'
import { useFormat } from '../../hooks/useFormat'
import { useAdapters } from '../../services/contexts'
import { formatClockTime } from '../../utils/dates'
import { joinWithDots } from '../../utils/text'
import ChoiceRow from './ChoiceRow'

const getCurrentName = (timeZone) => TIME_ZONE_BY_ALIAS[timeZone] ?? timeZone
const getCityName = (timeZone) => timeZone.split('/').pop().replaceAll('_', ' ')

/** Offers the studio's zone, then this phone's, then the common ones, each with its current time. */
export default function TimeZoneRow({ value, ...props }) {
  const { t } = useTranslation()
  const { locale } = useFormat()
  const studioZone = getCurrentName(value)
  const phoneZone = getCurrentName(useAdapters().device.getLocale().timeZone)
  const timeZones = [...new Set([studioZone, phoneZone, ...COMMON_TIME_ZONES])]
  const describeZone = (timeZone) =>
    joinWithDots(
      formatClockTime(new Date(), locale, timeZone),
      timeZone === phoneZone && t('settings.thisPhone'),
    )

  return (
    <ChoiceRow
      icon={Clock}
      title={t('settings.timeZone')}
      message={t('settings.timeZoneUse')}
      options={timeZones.map((timeZone) => ({ value: timeZone, label: getCityName(timeZone) }))}
      getDetail={describeZone}
      value={studioZone}
      {...props}
    />
  )
}
