export const spacing = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 }
export const radius = { thumbnail: 10, button: 14, card: 16, panel: 24, pill: 999 }

export const TOUCH_TARGET = 44
export const TABLET_MIN_WIDTH = 768
export const READABLE_WIDTH = 720
