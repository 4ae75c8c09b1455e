import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import { formatDuration } from './formatDuration'
import StopIcon from './StopIcon'

const SAMPLE_INTERVAL_MS = 100
const BAR_COUNT = 48
const MIN_BAR_HEIGHT = 3
const MAX_BAR_HEIGHT = 28

/** The recent input levels, the elapsed time and the Stop button of a recording `session`. */
export default function RecordingMeter({ session }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [levels, setLevels] = useState(() => Array(BAR_COUNT).fill(0))
  const [elapsedSeconds, setElapsedSeconds] = useState(0)

  useEffect(() => {
    const timer = setInterval(() => {
      const level = session.getLevel()
      setLevels((previousLevels) => [...previousLevels.slice(1), level])
      setElapsedSeconds(session.getElapsedSeconds())
    }, SAMPLE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [session])

  return (
    <View style={[styles.meter, { backgroundColor: getTint(colors.danger) }]}>
      <AppText variant="strong" color="danger" maxFontSizeMultiplier={1.4}>
        {t('voiceNotes.recording')}
      </AppText>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor: colors.danger, height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <AppText variant="strong" role="timer" maxFontSizeMultiplier={1.4} style={styles.timer}>
        {formatDuration(elapsedSeconds)}
      </AppText>
      <IconButton icon={StopIcon} label={t('voiceNotes.stop')} onPress={session.stop} />
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.tiny,
    paddingLeft: 14,
    borderRadius: radius.button,
  },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { flexGrow: 1, minWidth: 3, borderRadius: radius.pill },
  timer: { fontVariant: ['tabular-nums'] },
})
