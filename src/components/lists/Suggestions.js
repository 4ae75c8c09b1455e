import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import Chips from '../common/Chips'

/** The field `children`, above chips of `{ value, label }` that fill its value `name` in one tap. */
export default function Suggestions({ form, name, options, children }) {
  // Scrolling chips extend to a phone's edge, and would overhang a tablet's centred column.
  const isWrapped = useIsTablet()
  const chooseValue = (value) => form.setValue(name, value, { shouldValidate: true })
  return (
    <View style={styles.field}>
      {children}
      {options.length > 0 && (
        <Chips isWrapped={isWrapped} options={options} value={form.values[name]} onChange={chooseValue} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
})
