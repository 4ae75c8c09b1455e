import { useTranslation } from 'react-i18next'

/** Returns the react-hook-form rules of a text field. Pasted text over `maxLength` is reported, not cut. */
export function useFieldRules({ isRequired, maxLength, validate }) {
  const { t } = useTranslation()
  return {
    validate(value) {
      const text = (value ?? '').trim()
      if (!text) return !isRequired || t('errors.required')
      if (text.length > maxLength) return t('common.tooLong', { limit: maxLength })
      return validate?.(text) ?? true
    },
  }
}
