import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import CommentList from '../../components/drawings/CommentList'
import { getRevisionName } from '../../components/drawings/describeRevision'
import DrawingViewer from '../../components/drawings/DrawingViewer'
import RevisionBadge from '../../components/drawings/RevisionBadge'
import RevisionLoader from '../../components/drawings/RevisionLoader'
import { usePinSelection } from '../../components/drawings/usePinSelection'
import { READABLE_WIDTH, spacing } from '../../constants/spacing'
import { drawingResource } from '../../queries/drawings'
import { useRevisionComments } from '../../queries/pinComments'
import { joinWithDots } from '../../utils/text'

function FullScreenDrawing({ drawing, revision, project, initialPageIndex }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const comments = useRevisionComments(revision).data ?? []
  const selection = usePinSelection(initialPageIndex in revision.pages ? initialPageIndex : 0)
  const selectedComment = comments.find(({ id }) => id === selection.commentId)

  function togglePin(comment) {
    if (comment === selectedComment) selection.showPage(comment.pageIndex)
    else selection.selectPin(comment)
  }

  return (
    <Screen style={{ paddingBottom: bottom }}>
      <ScreenHeader
        isModal
        title={drawingResource.getTitle(drawing)}
        subtitle={joinWithDots(getRevisionName(t, revision), revision.isOnSite && t('drawings.onSite'))}
      >
        <RevisionBadge revision={revision} />
      </ScreenHeader>
      <DrawingViewer revision={revision} comments={comments} selection={selection} onPinPress={togglePin} />
      {selectedComment && (
        <ScrollView style={styles.comment} contentContainerStyle={styles.commentContent}>
          <CommentList
            comments={[selectedComment]}
            revision={revision}
            project={project}
            selection={selection}
          />
        </ScrollView>
      )}
    </Screen>
  )
}

/** The revision `id` on the whole screen, at the route's `pageIndex`. A tap on a pin shows its comment. */
export default function DrawingViewerScreen({ route }) {
  return (
    <RevisionLoader route={route}>
      {(records) => <FullScreenDrawing {...records} initialPageIndex={Number(route.params.pageIndex)} />}
    </RevisionLoader>
  )
}

const styles = StyleSheet.create({
  comment: { flexGrow: 0, maxHeight: '35%' },
  commentContent: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', padding: spacing.small },
})
