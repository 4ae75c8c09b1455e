import Coins from 'lucide-react-native/icons/coins'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useTheme } from '../../hooks/useTheme'
import Row from '../common/Row'
import CurrencySheet from './CurrencySheet'
import { describeCurrency } from './describeCurrency'

/** `isFixed` shows the lock and its reason. */
export default function CurrencyRow({ value, onChange, isFixed, isReadOnly }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { confirm, showError } = useFeedback()
  const [isOpen, setIsOpen] = useState(false)
  const description = describeCurrency(t, value)

  async function confirmCurrency(currency) {
    setIsOpen(false)
    if (currency === value) return
    const prompt = {
      title: t('settings.currencyTitle', { currency }),
      message: t('settings.currencyUse'),
      confirmLabel: t('settings.changeCurrency'),
    }
    if (await confirm(prompt)) await onChange(currency).catch(showError)
  }

  return (
    <>
      <Row
        icon={Coins}
        title={t('currencies.label')}
        subtitle={isFixed ? `${description}\n${t('settings.currencyFixed')}` : description}
        trailing={isFixed ? <Lock size={16} color={colors.textMuted} /> : undefined}
        onPress={isFixed || isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <CurrencySheet value={value} onChoose={confirmCurrency} onClose={() => setIsOpen(false)} />}
    </>
  )
}
