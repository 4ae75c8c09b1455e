import Check from 'lucide-react-native/icons/check'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'
import TextField from '../forms/TextField'

const CURRENCY_CODE = /^[A-Z]{3}$/

/** Lists common currencies. Any other is chosen by typing its code, which the server validates. */
export default function CurrencySheet({ value, onChoose, onClose }) {
  const { t, i18n } = useTranslation()
  const { colors } = useTheme()
  const { control } = useForm({ defaultValues: { search: '' } })
  const searchText = useWatch({ control, name: 'search' }).trim().toUpperCase()
  const { names } = i18n.getResource(i18n.language, 'translation', 'currencies')
  const { names: englishNames } = i18n.getResource('en', 'translation', 'currencies')

  const matchingCodes = Object.keys(names).filter((code) =>
    `${code} ${names[code]} ${englishNames[code]}`.toUpperCase().includes(searchText),
  )
  const codes = matchingCodes.length === 0 && CURRENCY_CODE.test(searchText) ? [searchText] : matchingCodes

  return (
    <Sheet title={t('currencies.label')} onClose={onClose}>
      <TextField control={control} name="search" label={t('currencies.search')} autoCorrect={false} />
      {codes.length === 0 && <AppText color="textMuted">{t('currencies.noMatch')}</AppText>}
      <RowGroup>
        {codes.map((code) => (
          <Row
            key={code}
            role="radio"
            aria-checked={code === value}
            title={names[code] ?? t('currencies.useCode')}
            subtitle={code}
            trailing={code === value ? <Check size={20} color={colors.accentText} /> : null}
            onPress={() => onChoose(code)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
