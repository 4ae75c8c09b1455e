import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useTheme } from '../../hooks/useTheme'
import { useTodoWrites } from '../../queries/todos'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import Touchable from '../common/Touchable'
import SyncBadge from '../sync/SyncBadge'

export default function TodoRow({ todo, isReadOnly, onEdit }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { showError } = useFeedback()
  const { updateRecord } = useTodoWrites()
  const Icon = todo.done ? CircleCheck : Circle
  // A disabled Touchable would dim the text below the required contrast.
  const Container = isReadOnly ? View : Touchable
  const toggleDone = () => updateRecord(todo, { done: !todo.done }).catch(showError)

  return (
    <View style={styles.row}>
      <Container
        role="checkbox"
        aria-checked={todo.done}
        aria-disabled={isReadOnly}
        accessible
        onPress={isReadOnly ? undefined : toggleDone}
        style={styles.checkbox}
      >
        <Icon size={22} color={todo.done ? colors.success : colors.textMuted} />
        <View style={styles.texts}>
          <AppText color={todo.done ? 'textMuted' : 'text'} style={todo.done && styles.done}>
            {todo.text}
          </AppText>
          <SyncBadge record={todo} />
        </View>
      </Container>
      {!isReadOnly && (
        <IconButton icon={Pencil} label={`${t('common.edit')}: ${todo.text}`} onPress={onEdit} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: 14 },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.tiny },
  done: { textDecorationLine: 'line-through' },
})
