// Forms slide up but stay ordinary stack screens: a native modal would cover sheets, toasts and the app lock.
export const FORM_OPTIONS = { animation: 'slide_from_bottom' }

// The iOS back swipe would take over a pan or a swipe between photos.
export const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false }
