import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { FeedbackContext } from '../../hooks/useFeedback'
import { TransientError } from '../../services/api/errors'
import Button from './Button'
import Sheet from './Sheet'
import SheetHost from './SheetHost'
import Toast from './Toast'

const MESSAGE_DURATION_MS = 3500
const ERROR_DURATION_MS = 7000

/** Hosts the sheets, confirmations and toasts of everything inside it. */
export default function FeedbackProvider({ children }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()
  const [prompt, setPrompt] = useState(null)
  const [toast, setToast] = useState(null)

  const feedback = useMemo(
    () => ({
      confirm: (options) => new Promise((resolve) => setPrompt({ ...options, resolve })),
      showToast: (message) => setToast({ message }),
      showError: (error, onRetry) => setToast({ error, onRetry: error instanceof TransientError && onRetry }),
    }),
    [],
  )

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(setToast, toast.error ? ERROR_DURATION_MS : MESSAGE_DURATION_MS, null)
    return () => clearTimeout(timer)
  }, [toast])

  function answerPrompt(isConfirmed) {
    setPrompt(null)
    prompt.resolve(isConfirmed)
  }

  function retryAction() {
    setToast(null)
    toast.onRetry()
  }

  return (
    <FeedbackContext value={feedback}>
      <SheetHost>
        {children}
        {prompt && (
          <Sheet title={prompt.title} message={prompt.message} onClose={() => answerPrompt(false)}>
            <Button
              label={prompt.confirmLabel}
              variant={prompt.isDestructive ? 'danger' : 'primary'}
              onPress={() => answerPrompt(true)}
            />
            <Button
              label={prompt.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => answerPrompt(false)}
            />
          </Sheet>
        )}
      </SheetHost>
      {toast?.message && <Toast message={toast.message} icon={CircleCheck} tone="success" />}
      {toast?.error && (
        <Toast
          message={getErrorText(toast.error)}
          icon={CircleAlert}
          tone="danger"
          action={typeof toast.onRetry === 'function' && { label: t('common.retry'), onPress: retryAction }}
        />
      )}
    </FeedbackContext>
  )
}
