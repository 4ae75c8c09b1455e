import { useNavigation } from '@react-navigation/native'
import ImageIcon from 'lucide-react-native/icons/image'
import Pencil from 'lucide-react-native/icons/pencil'
import Reply from 'lucide-react-native/icons/reply'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { ROUTES } from '../../navigation/routeNames'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import Touchable from '../common/Touchable'
import BadgeRow from '../lists/BadgeRow'
import Thumbnail from '../photos/Thumbnail'
import SyncBadge from '../sync/SyncBadge'
import Pin, { PIN_SIZE } from './Pin'

const PHOTO_SIZE = 72

function CommentPhotos({ photos }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <BadgeRow style={styles.detail}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('photos.position', { number: index + 1, count: photos.length })}
          onPress={() => navigation.navigate(ROUTES.photoViewer, { photos, index })}
        >
          <Thumbnail photo={photo} icon={ImageIcon} size={PHOTO_SIZE} />
        </Touchable>
      ))}
    </BadgeRow>
  )
}

/** A client's comment with its photos and the studio's answer. Without `onAnswer` it is read-only. */
export default function CommentRow({ ref, comment, showsPage, isSelected, onPress, onAnswer }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate, getDate } = useFormat()
  const { number, text, author, answer, photos, pageIndex } = comment
  const page = showsPage && t('drawings.page', { number: pageIndex + 1 })

  return (
    <View ref={ref} collapsable={false} style={isSelected && { backgroundColor: getTint(colors.accent) }}>
      <View style={styles.row}>
        <Touchable aria-selected={isSelected} onPress={onPress} style={styles.comment}>
          <Pin number={number} isSelected={isSelected} />
          <View style={styles.texts}>
            <AppText variant="strong">{text}</AppText>
            <AppText variant="secondary" color="textMuted">
              {joinWithDots(author, formatDate(getDate(comment.createdAt)), page)}
            </AppText>
          </View>
        </Touchable>
        {onAnswer && (
          <IconButton
            icon={answer ? Pencil : Reply}
            label={t(answer ? 'drawings.editAnswer' : 'drawings.answerComment', { number })}
            variant="raised"
            onPress={onAnswer}
            style={styles.answerButton}
          />
        )}
      </View>
      {photos.length > 0 && <CommentPhotos photos={photos} />}
      {Boolean(answer || comment.sync) && (
        <View style={[styles.detail, styles.answer, { borderLeftColor: colors.accent }]}>
          <BadgeRow>
            <AppText variant="caption" color="accentText">
              {t('drawings.studioAnswer')}
            </AppText>
            <SyncBadge record={comment} />
          </BadgeRow>
          <AppText selectable>{answer}</AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  comment: { flex: 1, flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  texts: { flex: 1 },
  answerButton: { marginTop: 10, marginRight: 10 },
  detail: {
    marginLeft: PIN_SIZE + 2 * spacing.medium,
    marginRight: spacing.medium,
    marginBottom: spacing.medium,
  },
  answer: { paddingLeft: 10, borderLeftWidth: 2 },
})
