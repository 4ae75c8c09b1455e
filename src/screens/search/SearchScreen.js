import CloudOff from 'lucide-react-native/icons/cloud-off'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import Notice from '../../components/common/Notice'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import SearchHeader from '../../components/search/SearchHeader'
import SearchResults from '../../components/search/SearchResults'
import { useDebouncedValue } from '../../hooks/useDebouncedValue'
import { useProjects } from '../../queries/projects'
import { useSearch } from '../../queries/search'
import { useIsOnline } from '../../queries/session'
import { matchesSearch } from '../../utils/searchText'

const TYPING_DELAY_MS = 200
const OFFLINE_RESULT_COUNT = 20

/** Without signal, the cached project list can still be searched by name and client. */
function OfflineResults({ text }) {
  const { t } = useTranslation()
  const projects = useProjects().data ?? []
  const results = projects
    .filter(({ name, clientName }) => matchesSearch(`${name} ${clientName}`, text))
    .slice(0, OFFLINE_RESULT_COUNT)
    .map(({ id, name, clientName, coverThumbnailUrl }) => ({
      type: 'project',
      id,
      projectId: id,
      title: name,
      excerpt: clientName,
      thumbnailUrl: coverThumbnailUrl,
    }))

  return (
    <>
      <Notice tone="textMuted" icon={CloudOff} message={t('search.offline')} />
      <SearchResults results={results} searchText={text} />
    </>
  )
}

export default function SearchScreen() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [text, setText] = useState('')
  const searchedText = useDebouncedValue(text.trim(), TYPING_DELAY_MS)
  const query = useSearch(searchedText)

  function renderContent() {
    if (!searchedText)
      return <EmptyState icon={Search} title={t('search.promptTitle')} message={t('search.prompt')} />
    if (!isOnline) return <OfflineResults text={searchedText} />
    return query.data ? (
      <SearchResults {...query.data} searchText={searchedText} />
    ) : (
      <QueryFallback query={query} />
    )
  }

  return (
    <Screen>
      <SearchHeader text={text} onChangeText={setText} isSearching={query.isFetching} />
      <ScrollContent
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        onRefresh={query.refetch}
      >
        {renderContent()}
      </ScrollContent>
    </Screen>
  )
}
