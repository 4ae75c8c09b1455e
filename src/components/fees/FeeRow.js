import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import { formatReceiptNo, isFeePaid } from '../../utils/fees'
import { joinWithDots } from '../../utils/text'
import Row from '../common/Row'
import SyncBadge from '../sync/SyncBadge'
import FeeBadge from './FeeBadge'

export default function FeeRow({ fee }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatMoney } = useFormat()
  const { openDetail, selectedId } = useDetailPane()

  function describeAmount() {
    const amount = formatMoney(fee.amount)
    if (Number(fee.paidAmount) === 0) return amount
    if (!isFeePaid(fee)) return t('fees.leftOf', { balance: formatMoney(fee.balance), amount })
    const numbers = fee.payments
      .filter((each) => each.receiptNo && !each.voidedAt)
      .map((each) => formatReceiptNo(each.receiptNo))
    const count = numbers.length
    return joinWithDots(amount, count > 0 && t('fees.receipts', { count, numbers: numbers.join(', ') }))
  }

  return (
    <Row
      title={fee.title}
      subtitle={describeAmount()}
      badge={
        <SyncBadge record={fee}>
          <FeeBadge fee={fee} />
        </SyncBadge>
      }
      style={fee.id === selectedId && { backgroundColor: colors.cardRaised }}
      onPress={() => openDetail(ROUTES.fee, { projectId: fee.projectId, id: fee.id })}
    />
  )
}
