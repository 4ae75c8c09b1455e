import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'
import EmptyState from '../common/EmptyState'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ItemRow from '../overview/ItemRow'
import MarkedText from './MarkedText'

function ResultRow({ result, searchText }) {
  const { formatDate } = useFormat()
  const { type, title, projectName, date, excerpt } = result
  const source = type === 'project' ? '' : joinWithDots(projectName, formatDate(date, { month: 'short' }))
  const subtitle = (source || excerpt) && (
    <>
      {source}
      {source && excerpt && '\n'}
      <MarkedText text={excerpt} searchText={searchText} />
    </>
  )
  return (
    <ItemRow item={result} title={<MarkedText text={title} searchText={searchText} />} subtitle={subtitle} />
  )
}

export default function SearchResults({ results, hasMore, searchText }) {
  const { t } = useTranslation()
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

  const types = [...new Set(results.map(({ type }) => type))]
  return (
    <>
      {types.map((type) => (
        <Section key={type} title={t(`search.types.${type}`)}>
          <RowGroup>
            {results
              .filter((result) => result.type === type)
              .map((result) => (
                <ResultRow key={result.id} result={result} searchText={searchText} />
              ))}
          </RowGroup>
        </Section>
      ))}
      {hasMore && <Notice tone="textMuted" message={t('search.hasMore')} />}
    </>
  )
}
