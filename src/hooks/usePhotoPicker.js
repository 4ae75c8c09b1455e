import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '../services/contexts'
import { importPhoto } from '../services/localFiles'
import { useFeedback } from './useFeedback'

/** Opens the camera or library, and calls `onPhoto` with each photo once it is resized and stored. */
export function usePhotoPicker({ side, onPhoto }) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const { confirm, showError } = useFeedback()
  const [importingCount, setImportingCount] = useState(0)

  async function importPhotos(uris) {
    setImportingCount((count) => count + uris.length)
    for (const uri of uris) {
      try {
        await onPhoto(await importPhoto(adapters, uri, side))
      } catch (error) {
        console.warn(`Could not import the photo ${uri}.`, error)
        showError({ code: 'photo_unreadable' })
      }
      setImportingCount((count) => count - 1)
    }
  }

  async function offerSettings() {
    const prompt = {
      title: t('photos.cameraOffTitle'),
      message: t('photos.cameraOff'),
      confirmLabel: t('common.openSettings'),
    }
    if (await confirm(prompt)) adapters.sharing.openSettings()
  }

  async function takePhoto() {
    if (!(await adapters.photos.requestCameraPermission())) return offerSettings()
    return adapters.photos.takePhoto().then(importPhotos, showError)
  }

  const pickPhotos = (limit) => adapters.photos.pickPhotos(limit).then(importPhotos, showError)

  return { takePhoto, pickPhotos, importingCount }
}
