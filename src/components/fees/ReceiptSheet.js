import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'

export default function ReceiptSheet({ payment, onVoid, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatMoney, formatTimestamp } = useFormat()
  const { id, projectId, receiptNo, voidedAt, sync } = payment
  const details = [
    [t('fees.amount'), formatMoney(payment.amount, { showsDecimals: true })],
    [t('payments.paidOn'), formatDate(payment.paidOn)],
    [t('payments.method'), t(`payments.methods.${payment.method}`)],
    [t('payments.reference'), payment.reference],
  ].filter(([, value]) => value)

  function openReport() {
    onClose()
    navigation.navigate(ROUTES.report, { type: 'receipt', projectId, id })
  }

  return (
    <Sheet title={receiptNo ? t('payments.receipt', { receiptNo }) : t('payments.title')} onClose={onClose}>
      {sync && <Notice tone="warning" icon={CloudUpload} message={t('payments.receiptAfterSync')} />}
      {voidedAt && (
        <Notice
          tone="danger"
          icon={Ban}
          message={t('payments.voidedOn', { time: formatTimestamp(voidedAt), reason: payment.voidReason })}
        />
      )}
      <RowGroup>
        {details.map(([label, value]) => (
          <View key={label} accessible style={styles.detail}>
            <AppText color="textMuted">{label}</AppText>
            <AppText variant="strong" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </RowGroup>
      <Button
        icon={FileText}
        label={t('payments.receiptPdf')}
        disabled={Boolean(sync)}
        onPress={openReport}
      />
      {onVoid && !voidedAt && !sync && (
        <Button variant="danger" label={t('payments.void')} onPress={onVoid} />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium, padding: 14 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})
