import { requestName } from './forms.js'
import { getMessage } from './messages.js'
import { getItemUrl, sendWrite, showSavedWrite } from './requests.js'

// One upload at a time keeps the order of the photos, and shows steady progress on a slow connection.
let uploadQueue = Promise.resolve()

function addUpload(values) {
  const row = document.getElementById('upload-row').content.firstElementChild.cloneNode(true)
  const progress = row.querySelector('progress')
  const showError = (message) => {
    row.querySelector('.field-error').textContent = message
    progress.hidden = Boolean(message)
    for (const button of row.querySelectorAll('button')) button.hidden = !message
  }
  const sendPhoto = async () => {
    try {
      const responderName = await requestName()
      if (!responderName) return showError(getMessage('name_required'))
      await sendWrite('photos', { ...values, responderName }, (fraction) => (progress.value = fraction))
      await showSavedWrite('photo_sent', getItemUrl(values.itemType, values.itemId))
      row.remove()
    } catch (error) {
      showError(getMessage(error.code))
    }
  }
  const enqueueUpload = () => {
    showError('')
    progress.value = 0
    uploadQueue = uploadQueue.then(sendPhoto)
  }

  row.querySelector('[data-file-name]').textContent = values.file.name
  row.querySelector('[data-retry]').onclick = enqueueUpload
  row.querySelector('[data-dismiss]').onclick = () => row.remove()
  document.getElementById('uploads').append(row)
  enqueueUpload()
}

export function choosePhotos(button) {
  const { itemType, itemId } = button.dataset
  const input = document.getElementById('photo-input')
  input.value = ''
  input.onchange = () => {
    for (const file of input.files) addUpload({ itemType, itemId, file })
  }
  input.click()
}

window.addEventListener('beforeunload', (event) => {
  if (document.querySelector('.upload')) event.preventDefault()
})
