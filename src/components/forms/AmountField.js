import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { useMe } from '../../queries/session'
import { parseAmount } from '../../utils/money'
import TextField from './TextField'

// A decimal pad has no letters for "1.5L" or "2 weeks".
export const NUMBER_WITH_UNIT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'

/**
 * Holds the amount as typed, and shows back how it is read; call `parseAmount` on submit,
 * with the same `allowsNegative`. `validateAmount(amount)` returns an error message or undefined.
 */
export default function AmountField({ control, name, hint, allowsNegative, validateAmount, ...props }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { currency } = useMe().studio
  const amount = parseAmount(useWatch({ control, name }) ?? '', currency, { allowsNegative })

  function validate(text) {
    const parsedAmount = parseAmount(text, currency, { allowsNegative })
    return parsedAmount === null ? t('common.invalidAmount') : validateAmount?.(parsedAmount)
  }

  return (
    <TextField
      control={control}
      name={name}
      isRequired
      validate={validate}
      hint={amount === null ? hint : formatMoney(amount, { showsDecimals: true })}
      keyboardType={NUMBER_WITH_UNIT_KEYBOARD}
      autoCorrect={false}
      {...props}
    />
  )
}
