import { useTranslation } from 'react-i18next'
import { useAdapters } from '../services/contexts'
import { useFeedback } from './useFeedback'

/** Returns the function that explains a denied permission and offers the phone's Settings. */
export function useSettingsPrompt() {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const { confirm } = useFeedback()

  return async ({ title, message }) => {
    if (await confirm({ title, message, confirmLabel: t('common.openSettings') })) sharing.openSettings()
  }
}
