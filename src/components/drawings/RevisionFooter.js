import { useNavigation } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import HardHat from 'lucide-react-native/icons/hard-hat'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { isRefusedUpload, revisionResource } from '../../queries/revisions'
import ApprovalFooter from '../approvals/ApprovalFooter'
import Button from '../common/Button'
import Footer from '../common/Footer'
import { UnappliedEditActions } from '../lists/UnappliedEdit'
import { describeUnappliedEdit, getRevisionTitle } from './describeRevision'

/** The next step of `revision`: upload a replacement, send it for approval, or release it. */
export default function RevisionFooter({ drawing, revision, project, onUpload }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { approvalStatus, processingStatus, canRelease, releasedAt } = revision
  const hasFailed = processingStatus === 'failed' || isRefusedUpload(revision)
  if (project.readOnlyReason || (approvalStatus === 'superseded' && !canRelease)) return null

  function renderButton() {
    if (describeUnappliedEdit(drawing, revision) !== null) {
      return <UnappliedEditActions resource={revisionResource} item={revision} />
    }
    if (hasFailed || approvalStatus === 'change_requested') {
      return (
        <Button
          label={t(hasFailed ? 'drawings.uploadAnother' : 'drawings.uploadRevision')}
          icon={FileUp}
          onPress={onUpload}
        />
      )
    }
    if (canRelease) {
      return (
        <Button
          label={t(releasedAt ? 'release.issueAgain' : 'release.title')}
          icon={HardHat}
          variant={releasedAt ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate(ROUTES.releaseForm, { projectId: project.id, id: revision.id })}
        />
      )
    }
    return (
      <ApprovalFooter
        resource={revisionResource}
        itemType="revision"
        item={revision}
        project={project}
        title={getRevisionTitle(t, drawing, revision)}
      />
    )
  }

  return <Footer>{renderButton()}</Footer>
}
