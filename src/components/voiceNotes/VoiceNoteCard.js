import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useErrorText } from '../../hooks/useErrorText'
import { useFeedback } from '../../hooks/useFeedback'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Card from '../common/Card'
import IconButton from '../common/IconButton'
import ProgressBar from '../common/ProgressBar'
import { formatDuration } from './formatDuration'
import StopIcon from './StopIcon'
import { usePlayback } from './usePlayback'

/** The player of `voiceNote`, over its transcript, or else the error `failureCode`, or else `statusText`. */
export default function VoiceNoteCard({ voiceNote, failureCode, statusText, onRetry, onDelete }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()
  const { confirm, showError } = useFeedback()
  const { isPlaying, positionSeconds, togglePlayback } = usePlayback(voiceNote)
  const { transcript, durationSeconds } = voiceNote

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('voiceNotes.removeQuestion'),
      message: t('voiceNotes.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await onDelete().catch(showError)
  }

  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? StopIcon : Play}
          label={t(isPlaying ? 'voiceNotes.stopPlayback' : 'voiceNotes.play')}
          variant="raised"
          onPress={togglePlayback}
        />
        <View style={styles.track}>
          <AppText variant="strong" maxFontSizeMultiplier={1.5}>
            {joinWithDots(
              t('voiceNotes.title'),
              formatDuration(isPlaying ? positionSeconds : durationSeconds),
            )}
          </AppText>
          <ProgressBar
            fraction={Math.min(1, positionSeconds / durationSeconds)}
            label={t('voiceNotes.title')}
          />
        </View>
        {onDelete && <IconButton icon={Trash} label={t('voiceNotes.remove')} onPress={confirmDeletion} />}
      </View>
      {transcript ? (
        <AppText selectable>{transcript}</AppText>
      ) : (
        <View style={styles.row}>
          <AppText
            variant="secondary"
            color={failureCode ? 'danger' : 'textMuted'}
            aria-live="polite"
            style={styles.status}
          >
            {failureCode ? getErrorText({ code: failureCode }) : statusText}
          </AppText>
          {Boolean(failureCode) && onRetry && (
            <Button
              label={t('common.retry')}
              variant="raised"
              isCompact
              onPress={() => onRetry().catch(showError)}
            />
          )}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  track: { flex: 1, gap: 6 },
  status: { flex: 1 },
})
