/** Returns the props that make the keyboard's return key focus the field `name` of `form`. */
export const getNextFieldProps = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
})
