import { openForm } from './forms.js'
import { getMessage } from './messages.js'
import { getItemUrl, sendWrite, showSavedWrite } from './requests.js'

/** Asks for the comment at `anchor`, `{revisionId, pageIndex, x, y}`, and resolves when the form has closed. */
export async function openPinForm(dialog, anchor) {
  const fileInput = dialog.querySelector('[type="file"]')
  const removeButton = dialog.querySelector('[data-remove-file]')
  const progress = dialog.querySelector('progress')
  const showFileName = () => {
    dialog.querySelector('[data-file-name]').textContent =
      fileInput.files[0]?.name ?? getMessage('attach_photo')
    removeButton.hidden = fileInput.files.length === 0
  }
  const removeFile = () => {
    fileInput.value = ''
    showFileName()
  }
  const saveComment = async (values) => {
    const [file] = fileInput.files
    progress.value = 0
    progress.hidden = !file
    try {
      await sendWrite(
        'pin-comments',
        { ...values, ...anchor, file },
        (fraction) => (progress.value = fraction),
      )
    } finally {
      progress.hidden = true
    }
  }

  fileInput.onchange = showFileName
  removeButton.onclick = removeFile
  const isSaved = await openForm(dialog, {
    draftKey: `pin.${anchor.revisionId}`,
    itemUrl: getItemUrl('revision', anchor.revisionId),
    save: saveComment,
  })
  if (!isSaved) return
  removeFile()
  await showSavedWrite('comment_sent')
}
