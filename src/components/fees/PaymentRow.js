import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { isPaymentRefused } from '../../utils/fees'
import { joinWithDots } from '../../utils/text'
import Badge from '../common/Badge'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import SyncBadge from '../sync/SyncBadge'
import ReceiptSheet from './ReceiptSheet'
import VoidSheet from './VoidSheet'

/** Opens the payment's receipt, or its form if the server refused it. */
export default function PaymentRow({ payment, canVoid }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatMoney } = useFormat()
  const [openSheet, setOpenSheet] = useState(null)
  const { id, projectId, receiptNo, voidedAt, sync } = payment
  const closeSheet = () => setOpenSheet(null)
  const badge = (
    <SyncBadge record={payment}>
      <Badge tone="danger" label={t('payments.voided')} />
    </SyncBadge>
  )

  function openPayment() {
    if (isPaymentRefused(payment)) navigation.navigate(ROUTES.paymentForm, { projectId, id })
    else setOpenSheet('receipt')
  }

  return (
    <>
      <Row
        leading={
          <IconTile
            icon={voidedAt ? Ban : ReceiptText}
            tone={voidedAt || sync ? 'textMuted' : 'success'}
            size={44}
          />
        }
        title={formatMoney(payment.amount)}
        subtitle={joinWithDots(
          receiptNo,
          t(`payments.methods.${payment.method}`),
          formatDate(payment.paidOn, { month: 'short' }),
        )}
        badge={voidedAt || sync ? badge : undefined}
        onPress={openPayment}
      />
      {openSheet === 'receipt' && (
        <ReceiptSheet
          payment={payment}
          onVoid={canVoid && (() => setOpenSheet('void'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'void' && <VoidSheet payment={payment} onClose={closeSheet} />}
    </>
  )
}
