import ImageIcon from 'lucide-react-native/icons/image'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { useHasFeature, useMe } from '../../queries/session'
import { useStudioActions } from '../../queries/studio'
import { useAdapters } from '../../services/contexts'
import Button from '../common/Button'
import Notice from '../common/Notice'
import Row from '../common/Row'
import Sheet from '../common/Sheet'
import StudioLogo from './StudioLogo'
import { useLogoUpload } from './useLogoUpload'

/** Adds, replaces and removes the logo. Removing it is possible on any plan. */
export default function LogoRow() {
  const { t } = useTranslation()
  const { photos } = useAdapters()
  const { confirm, showError } = useFeedback()
  const { checkFeature } = useUpgradePrompt()
  const { removeLogo } = useStudioActions()
  const { startUpload, resetUpload, isUploading, hasTimedOut } = useLogoUpload()
  const { logoUrl } = useMe().studio
  const hasBranding = useHasFeature('branding')
  const [isOpen, setIsOpen] = useState(false)

  async function chooseLogo() {
    if (!checkFeature('branding')) return setIsOpen(false)
    const [uri] = await photos.pickPhotos(1)
    if (uri) await startUpload(uri)
  }

  async function confirmRemoval() {
    setIsOpen(false)
    resetUpload()
    const prompt = {
      title: t('settings.removeLogoTitle'),
      message: t('settings.removeLogoMessage'),
      confirmLabel: t('settings.removeLogo'),
      isDestructive: true,
    }
    if (await confirm(prompt)) await removeLogo()
  }

  return (
    <>
      <Row
        icon={ImageIcon}
        title={t('settings.logo')}
        subtitle={t(hasBranding ? 'settings.logoUse' : 'errors.plan_lacks_branding')}
        trailing={<StudioLogo size={44} />}
        onPress={() => (logoUrl || checkFeature('branding')) && setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.logo')} message={t('settings.logoAdvice')} onClose={() => setIsOpen(false)}>
          <View style={styles.preview}>
            <StudioLogo size={120} />
          </View>
          {hasTimedOut && <Notice tone="warning" message={t('settings.logoNotReady')} />}
          <Button
            icon={ImagePlus}
            label={t(logoUrl ? 'settings.replaceLogo' : 'settings.chooseLogo')}
            isLoading={isUploading}
            onPress={() => chooseLogo().catch(showError)}
          />
          {logoUrl && (
            <Button
              variant="danger"
              label={t('settings.removeLogo')}
              disabled={isUploading}
              onPress={() => confirmRemoval().catch(showError)}
            />
          )}
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.medium },
})
