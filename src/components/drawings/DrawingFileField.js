import FileText from 'lucide-react-native/icons/file-text'
import FileUp from 'lucide-react-native/icons/file-up'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { useAdapters } from '../../services/contexts'
import { deleteLocalFile, importFile } from '../../services/localFiles'
import { formatByteCount, getFileErrorCode } from '../../utils/drawingFiles'
import Card from '../common/Card'
import IconButton from '../common/IconButton'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Field from '../forms/Field'

/**
 * The field `files` of a `useDraftForm` form: no file or one, in an array so that a discarded draft deletes it.
 * `onPick(fileName)` is called once a file is stored.
 */
export default function DrawingFileField({ form, onPick }) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const getErrorText = useErrorText()
  const [isImporting, setIsImporting] = useState(false)
  const rules = { validate: (files) => files.length > 0 || t('drawings.fileRequired') }
  const { field, fieldState } = useController({ control: form.control, name: 'files', rules })
  const [file] = field.value
  const showFileError = (code) => form.setError('files', { message: getErrorText({ code }) })

  async function storeFile(pickedFile) {
    const errorCode = getFileErrorCode(pickedFile)
    if (errorCode) return showFileError(errorCode)
    const { uri, name, byteCount } = pickedFile
    const localName = await importFile(adapters, uri, name)
    field.onChange([{ id: adapters.device.createId(), localName, name, byteCount }])
    form.clearErrors('files')
    onPick?.(name)
  }

  async function chooseFile(openPicker) {
    setIsImporting(true)
    try {
      const pickedFile = await openPicker()
      if (pickedFile) await storeFile(pickedFile)
    } catch (error) {
      console.warn('Could not import the picked drawing file.', error)
      showFileError('drawing_unreadable')
    }
    setIsImporting(false)
  }

  function removeFile() {
    field.onChange([])
    deleteLocalFile(adapters.files, file.localName)
  }

  return (
    <Field
      label={t('drawings.file')}
      hint={!file && t('drawings.fileHint')}
      error={fieldState.error?.message}
    >
      {file ? (
        <Card isFlush>
          <Row
            leading={<IconTile icon={FileText} tone="accentText" />}
            title={file.name}
            subtitle={file.byteCount && formatByteCount(file.byteCount)}
            trailing={
              <IconButton icon={X} label={t('drawings.removeFile')} variant="raised" onPress={removeFile} />
            }
          />
        </Card>
      ) : (
        <RowGroup>
          <Row
            leading={<IconTile icon={FileUp} tone="accentText" />}
            title={t('drawings.chooseFile')}
            disabled={isImporting}
            onPress={() => chooseFile(adapters.documents.pickFile)}
          />
          <Row
            leading={<IconTile icon={Images} />}
            title={t('drawings.chooseImage')}
            disabled={isImporting}
            onPress={() => chooseFile(adapters.documents.pickImage)}
          />
        </RowGroup>
      )}
    </Field>
  )
}
