import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Card from '../common/Card'

export default function AnswerCard({ siteQuery: { answer, answeredAt, answeredByName, sync } }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  return (
    <Card>
      <AppText variant="label" color={answer ? 'success' : 'textMuted'}>
        {t('queries.answer')}
      </AppText>
      <AppText selectable color={answer ? 'text' : 'textMuted'}>
        {answer || t('queries.noAnswer')}
      </AppText>
      {answeredAt && !sync && (
        <AppText variant="secondary" color="textMuted">
          {joinWithDots(answeredByName, formatTimestamp(answeredAt))}
        </AppText>
      )}
    </Card>
  )
}
