import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { useIsOnline } from '../../queries/session'
import Card from '../common/Card'
import Columns from '../common/Columns'
import SwitchRow from '../common/SwitchRow'
import DateField from '../forms/DateField'
import DraftHeader from '../forms/DraftHeader'
import FormScreen from '../forms/FormScreen'
import SubmitButton from '../forms/SubmitButton'
import PhotoField from '../photos/PhotoField'
import RecordingMeter from '../voiceNotes/RecordingMeter'
import { useRecorder } from '../voiceNotes/useRecorder'
import { describeVisibility } from './describeVisibility'
import NoteField from './NoteField'

/**
 * The form of a new or an edited visit, with `children` above its fields. `onSave(values)` queues the visit
 * with the recordings that are not transcribed by then.
 */
export default function VisitForm({
  form,
  title,
  subtitle,
  dateHint,
  isDateFixed,
  isHidingUnsent,
  footerHint,
  onSave,
  children,
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { getToday } = useFormat()
  const { showToast } = useFeedback()
  const isOnline = useIsOnline()
  const { projectId, showToClient } = form.values
  const recorder = useRecorder((recording) => form.addAttachment('recordings', { ...recording, projectId }))

  async function saveVisit() {
    await recorder.stopRecording()
    const values = form.getValues()
    await onSave(values)
    form.clearDraft({ ...values, recordings: [] })
    navigation.goBack()
    showToast(t(isOnline ? 'visits.saved' : 'sync.savedOnPhone'))
  }

  return (
    <FormScreen
      header={<DraftHeader title={title} subtitle={subtitle} form={form} />}
      footer={
        <>
          {recorder.session ? <RecordingMeter session={recorder.session} /> : footerHint}
          <SubmitButton form={form} label={t('visits.save')} onSubmit={saveVisit} />
        </>
      }
    >
      {children}
      <Columns>
        <PhotoField form={form} columnCount={3} />
        <View style={styles.fields}>
          <NoteField form={form} recorder={recorder} />
          <DateField
            control={form.control}
            name="date"
            label={t('visits.date')}
            hint={dateHint}
            isRequired
            maxDate={getToday()}
            disabled={isDateFixed}
          />
          <Card isFlush>
            <SwitchRow
              title={t('visits.showToClient')}
              subtitle={describeVisibility(t, showToClient, isHidingUnsent)}
              value={showToClient}
              onChange={(value) => form.setValue('showToClient', value)}
            />
          </Card>
        </View>
      </Columns>
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
})
