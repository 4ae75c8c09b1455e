import { createInstance } from 'i18next'
import englishFiles from './en'
import hindiFiles from './hi'

/** Each file has its own top-level keys, and may add the texts of its error codes under `errors`. */
const mergeFiles = (files) => ({
  ...Object.assign({}, ...files),
  errors: Object.assign({}, ...files.map((file) => file.errors)),
})

export const translations = { en: mergeFiles(englishFiles), hi: mergeFiles(hindiFiles) }

export function createI18n(language = 'en') {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: translations.en }, hi: { translation: translations.hi } },
    // React escapes what it renders, and the PDF templates escape for themselves.
    interpolation: { escapeValue: false },
  })
  return i18n
}
