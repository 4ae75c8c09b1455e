import { FlashList } from '@shopify/flash-list'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useTheme } from '../../hooks/useTheme'
import QueryFallback from './QueryFallback'

const HALF_GAP = spacing.medium / 2

/**
 * A virtualised list of `query`'s records, with its loading, error and `empty` states, pull to refresh
 * and paging. Pass `records` to show a filtered part. Other props go to FlashList.
 */
export default function RecordList({
  query,
  records = query.data,
  renderRecord,
  header,
  footer,
  empty,
  hasPhotos,
  ...props
}) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const isLoadingMore = query.hasNextPage && query.isFetching

  return (
    <FlashList
      data={records ?? []}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderRecord(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? empty : <QueryFallback query={query} hasPhotos={hasPhotos} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.block}>
          {isLoadingMore && <ActivityIndicator color={colors.textMuted} />}
          {footer}
        </View>
      }
      onEndReached={query.loadMore}
      refreshControl={usePullToRefresh(query.refetch)}
      // FlashList would otherwise keep a record that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: records?.length ? 0 : 1,
        paddingHorizontal: spacing.gutter - HALF_GAP,
        paddingBottom: bottom + spacing.medium,
      }}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: HALF_GAP },
  block: { gap: spacing.small, paddingHorizontal: HALF_GAP, paddingTop: HALF_GAP },
})
