import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'
import EmptyState from '../common/EmptyState'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ItemRow from '../overview/ItemRow'

export default function SearchResults({ results, hasMore }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="textMuted"
        title={t('search.noResultsTitle')}
        message={t('search.noResults')}
      />
    )
  }

  function describeResult({ type, projectName, date, excerpt }) {
    const source = type === 'project' ? null : joinWithDots(projectName, formatDate(date))
    return [source, excerpt].filter(Boolean).join('\n')
  }

  const types = [...new Set(results.map(({ type }) => type))]
  return (
    <>
      {types.map((type) => (
        <Section key={type} title={t(`search.types.${type}`)}>
          <RowGroup>
            {results
              .filter((result) => result.type === type)
              .map((result) => (
                <ItemRow
                  key={result.id}
                  item={result}
                  title={result.title}
                  subtitle={describeResult(result)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
      {hasMore && <Notice tone="textMuted" message={t('search.hasMore')} />}
    </>
  )
}
