import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import EmptyState from '../../components/common/EmptyState'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import SearchHeader from '../../components/search/SearchHeader'
import SearchResults from '../../components/search/SearchResults'
import ConnectionNotice from '../../components/common/ConnectionNotice'
import { useDebouncedValue } from '../../hooks/useDebouncedValue'
import { useOfflineSearch, useSearch } from '../../queries/search'
import { useIsOnline } from '../../queries/session'
import ItemSplitView from '../overview/ItemSplitView'

const TYPING_DELAY_MS = 200

export default function SearchScreen() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [text, setText] = useState('')
  const searchText = useDebouncedValue(text.trim(), TYPING_DELAY_MS)
  const query = useSearch(searchText)
  const offlineResults = useOfflineSearch(searchText)
  const matches = isOnline ? query.data : { results: offlineResults }
  const hasResults = searchText !== '' && matches?.results.length > 0

  function renderContent() {
    if (!searchText)
      return <EmptyState icon={Search} title={t('search.promptTitle')} message={t('search.prompt')} />
    return matches ? <SearchResults {...matches} searchText={searchText} /> : <QueryFallback query={query} />
  }

  return (
    <Screen>
      <SearchHeader text={text} onChangeText={setText} isSearching={query.isFetching} />
      <ItemSplitView isEmpty={!hasResults}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
          <ScrollContent keyboardDismissMode="on-drag" onRefresh={() => searchText && query.refetch()}>
            <ConnectionNotice message={t('search.offline')} />
            {renderContent()}
          </ScrollContent>
        </KeyboardAvoidingView>
      </ItemSplitView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
