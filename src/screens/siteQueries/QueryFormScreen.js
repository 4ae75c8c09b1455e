import { useTranslation } from 'react-i18next'
import DateField from '../../components/forms/DateField'
import TextField from '../../components/forms/TextField'
import FormLoader from '../../components/lists/FormLoader'
import ItemForm from '../../components/lists/ItemForm'
import Suggestions from '../../components/lists/Suggestions'
import { useItemForm } from '../../components/lists/useItemForm'
import PhotoField from '../../components/photos/PhotoField'
import { useFormat } from '../../hooks/useFormat'
import { siteQueryResource } from '../../queries/siteQueries'
import { addDays } from '../../utils/dates'

const SUGGESTED_DATES = [
  { dayCount: 0, labelKey: 'common.today' },
  { dayCount: 1, labelKey: 'queries.tomorrow' },
  { dayCount: 3, labelKey: 'queries.inThreeDays' },
  { dayCount: 7, labelKey: 'queries.inOneWeek' },
]

function QueryForm({ title, siteQuery, project }) {
  const { t } = useTranslation()
  const { getToday } = useFormat()
  const { question = '', neededBy = null, answer, photos = [] } = siteQuery ?? {}
  const { form, saveAndClose } = useItemForm(siteQueryResource, {
    project,
    record: siteQuery,
    defaultValues: { question, neededBy, photos, ...(siteQuery && { answer }) },
  })
  const dateOptions = SUGGESTED_DATES.map(({ dayCount, labelKey }) => ({
    value: addDays(getToday(), dayCount),
    label: t(labelKey),
  }))

  return (
    <ItemForm
      title={title}
      project={project}
      form={form}
      action={{ label: t('queries.save'), onSubmit: saveAndClose }}
    >
      <TextField
        control={form.control}
        name="question"
        label={t('queries.question')}
        placeholder={t('queries.questionPlaceholder')}
        isRequired
        multiline
      />
      <Suggestions form={form} name="neededBy" options={dateOptions}>
        <DateField control={form.control} name="neededBy" label={t('queries.neededBy')} isRequired />
      </Suggestions>
      {siteQuery && <TextField control={form.control} name="answer" label={t('queries.answer')} multiline />}
      <PhotoField form={form} />
    </ItemForm>
  )
}

export default function QueryFormScreen({ route }) {
  const { t } = useTranslation()
  const title = t(route.params.id ? 'queries.edit' : 'queries.new')
  return (
    <FormLoader resource={siteQueryResource} route={route} title={title}>
      {(siteQuery, project) => <QueryForm title={title} siteQuery={siteQuery} project={project} />}
    </FormLoader>
  )
}
