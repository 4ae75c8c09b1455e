import { useTranslation } from 'react-i18next'
import ApprovalHistory from '../approvals/ApprovalHistory'
import AppText from '../common/AppText'
import ErrorNotice from '../common/ErrorNotice'
import Section from '../common/Section'
import { UnappliedEditCard, UnappliedEditNotice } from '../lists/UnappliedEdit'
import PhotoGallery from '../photos/PhotoGallery'
import LastChange from '../records/LastChange'
import ReadOnlyNotice from '../records/ReadOnlyNotice'
import SyncNotice from '../sync/SyncNotice'
import CommentList from './CommentList'
import { describeUnappliedEdit, isRendered } from './describeRevision'
import RevisionFile from './RevisionFile'
import RevisionIssues from './RevisionIssues'

/** Everything about `revision` besides its pages. Other props go to CommentList. */
export default function RevisionDetails({ drawing, revision, project, commentsQuery, ...listProps }) {
  const { t } = useTranslation()
  const editText = describeUnappliedEdit(drawing, revision)
  const comments = commentsQuery.data ?? []

  return (
    <>
      <ReadOnlyNotice project={project} />
      {!revision.sync?.isNew && <SyncNotice record={drawing.sync ? drawing : revision} />}
      {editText !== null && <UnappliedEditNotice />}
      {isRendered(revision) && <ApprovalHistory itemType="revision" item={revision} />}
      {editText !== null && <UnappliedEditCard edit={revision} text={editText} />}
      {revision.sentAt && !commentsQuery.data && (
        <ErrorNotice error={commentsQuery.error} onRetry={() => commentsQuery.refetch()} />
      )}
      {comments.length > 0 && (
        <Section title={t('drawings.comments')}>
          <CommentList comments={comments} revision={revision} project={project} {...listProps} />
        </Section>
      )}
      {revision.photos.length > 0 && (
        <Section title={t('drawings.photos')}>
          <PhotoGallery photos={revision.photos} />
        </Section>
      )}
      {revision.releasedAt && <RevisionIssues revision={revision} />}
      <Section title={t('drawings.aboutRevision')}>
        {Boolean(revision.note) && <AppText selectable>{revision.note}</AppText>}
        <RevisionFile drawing={drawing} revision={revision} />
      </Section>
      <LastChange record={revision} />
    </>
  )
}
