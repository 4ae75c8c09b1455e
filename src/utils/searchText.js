// The server matches a shorter term only at the start of a word.
const MIN_SUBSTRING_LENGTH = 3

const HINDI_DIGITS = '०१२३४५६७८९'

/** Lowers the case and unifies what keyboards type in more than one way, as the server's search does. */
const foldText = (text) =>
  text
    .normalize('NFC')
    .replace(/\u093c|\u200c|\u200d/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[०-९]/g, (digit) => HINDI_DIGITS.indexOf(digit))
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[–—]/g, '-')
    .toLowerCase()

const splitTerms = (searchText) =>
  foldText(searchText)
    .split(/\s+/)
    .filter((term) => /[^-/]/.test(term))

function matchesTerm(word, term) {
  const foldedWord = foldText(word)
  if (term.length >= MIN_SUBSTRING_LENGTH) return foldedWord.includes(term)
  return [foldedWord, ...foldedWord.split(/[-/(,"]/)].some((part) => part.startsWith(term))
}

export const matchesSearch = (text, searchText) =>
  splitTerms(searchText).every((term) => text.split(/\s+/).some((word) => matchesTerm(word, term)))

/**
 * Splits `text` into `{ text, isMatch }` per word and gap. A match is a whole word, because a change of
 * style inside a word would separate a Devanagari letter from its vowel sign.
 */
export function splitAtMatches(text, searchText) {
  const terms = splitTerms(searchText)
  return text
    .split(/(\s+)/)
    .map((word) => ({ text: word, isMatch: terms.some((term) => matchesTerm(word, term)) }))
}
