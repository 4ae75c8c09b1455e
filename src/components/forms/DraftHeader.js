import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useDetailPane } from '../../navigation/detailPane'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import ScreenHeader from '../common/ScreenHeader'

/** The header of a `useDraftForm` form. Closing keeps the draft; only a confirmed Discard removes it. */
export default function DraftHeader({ title, subtitle, form }) {
  const { t } = useTranslation()
  const { confirm } = useFeedback()
  const { closeScreen } = useDetailPane()

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('common.discardDraftTitle'),
      message: t('common.discardDraftMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await form.discardDraft()
    closeScreen()
  }

  return (
    <ScreenHeader title={title} subtitle={subtitle} isModal>
      {form.hasDraft && (
        <>
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('common.draftSaved')}
          </AppText>
          <IconButton icon={Trash} label={t('common.discardDraft')} onPress={confirmDiscard} />
        </>
      )}
    </ScreenHeader>
  )
}
