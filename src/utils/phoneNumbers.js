import { parsePhoneNumberFromString } from 'libphonenumber-js'
import { normalizeNumberText } from './text'

/** Returns `text` in E.164 form, or null. A number without a calling code is read as one of `countryCode`. */
export function parseWhatsappNumber(text, countryCode) {
  const phoneNumber = parsePhoneNumberFromString(normalizeNumberText(text), countryCode)
  return phoneNumber?.isValid() ? phoneNumber.number : null
}

export const formatPhoneNumber = (number) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number

/** Without a `number`, WhatsApp asks whom to send `message` to. */
export const buildWhatsappUrl = (number, message) =>
  `https://wa.me/${(number ?? '').replace('+', '')}?text=${encodeURIComponent(message)}`
