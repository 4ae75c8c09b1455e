/** Always picks the same contact, who has two numbers. */
export const contacts = {
  requestPermission: async () => true,
  pickContact: async () => ({
    name: 'Anjali Deshpande',
    phones: [
      { label: 'mobile', number: '98765 43210' },
      { label: 'work', number: '+91 91234 56789' },
    ],
  }),
}
