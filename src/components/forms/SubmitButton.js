import { useImperativeHandle, useRef } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { useFeedback } from '../../hooks/useFeedback'
import Button from '../common/Button'

/**
 * Validates `form` and awaits `onSubmit(values)`, once however fast it is tapped. If that throws, the
 * server's field errors appear beside their fields and any other error in a toast, with Retry.
 * `ref` receives `{ submitForm }`.
 */
export default function SubmitButton({ ref, form, onSubmit, ...buttonProps }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()
  const { showError } = useFeedback()
  const { isSubmitting } = useFormState({ control: form.control })
  const isRunningRef = useRef(false)

  function reportError(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    )
    if (fieldErrors.length === 0) return showError(error, submitForm)
    for (const [name, [code]] of fieldErrors) {
      form.setError(name, { message: t(`errors.${code}`, getErrorText(error)) }, { shouldFocus: true })
    }
  }

  async function submitForm() {
    if (isRunningRef.current) return
    isRunningRef.current = true
    await form
      .handleSubmit(() => onSubmit(form.getValues()))()
      .catch(reportError)
    isRunningRef.current = false
  }

  useImperativeHandle(ref, () => ({ submitForm }))

  return <Button isLoading={isSubmitting} onPress={submitForm} {...buttonProps} />
}
