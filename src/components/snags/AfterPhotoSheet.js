import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Sheet from '../common/Sheet'

/** Offers the camera and the library for an "after" photo. With `closesSnag` it says why one is needed. */
export default function AfterPhotoSheet({ closesSnag, onTakePhoto, onPickPhoto, onClose }) {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t(closesSnag ? 'snags.closeNeedsPhoto' : 'snags.addAfterPhoto')}
      message={t(closesSnag ? 'errors.after_photo_required' : 'snags.afterPhotoHint')}
      onClose={onClose}
    >
      <Button
        icon={Camera}
        label={t(closesSnag ? 'snags.takePhotoAndClose' : 'snags.takePhoto')}
        onPress={onTakePhoto}
      />
      <Button variant="secondary" icon={Images} label={t('snags.choosePhoto')} onPress={onPickPhoto} />
    </Sheet>
  )
}
