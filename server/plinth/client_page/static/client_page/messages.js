const TOAST_DURATION_MS = 5000

const messages = JSON.parse(document.getElementById('messages').textContent)
const toast = document.getElementById('toast')
let toastTimer

export function getMessage(key) {
  return messages[key] ?? messages.server_error
}

export function showToast(key) {
  toast.textContent = getMessage(key)
  clearTimeout(toastTimer)
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS)
}
