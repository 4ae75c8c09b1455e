import { Contact, requestPermissionsAsync } from 'expo-contacts'

export const contacts = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,

  /** Resolves with `{ name, phones: [{ label, number }] }`, or null if the picker is cancelled. */
  async pickContact() {
    const contact = await Contact.presentPicker()
    if (!contact) return null
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()])
    return { name: name ?? '', phones: phones.filter(({ number }) => number) }
  },
}
