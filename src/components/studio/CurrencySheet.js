import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AppText from '../common/AppText'
import OptionRow from '../common/OptionRow'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'
import TextField from '../forms/TextField'

const CURRENCY_CODE = /^[A-Z]{3}$/

/** Lists common currencies. Any other is chosen by typing its code, which the server validates. */
export default function CurrencySheet({ value, onChoose, onClose }) {
  const { t, i18n } = useTranslation()
  const { control } = useForm({ defaultValues: { search: '' } })
  const searchText = useWatch({ control, name: 'search' }).trim().toUpperCase()
  const { names } = i18n.getResource(i18n.language, 'translation', 'currencies')
  const { names: englishNames } = i18n.getResource('en', 'translation', 'currencies')

  // Only the start of a word matches: otherwise "krone" would hide the unlisted code RON.
  const matchingCodes = Object.keys(names).filter((code) =>
    ` ${code} ${names[code]} ${englishNames[code]}`.toUpperCase().includes(` ${searchText}`),
  )
  const codes = matchingCodes.length === 0 && CURRENCY_CODE.test(searchText) ? [searchText] : matchingCodes

  return (
    <Sheet title={t('currencies.label')} onClose={onClose}>
      <TextField control={control} name="search" label={t('currencies.search')} autoCorrect={false} />
      {codes.length === 0 && <AppText color="textMuted">{t('currencies.noMatch')}</AppText>}
      <RowGroup>
        {codes.map((code) => (
          <OptionRow
            key={code}
            isSelected={code === value}
            title={names[code] ?? t('currencies.useCode')}
            subtitle={code}
            onPress={() => onChoose(code)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
