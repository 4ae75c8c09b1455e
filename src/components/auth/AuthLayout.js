import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useTheme } from '../../hooks/useTheme'
import Brand from './Brand'

export const AUTH_COLUMN_STYLE = { width: '100%', maxWidth: 440, alignSelf: 'center' }

/** On a tablet, shows the brand in a pane beside the screen `children`. */
export default function AuthLayout({ children }) {
  const { colors } = useTheme()
  const isTablet = useIsTablet()
  return (
    <View style={styles.row}>
      {isTablet && (
        <View style={[styles.brandPane, { backgroundColor: colors.card }]}>
          <Brand markWidth={280} />
        </View>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  brandPane: { width: '45%', padding: spacing.large },
})
