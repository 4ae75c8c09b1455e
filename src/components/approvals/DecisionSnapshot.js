import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import Section from '../common/Section'
import PhotoGallery from '../photos/PhotoGallery'
import FactList from './FactList'

// PostgreSQL does not keep the key order of a JSON object.
const FIELD_NAMES = [
  ...['number', 'code', 'title', 'label', 'description', 'note', 'location', 'area'],
  ...['startDate', 'endDate', 'cost', 'days', 'fileName', 'pageCount'],
]

/** What the client was shown when they made `decision`, whatever has become of the item since. */
export default function DecisionSnapshot({ decision: { snapshot, photos } }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormat()

  function formatValue(name) {
    const value = snapshot[name]
    if (value === undefined || value === null) return null
    switch (name) {
      case 'startDate':
      case 'endDate':
        return formatDate(value, { year: 'numeric' })
      case 'cost':
        return `${formatMoney(value, { currency: snapshot.currency, showsDecimals: true })} (${snapshot.currency})`
      case 'days':
        return t('common.dayCount', { count: value })
      default:
        return String(value)
    }
  }

  return (
    <Section title={t('approvals.snapshotTitle')}>
      <FactList
        facts={FIELD_NAMES.map((name) => ({
          label: t(`approvals.fields.${name}`),
          value: formatValue(name),
        }))}
      />
      <PhotoGallery photos={photos.map((photo) => ({ ...photo, status: 'ready' }))} />
    </Section>
  )
}
