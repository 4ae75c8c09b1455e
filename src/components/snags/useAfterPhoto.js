import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_PHOTOS_PER_RECORD } from '../../constants/config'
import { useFeedback } from '../../hooks/useFeedback'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import { useSnagWrites } from '../../queries/snags'
import { useMemberServices } from '../../services/contexts'
import Button from '../common/Button'
import Sheet from '../common/Sheet'

/** Calls `onPhoto` with the photo that `usePhotoRecovery` stores under `draftKey` after process death. */
function useRecoveredPhoto(draftKey, onPhoto) {
  const { drafts } = useMemberServices()
  const handlePhoto = useEffectEvent(onPhoto)

  useEffect(() => {
    const { takeAttachments, removeDraft } = drafts.getState()
    function takeRecoveredPhotos() {
      for (const { file } of takeAttachments(draftKey)) {
        removeDraft(draftKey)
        handlePhoto(file)
      }
    }
    takeRecoveredPhotos()
    return drafts.subscribe(takeRecoveredPhotos)
  }, [drafts, draftKey])
}

/**
 * Returns `{ requestPhoto, sheet, isImporting }`. `requestPhoto({ closesSnag })` opens `sheet`, which offers
 * the camera and the library. With `closesSnag`, the close is queued after the photo.
 */
export function useAfterPhoto(snag) {
  const { t } = useTranslation()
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
    <Sheet
      title={t(closesSnag ? 'snags.closeNeedsPhoto' : 'snags.addAfterPhoto')}
      message={t(closesSnag ? 'errors.after_photo_required' : 'snags.afterPhotoHint')}
      onClose={() => setRequest(null)}
    >
      <Button
        icon={Camera}
        label={t(closesSnag ? 'snags.takePhotoAndClose' : 'snags.takePhoto')}
        onPress={() => openSource(takePhoto)}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('snags.choosePhoto')}
        onPress={() => openSource(() => pickPhotos(1))}
      />
    </Sheet>
  )

  return { requestPhoto, sheet, isImporting: importingCount > 0 }
}
