import { useNavigation } from '@react-navigation/native'
import HardHat from 'lucide-react-native/icons/hard-hat'
import { useTranslation } from 'react-i18next'
import { getBlockingCode } from '../../components/approvals/approvalStatus'
import AppText from '../../components/common/AppText'
import { getRevisionTitle } from '../../components/drawings/describeRevision'
import { collectRecipients } from '../../components/drawings/recipients'
import RecipientsField from '../../components/drawings/RecipientsField'
import RevisionLoader from '../../components/drawings/RevisionLoader'
import { useShareOriginal } from '../../components/drawings/useShareOriginal'
import DateField from '../../components/forms/DateField'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { useServerAction } from '../../queries/recordWrites'
import { revisionResource } from '../../queries/revisions'
import { useIsOnline } from '../../queries/session'

function ReleaseForm({ drawing, revision }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirm, showToast } = useFeedback()
  const today = useFormat().getToday()
  const { mutateAsync: runAction } = useServerAction(revisionResource)
  const { shareOriginal } = useShareOriginal(drawing, revision)
  const form = useDraftForm(`release:${revision.id}`, {
    recipients: [],
    name: '',
    company: '',
    issuedOn: today,
  })
  const blockingCode =
    getBlockingCode(revision, useIsOnline()) ?? (!revision.canRelease && 'revision_not_approved')

  async function offerFile() {
    const isConfirmed = await confirm({
      title: t('release.doneTitle'),
      message: t('release.doneMessage'),
      confirmLabel: t('drawings.shareOriginal'),
      cancelLabel: t('approvals.notNow'),
    })
    if (!isConfirmed) return
    showToast(t('release.preparingFile'))
    await shareOriginal()
  }

  async function releaseRevision(values) {
    const body = {
      itemVersion: revision.itemVersion,
      recipients: collectRecipients(values),
      issuedOn: values.issuedOn,
    }
    await runAction({ record: revision, action: 'release', body })
    form.clearDraft()
    navigation.goBack()
    offerFile()
  }

  return (
    <FormScreen
      header={
        <DraftHeader
          title={t('release.shortTitle')}
          subtitle={getRevisionTitle(t, drawing, revision)}
          form={form}
        />
      }
      footer={
        <>
          <AppText variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
            {blockingCode ? t(`errors.${blockingCode}`) : t('release.hint')}
          </AppText>
          <SubmitButton
            form={form}
            label={t('release.submit', { label: revision.label })}
            icon={HardHat}
            disabled={Boolean(blockingCode)}
            onSubmit={releaseRevision}
          />
        </>
      }
    >
      <RecipientsField form={form} revision={revision} />
      <DateField
        control={form.control}
        name="issuedOn"
        label={t('release.issuedOn')}
        maxDate={today}
        isRequired
      />
    </FormScreen>
  )
}

/** Releases the revision `id` for construction, or issues a released one to more recipients. */
export default function ReleaseFormScreen({ route }) {
  return <RevisionLoader route={route}>{(records) => <ReleaseForm {...records} />}</RevisionLoader>
}
