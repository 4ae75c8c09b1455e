import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { formatByteCount } from '../../utils/drawingFiles'
import { joinWithDots } from '../../utils/text'
import Card from '../common/Card'
import IconButton from '../common/IconButton'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import { useShareOriginal } from './useShareOriginal'

/** The original file of `revision`: who uploaded it and when, and the button that shares it. */
export default function RevisionFile({ drawing, revision }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate, getDate } = useFormat()
  const { shareOriginal, isSharing } = useShareOriginal(drawing, revision)
  const { fileName, byteCount, createdByName, createdAt } = revision

  return (
    <Card isFlush>
      <Row
        leading={<IconTile icon={FileText} />}
        title={fileName}
        subtitle={joinWithDots(
          byteCount && formatByteCount(byteCount),
          createdByName,
          formatDate(getDate(createdAt)),
        )}
        trailing={
          isSharing ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
          ) : (
            <IconButton
              icon={Share}
              label={t('drawings.shareOriginal')}
              variant="raised"
              onPress={shareOriginal}
            />
          )
        }
      />
    </Card>
  )
}
