import { useState } from 'react'
import { MAX_PHOTOS_PER_RECORD } from '../../constants/config'
import { useFeedback } from '../../hooks/useFeedback'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import { useSnagWrites } from '../../queries/snags'
import AfterPhotoSheet from './AfterPhotoSheet'
import { useRecoveredPhoto } from './useRecoveredPhoto'

/**
 * Returns `{ requestPhoto, sheet, isImporting }`. `requestPhoto({ closesSnag })` opens `sheet`, which offers
 * the camera and the library. With `closesSnag`, the close is queued after the photo.
 */
export function useAfterPhoto(snag) {
  const { showError } = useFeedback()
  const { addPhoto, changeStatus } = useSnagWrites()
  const [request, setRequest] = useState(null)
  const closesSnag = request?.closesSnag

  async function savePhoto(photo) {
    await addPhoto(snag, photo)
    if (closesSnag) await changeStatus(snag, 'close')
  }

  const draftTarget = { key: `snag-after-photo:${snag.id}`, contextValues: {} }
  const { takePhoto, pickPhotos, importingCount } = usePhotoPicker({
    side: 'after',
    draftTarget,
    onPhoto: savePhoto,
  })
  useRecoveredPhoto(draftTarget.key, (photo) => addPhoto(snag, photo).catch(showError))

  function requestPhoto(options) {
    if (snag.photos.length >= MAX_PHOTOS_PER_RECORD) showError({ code: 'photo_limit_reached' })
    else setRequest(options)
  }

  function openSource(openPicker) {
    setRequest(null)
    openPicker()
  }

  const sheet = request && (
    <AfterPhotoSheet
      closesSnag={closesSnag}
      onTakePhoto={() => openSource(takePhoto)}
      onPickPhoto={() => openSource(() => pickPhotos(1))}
      onClose={() => setRequest(null)}
    />
  )

  return { requestPhoto, sheet, isImporting: importingCount > 0 }
}
