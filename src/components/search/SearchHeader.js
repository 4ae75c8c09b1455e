import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_NAME_LENGTH } from '../../constants/config'
import { TOUCH_TARGET, radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import IconButton from '../common/IconButton'

export default function SearchHeader({ text, onChangeText, isSearching }) {
  const { t } = useTranslation()
  const { colors, isDark } = useTheme()
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()

  return (
    <View style={[styles.header, { paddingTop: top + spacing.small }]}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={[styles.box, { backgroundColor: colors.card }]}>
        {isSearching ? (
          <ActivityIndicator color={colors.textMuted} />
        ) : (
          <Search size={20} color={colors.textMuted} />
        )}
        <TextInput
          role="searchbox"
          aria-label={t('search.title')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.textMuted}
          value={text}
          onChangeText={onChangeText}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_NAME_LENGTH}
          maxFontSizeMultiplier={1.5}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, { color: colors.text }]}
        />
        {text !== '' && <IconButton icon={X} label={t('common.clear')} onPress={() => onChangeText('')} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.gutter,
    paddingBottom: spacing.tiny,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 14,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
