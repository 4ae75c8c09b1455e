import { useState } from 'react'
import RowGroup from '../common/RowGroup'
import AnswerSheet from './AnswerSheet'
import CommentRow from './CommentRow'

/** The `comments` of `revision`. `onRowRef(commentId, view)` receives each row's view, to scroll to it. */
export default function CommentList({ comments, revision, project, selection, onRowRef }) {
  const [answeredComment, setAnsweredComment] = useState(null)

  return (
    <>
      <RowGroup>
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            ref={(view) => void onRowRef?.(comment.id, view)}
            comment={comment}
            showsPage={revision.pages.length > 1}
            isSelected={comment.id === selection.commentId}
            onPress={() => selection.selectComment(comment)}
            onAnswer={project.readOnlyReason ? null : () => setAnsweredComment(comment)}
          />
        ))}
      </RowGroup>
      {answeredComment && <AnswerSheet comment={answeredComment} onClose={() => setAnsweredComment(null)} />}
    </>
  )
}
