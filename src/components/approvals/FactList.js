import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import RowGroup from '../common/RowGroup'

/** Labelled values that can be copied. `facts` holds `{ label, value, isHash }`; empty values are skipped. */
export default function FactList({ facts }) {
  return (
    <RowGroup>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, isHash }) => (
          <View key={label} style={styles.fact}>
            <AppText variant="secondary" color="textMuted">
              {label}
            </AppText>
            <AppText selectable variant={isHash ? 'secondary' : 'body'} style={isHash && styles.hash}>
              {value}
            </AppText>
          </View>
        ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: 14, paddingVertical: spacing.medium, gap: 2 },
  hash: { fontVariant: ['tabular-nums'] },
})
