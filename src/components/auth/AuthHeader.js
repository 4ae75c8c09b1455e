import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import IconButton from '../common/IconButton'

/** A header without a title: a back button, or else `children` at the trailing edge. */
export default function AuthHeader({ children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  return (
    <View style={[styles.header, children && styles.trailing, { paddingTop: top + spacing.small }]}>
      {children ?? (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  trailing: { justifyContent: 'flex-end' },
})
