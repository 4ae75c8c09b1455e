import { joinWithDots } from '../../utils/text'

/** Returns "Indian rupee · INR", or only the `code` of a currency that the locales do not name. */
export const describeCurrency = (t, code) => joinWithDots(t(`currencies.names.${code}`, ''), code)
