import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Share from 'lucide-react-native/icons/share'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { usePrintReport } from '../../queries/reports'
import { useAdapters } from '../../services/contexts'
import Button from '../common/Button'
import Footer from '../common/Footer'
import Screen from '../common/Screen'
import ScreenHeader from '../common/ScreenHeader'
import ScrollContent from '../common/ScrollContent'
import ReportCard from './ReportCard'
import ReportNotices from './ReportNotices'

/**
 * Prints the document `type` from `input`, and opens the share sheet. `children` are its options; without
 * any it starts at once. `optionsKey` changes with the options, and makes an earlier result obsolete.
 */
export default function Report({ type, project, input, optionsKey, includesUnsent, disabled, children }) {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const { showError } = useFeedback()
  const printing = usePrintReport(type, project)
  const { data: result, error, isPending, progress } = printing
  const hasOptions = Boolean(children)

  const shareResult = ({ uri }) => sharing.shareFile(uri, { mimeType: 'application/pdf' }).catch(showError)

  // With photos missing, the user first reads the notice and chooses between Retry and sharing.
  const startPrinting = () =>
    printing.mutate(input, {
      onSuccess: (printed) => printed?.missingPhotoCount === 0 && shareResult(printed),
    })

  const restartPrinting = useEffectEvent(() => (hasOptions ? printing.cancelPrinting() : startPrinting()))
  useEffect(() => {
    restartPrinting()
  }, [optionsKey])

  return (
    <Screen>
      <ScreenHeader title={t(`reports.titles.${type}`)} subtitle={project.name} />
      <ScrollContent>
        <ReportNotices
          project={project}
          includesUnsent={includesUnsent}
          result={result}
          error={error}
          onRetry={startPrinting}
        />
        <ReportCard type={type} isCompact={hasOptions} progress={isPending && progress} result={result} />
        {children}
      </ScrollContent>
      <Footer>
        <Button
          icon={error ? RotateCw : Share}
          label={t(error ? 'common.retry' : 'common.sharePdf')}
          isLoading={isPending}
          disabled={disabled}
          onPress={result ? () => shareResult(result) : startPrinting}
        />
      </Footer>
    </Screen>
  )
}
