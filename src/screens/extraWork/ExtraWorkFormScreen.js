import { useTranslation } from 'react-i18next'
import Notice from '../../components/common/Notice'
import { useImpactText } from '../../components/extraWork/useImpactText'
import AmountField, { NUMBER_WITH_UNIT_KEYBOARD } from '../../components/forms/AmountField'
import TextField from '../../components/forms/TextField'
import FormLoader from '../../components/lists/FormLoader'
import ItemForm from '../../components/lists/ItemForm'
import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import { useItemForm } from '../../components/lists/useItemForm'
import PhotoField from '../../components/photos/PhotoField'
import { extraWorkResource } from '../../queries/extraWork'
import { useMe } from '../../queries/session'
import { parseDayCount } from '../../utils/durations'
import { formatAmountInput, parseAmount } from '../../utils/money'

const BLANK_VALUES = { description: '', cost: '', days: '', photos: [] }

const getFormValues = (item) => ({
  description: item.description,
  cost: formatAmountInput(item.cost),
  days: item.days > 0 ? String(item.days) : '',
  photos: selectStudioPhotos(item),
})

function ExtraWorkForm({ title, item, project }) {
  const { t } = useTranslation()
  const { currency } = useMe().studio
  const { describeDays } = useImpactText()
  const { form, saveAndClose } = useItemForm(extraWorkResource, {
    project,
    record: item,
    defaultValues: item ? getFormValues(item) : BLANK_VALUES,
    parsers: { cost: (text) => parseAmount(text, currency, { allowsNegative: true }), days: parseDayCount },
  })
  const dayCount = parseDayCount(form.values.days)

  return (
    <ItemForm
      title={title}
      project={project}
      approvableItem={item}
      form={form}
      action={{ label: t('extraWork.save'), onSubmit: saveAndClose }}
    >
      {item?.approvalStatus === 'change_requested' && (
        <Notice message={t('lists.clientAsked', { comment: item.clientComment })} />
      )}
      <TextField
        control={form.control}
        name="description"
        label={t('extraWork.description')}
        placeholder={t('extraWork.descriptionPlaceholder')}
        isRequired
        multiline
      />
      <AmountField
        control={form.control}
        name="cost"
        label={t('extraWork.cost')}
        hint={t('extraWork.costHint')}
        allowsNegative
      />
      <TextField
        control={form.control}
        name="days"
        label={t('extraWork.days')}
        hint={dayCount ? describeDays(dayCount) : t('extraWork.daysHint')}
        validate={(text) => (parseDayCount(text) === null ? t('extraWork.invalidDays') : undefined)}
        keyboardType={NUMBER_WITH_UNIT_KEYBOARD}
        autoCorrect={false}
      />
      <PhotoField form={form} />
    </ItemForm>
  )
}

export default function ExtraWorkFormScreen({ route }) {
  const { t } = useTranslation()
  const title = t(route.params.id ? 'extraWork.edit' : 'extraWork.new')
  return (
    <FormLoader resource={extraWorkResource} route={route} title={title}>
      {(item, project) => <ExtraWorkForm title={title} item={item} project={project} />}
    </FormLoader>
  )
}
