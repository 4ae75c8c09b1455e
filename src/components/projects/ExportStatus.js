import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileArchive from 'lucide-react-native/icons/file-archive'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { formatByteCount } from '../../utils/drawingFiles'
import { joinWithDots } from '../../utils/text'
import Card from '../common/Card'
import IconTile from '../common/IconTile'
import Notice from '../common/Notice'
import ProgressBar from '../common/ProgressBar'
import Row from '../common/Row'

/** The state of `projectExport`. `downloadFraction` is null unless it is being downloaded. */
export default function ExportStatus({ projectExport, downloadFraction }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate, formatTimestamp, getDate } = useFormat()
  const { status, fileName, byteCount, createdAt, expiresAt } = projectExport

  if (status === 'failed')
    return <Notice tone="danger" icon={CircleAlert} message={t('projectExport.failed')} />
  if (status === 'processing') {
    return (
      <Card isFlush aria-live="polite">
        <Row
          leading={<IconTile icon={FileArchive} tone="accentText" />}
          title={t('projectExport.preparing')}
          subtitle={t('projectExport.preparingHint')}
          trailing={<ActivityIndicator color={colors.accent} />}
        />
      </Card>
    )
  }

  const details = joinWithDots(formatByteCount(byteCount), formatTimestamp(createdAt))
  const expiry = t('projectExport.expires', { date: formatDate(getDate(expiresAt)) })
  return (
    <Card isFlush aria-live="polite">
      <Row
        leading={<IconTile icon={FileArchive} tone="success" />}
        title={fileName}
        subtitle={`${details}\n${expiry}`}
      />
      {downloadFraction !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={downloadFraction} label={t('projectExport.download')} />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 14, paddingBottom: 14 },
})
