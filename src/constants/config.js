export const REQUEST_TIMEOUT_MS = 15_000
export const UPLOAD_STALL_TIMEOUT_MS = 60_000

export const MAX_NAME_LENGTH = 200
export const MAX_TEXT_LENGTH = 10_000
export const MAX_PHOTOS_PER_RECORD = 20

export const PHOTO_LONG_EDGE = 2048
export const PHOTO_QUALITY = 0.75
