import { useTranslation } from 'react-i18next'

/** Returns the function that describes an error, or an operation's `failure`, in the user's language. */
export function useErrorText() {
  const { t } = useTranslation()
  return (error) => {
    const fieldCodes = Object.values(error.fieldErrors ?? {}).flat()
    return t([...fieldCodes, error.serverCode, error.code, 'unknown'].map((code) => `errors.${code}`))
  }
}
