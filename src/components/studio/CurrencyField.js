import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'
import Field, { getInputBoxStyle } from '../forms/Field'
import CurrencySheet from './CurrencySheet'
import { describeCurrency } from './describeCurrency'

/** The ISO 4217 `currency` of the react-hook-form `control`, chosen in a searchable sheet. */
export default function CurrencyField({ control }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isOpen, setIsOpen] = useState(false)
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'currency' })
  const label = t('currencies.label')
  const description = describeCurrency(t, value)

  function chooseCurrency(code) {
    setIsOpen(false)
    onChange(code)
  }

  return (
    <Field label={label} error={error?.message}>
      <Touchable
        label={`${label}: ${description}`}
        onPress={() => setIsOpen(true)}
        style={[getInputBoxStyle(colors, { hasError: Boolean(error), isFocused: isOpen }), styles.box]}
      >
        <AppText style={styles.text}>{description}</AppText>
        <ChevronDown size={18} color={colors.textMuted} />
      </Touchable>
      {isOpen && <CurrencySheet value={value} onChoose={chooseCurrency} onClose={() => setIsOpen(false)} />}
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: spacing.medium },
  text: { flex: 1 },
})
