import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { drawingResource } from '../../queries/drawings'
import { useRevisionUpload } from '../../queries/revisions'
import { useAdapters, useMemberServices } from '../../services/contexts'
import { deleteLocalFile, getDownloadName } from '../../services/localFiles'
import { getExtension } from '../../utils/drawingFiles'
import { getRevisionName } from './describeRevision'

/** Returns `shareOriginal`, which shares the file of `revision` as uploaded, named after its drawing. */
export function useShareOriginal(drawing, revision) {
  const { t } = useTranslation()
  const { api } = useMemberServices()
  const { files, sharing } = useAdapters()
  const { showError } = useFeedback()
  const upload = useRevisionUpload(revision)
  const [isSharing, setIsSharing] = useState(false)

  async function downloadOriginal() {
    const extension = getExtension(revision.fileName) || `.${revision.contentType.split('/')[1]}`
    const fileName = `${drawingResource.getTitle(drawing)} ${getRevisionName(t, revision)}${extension}`
    // An original takes up to 100 MB, so only the one shared last is kept.
    const localName = getDownloadName('shared-original', fileName)
    await deleteLocalFile(files, localName)
    await api.download(revision.fileUrl, { localName })
    return localName
  }

  async function shareOriginal() {
    setIsSharing(true)
    try {
      const localName = upload.localName ?? (await downloadOriginal())
      await sharing.shareFile(await files.getUri(localName), { mimeType: revision.contentType })
    } catch (error) {
      showError(error, shareOriginal)
    }
    setIsSharing(false)
  }

  return { shareOriginal, isSharing }
}
