import { createContext, useContext } from 'react'

export const FeedbackContext = createContext(null)

/**
 * Returns:
 * - `confirm({ title, message, confirmLabel, isDestructive })`, which resolves with the user's answer
 * - `showToast(message)`
 * - `showError(error, onRetry)`, which offers `onRetry` if another attempt can succeed
 */
export const useFeedback = () => useContext(FeedbackContext)
