import { useRef } from 'react'

/** Returns the props that make the keyboard's return key focus the field `name` of `form`. */
export const getNextFieldProps = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
})

/** Returns `submitRef` for a SubmitButton, and `lastFieldProps`, which make a field's return key press it. */
export function useSubmitKey() {
  const submitRef = useRef(null)
  const lastFieldProps = { enterKeyHint: 'go', onSubmitEditing: () => submitRef.current.submitForm() }
  return { submitRef, lastFieldProps }
}
