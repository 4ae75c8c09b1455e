import { useTranslation } from 'react-i18next'
import { useItemDecisions } from '../../queries/decisions'
import Notice from '../common/Notice'

/** The client's comment on the current version of `spec`, for the form that makes the change. */
export default function ChangeRequestNotice({ spec }) {
  const { t } = useTranslation()
  const { data: decisions } = useItemDecisions('spec', spec)
  const comment = decisions?.find(({ itemVersion }) => itemVersion === spec.itemVersion)?.comment
  return comment ? <Notice message={t('lists.clientAsked', { comment })} /> : null
}
