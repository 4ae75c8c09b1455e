import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import IconButton from '../common/IconButton'
import TextField from '../forms/TextField'
import DraftRecording from '../voiceNotes/DraftRecording'

/** The fields `note` and `recordings` of the visit form, with the button of its `recorder`. */
export default function NoteField({ form, recorder }) {
  const { t } = useTranslation()
  const recordButton = (
    <IconButton
      icon={Mic}
      variant="raised"
      label={t('voiceNotes.record')}
      disabled={recorder.isStarting || Boolean(recorder.session)}
      style={styles.recordButton}
      onPress={recorder.startRecording}
    />
  )

  return (
    <View style={styles.field}>
      <TextField
        control={form.control}
        name="note"
        label={t('visits.note')}
        placeholder={t('visits.notePlaceholder')}
        multiline
        accessory={recordButton}
      />
      {form.values.recordings.map((recording) => (
        <DraftRecording key={recording.id} form={form} recording={recording} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  recordButton: { marginRight: 6 },
  field: { gap: spacing.small },
})
