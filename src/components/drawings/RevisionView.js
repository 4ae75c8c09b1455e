import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'
import { useRevisionComments } from '../../queries/pinComments'
import { useMemberServices } from '../../services/contexts'
import ScrollContent from '../common/ScrollContent'
import DrawingViewer from './DrawingViewer'
import RevisionDetails from './RevisionDetails'
import RevisionFooter from './RevisionFooter'
import { usePinSelection } from './usePinSelection'

const MIN_VIEWER_HEIGHT_FRACTION = 0.33
// The header, the revision chips, the footer and the first card of the details.
const RESERVED_HEIGHT = 460

/** Returns the height that fits the first page to the window's width, as far as the details keep their space. */
function getViewerHeight({ pages: [page] }, { width, height }) {
  const fittedHeight = page ? Math.min((width * page.height) / page.width, height - RESERVED_HEIGHT) : 0
  return Math.round(Math.max(fittedHeight, height * MIN_VIEWER_HEIGHT_FRACTION))
}

/** A revision's pages, which stay in view above or beside its scrolling comments and details. */
export default function RevisionView({ drawing, revision, project, onUpload }) {
  const navigation = useNavigation()
  const { queryClient } = useMemberServices()
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const isSideBySide = useIsTablet() || width > height
  const commentsQuery = useRevisionComments(revision)
  const selection = usePinSelection()
  const scrollRef = useRef(null)
  const rowByCommentIdRef = useRef(new Map())

  function selectPin(comment) {
    const scrollView = scrollRef.current
    selection.selectPin(comment)
    rowByCommentIdRef.current
      .get(comment.id)
      .measureLayout(scrollView.getInnerViewRef(), (x, y) => scrollView.scrollTo({ y: y - spacing.medium }))
  }

  function openFullScreen() {
    const params = { projectId: project.id, id: revision.id, pageIndex: selection.pageIndex }
    navigation.navigate(ROUTES.drawingViewer, params)
  }

  const refreshProject = () =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === project.id })

  return (
    <View style={[styles.fill, isSideBySide && styles.row]}>
      <View
        style={
          isSideBySide
            ? [styles.fill, { paddingBottom: bottom }]
            : { height: getViewerHeight(revision, { width, height }) }
        }
      >
        <DrawingViewer
          revision={revision}
          comments={commentsQuery.data ?? []}
          selection={selection}
          hasButtons={isSideBySide}
          onPinPress={selectPin}
          onExpand={openFullScreen}
        />
      </View>
      <View style={isSideBySide ? styles.sideColumn : styles.fill}>
        <ScrollContent ref={scrollRef} onRefresh={refreshProject} style={!isSideBySide && styles.details}>
          <RevisionDetails
            drawing={drawing}
            revision={revision}
            project={project}
            commentsQuery={commentsQuery}
            selection={selection}
            onRowRef={(commentId, view) => rowByCommentIdRef.current.set(commentId, view)}
          />
        </ScrollContent>
        <RevisionFooter drawing={drawing} revision={revision} project={project} onUpload={onUpload} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { width: '46%', maxWidth: 380 },
  details: { paddingTop: spacing.medium },
})
