import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { addDays } from '../../utils/dates'
import ChoiceField from '../forms/ChoiceField'
import DateField from '../forms/DateField'
import Report from './Report'

const DAY_COUNTS = [7, 30, 90]
const DEFAULT_DAY_COUNT = 30

const getRecentPeriod = (dayCount, today) => ({ startDate: addDays(today, 1 - dayCount), endDate: today })

function getPeriod({ range, startDate, endDate }, today) {
  if (range === 'custom') return { startDate, endDate }
  return range === 'all' ? { startDate: null, endDate: today } : getRecentPeriod(range, today)
}

/** The project report, with the choice of its period. */
export default function ProjectReport({ project }) {
  const { t } = useTranslation()
  const today = useFormat().getToday()
  const { control } = useForm({
    defaultValues: { range: DEFAULT_DAY_COUNT, ...getRecentPeriod(DEFAULT_DAY_COUNT, today) },
  })
  const values = useWatch({ control })
  const period = getPeriod(values, today)
  const isReversed = period.startDate !== null && period.startDate > period.endDate
  const rangeOptions = [
    ...DAY_COUNTS.map((count) => ({ value: count, label: t('reports.screen.lastDays', { days: count }) })),
    { value: 'all', label: t('reports.screen.wholeProject') },
    { value: 'custom', label: t('reports.screen.chooseDates') },
  ]

  return (
    <Report
      type="project"
      project={project}
      input={{ period }}
      optionsKey={`${period.startDate}/${period.endDate}`}
      disabled={isReversed}
    >
      <ChoiceField control={control} name="range" label={t('reports.screen.period')} options={rangeOptions} />
      {values.range === 'custom' && (
        <>
          <DateField
            control={control}
            name="startDate"
            label={t('reports.screen.from')}
            maxDate={values.endDate}
            isRequired
          />
          <DateField
            control={control}
            name="endDate"
            label={t('reports.screen.to')}
            hint={isReversed && t('reports.screen.reversedPeriod')}
            minDate={values.startDate}
            maxDate={today}
            isRequired
          />
        </>
      )}
    </Report>
  )
}
