import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import IconButton from '../common/IconButton'
import PageStepper from '../zoom/PageStepper'
import { isRendered } from './describeRevision'
import DrawingPage from './DrawingPage'
import RevisionFileState from './RevisionFileState'

/** The pages of `revision`, or the state of its file. `selection` comes from `usePinSelection`. */
export default function DrawingViewer({ revision, selection, onExpand, ...pageProps }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.viewer, { backgroundColor: colors.cardRaised }]}>
      {isRendered(revision) ? (
        <DrawingPage key={selection.pageIndex} revision={revision} selection={selection} {...pageProps} />
      ) : (
        <RevisionFileState revision={revision} />
      )}
      <PageStepper
        index={selection.pageIndex}
        count={revision.pages.length}
        previousLabel={t('drawings.previousPage')}
        nextLabel={t('drawings.nextPage')}
        onChange={selection.showPage}
      />
      {onExpand && isRendered(revision) && (
        <IconButton
          icon={Maximize2}
          label={t('drawings.fullScreen')}
          variant="overlay"
          onPress={onExpand}
          style={styles.expand}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  expand: { position: 'absolute', top: spacing.small, right: spacing.small },
})
