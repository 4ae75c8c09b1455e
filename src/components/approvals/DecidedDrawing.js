import { useNavigation } from '@react-navigation/native'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { ROUTES } from '../../navigation/routeNames'
import { useRevision } from '../../queries/revisions'
import Card from '../common/Card'
import Row from '../common/Row'
import ServerImage from '../photos/ServerImage'

/** The first page of the revision that `decision` is on. A revision's file never changes. */
export default function DecidedDrawing({ decision: { projectId, itemId, snapshot } }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const previewUrl = useRevision(projectId, itemId).data?.pages[0]?.previewUrl

  return (
    <Card isFlush onPress={() => navigation.navigate(ROUTES.drawingViewer, { projectId, id: itemId })}>
      <ServerImage url={previewUrl} contentFit="contain" style={styles.preview} />
      <Row
        title={t('approvals.openRevision', { label: snapshot.label })}
        trailing={<Maximize2 size={18} color={colors.textMuted} />}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  preview: { aspectRatio: Math.SQRT2 },
})
