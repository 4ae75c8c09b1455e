import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdapters, useMemberServices } from '../services/contexts'
import { importPhoto } from '../services/localFiles'
import { createTaskQueue } from '../utils/async'
import { useFeedback } from './useFeedback'
import { useSettingsPrompt } from './useSettingsPrompt'

/** Imports one photo at a time, because each takes tens of megabytes while it is decoded. */
async function importPhotos(adapters, uris, { side, onPhoto, onError, onSettled }) {
  for (const uri of uris) {
    try {
      await onPhoto(await importPhoto(adapters, uri, side))
    } catch (error) {
      console.warn(`Could not import the photo ${uri}.`, error)
      onError({ code: 'photo_unreadable' })
    }
    onSettled?.()
  }
}

/**
 * Opens the camera or library, and calls `onPhoto` with each photo once it is resized and stored.
 * With a form's `draftTarget`, `usePhotoRecovery` completes a pick during which the process is terminated.
 */
export function usePhotoPicker({ side, onPhoto, draftTarget }) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const { setPendingPick } = useMemberServices().drafts.getState()
  const navigationRef = useContext(NavigationContainerRefContext)
  const { showError } = useFeedback()
  const offerSettings = useSettingsPrompt()
  const [importingCount, setImportingCount] = useState(0)
  const [runInOrder] = useState(createTaskQueue)

  async function runPicker(openPicker) {
    const { name, params } = navigationRef.getCurrentRoute()
    if (draftTarget) await setPendingPick({ draftTarget, side, route: { name, params } })
    const uris = await openPicker().finally(() => setPendingPick(null))
    setImportingCount((count) => count + uris.length)
    const onSettled = () => setImportingCount((count) => count - 1)
    await runInOrder(() => importPhotos(adapters, uris, { side, onPhoto, onError: showError, onSettled }))
  }

  async function takePhoto() {
    if (await adapters.photos.requestCameraPermission()) {
      return runPicker(adapters.photos.takePhoto).catch(showError)
    }
    return offerSettings({ title: t('photos.cameraOffTitle'), message: t('photos.cameraOff') })
  }

  const pickPhotos = (limit) => runPicker(() => adapters.photos.pickPhotos(limit)).catch(showError)

  const waitForImports = () => runInOrder(() => {})

  return { takePhoto, pickPhotos, importingCount, waitForImports }
}

/** At launch, returns the photos of an interrupted pick to their draft, and reopens its form. */
export function usePhotoRecovery() {
  const adapters = useAdapters()
  const { drafts } = useMemberServices()
  const navigationRef = useContext(NavigationContainerRefContext)
  const { showError } = useFeedback()

  useEffect(() => {
    const { pendingPick, setPendingPick, addAttachment } = drafts.getState()
    if (!pendingPick) return

    async function recoverPick({ draftTarget, side, route }) {
      const uris = await adapters.photos.getInterruptedPhotos()
      const onPhoto = (photo) => addAttachment(draftTarget, 'photos', photo)
      await importPhotos(adapters, uris, { side, onPhoto, onError: showError })
      navigationRef.navigate(route.name, route.params)
    }
    setPendingPick(null)
    recoverPick(pendingPick).catch(showError)
  }, [adapters, drafts, navigationRef, showError])
}
