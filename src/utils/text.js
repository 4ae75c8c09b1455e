const DEVANAGARI_ZERO = 0x0966
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

/** Removes the invisible marks that contact and chat apps add, and converts Devanagari digits to ASCII. */
export const normalizeNumberText = (text) =>
  text
    .replace(DIRECTION_MARKS, '')
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO)
    .trim()

export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ')

/** Returns at most `maxLength` code points, the last an ellipsis if `text` is longer. */
export function truncateText(text, maxLength) {
  const characters = [...text]
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : text
}

export const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase()

/** Returns `name` without the characters that a file system or a file URI gives a meaning to. */
export const sanitizeFileName = (name) =>
  [...name.replace(/[\u0000-\u001f/\\:*?"<>|#%^[\]]+/g, '-').replace(/^[.\s]+/, '')]
    .slice(-80)
    .join('')
    .trim()
