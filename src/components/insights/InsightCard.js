import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import Card from '../common/Card'
import EmptyHint from '../common/EmptyHint'

/** One topic: its headline `figure` and `caption` over the chart, or `emptyMessage` if `isEmpty`. */
export default function InsightCard({ title, figure, caption, isEmpty, emptyIcon, emptyMessage, children }) {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {isEmpty ? (
        <EmptyHint icon={emptyIcon} message={emptyMessage} />
      ) : (
        <>
          <View accessible style={styles.headline}>
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              {figure}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {caption}
            </AppText>
          </View>
          {children}
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.gutter },
  headline: { marginTop: -spacing.small },
})
