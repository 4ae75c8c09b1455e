import { openForm, requestName } from './forms.js'
import { showToast } from './messages.js'
import { fetchDocument, getItemUrl, sendWrite, showSavedWrite } from './requests.js'
import { choosePhotos } from './uploads.js'

function copySummaryLine(source) {
  const line = document.createElement('p')
  line.className = source.className
  line.append(...(source.querySelector('a') ?? source).cloneNode(true).childNodes)
  return line
}

/** The dialog shows and sends the item as it is now, even if the page behind it is refreshed. */
async function openDecision(button, decision) {
  const { itemType, itemId, itemVersion } = button.parentElement.dataset
  const dialog = document.getElementById(`${decision}-dialog`)
  const summaries = [...button.closest('[data-item]').querySelectorAll('[data-summary]')]
  const currentSummaries = summaries.filter((summary) => !summary.closest('[data-list]'))
  dialog.querySelector('.summary').replaceChildren(...currentSummaries.map(copySummaryLine))
  const isSaved = await openForm(dialog, {
    draftKey: `${decision}.${itemId}`,
    itemUrl: getItemUrl(itemType, itemId),
    save: (values) => sendWrite('respond', { ...values, itemType, itemId, itemVersion, decision }),
  })
  if (!isSaved) return
  await showSavedWrite(decision === 'approve' ? 'approved' : 'change_sent')
  document.querySelector('main').focus({ preventScroll: true })
}

async function saveTodo(checkbox) {
  const done = checkbox.checked
  checkbox.setAttribute('aria-busy', 'true')
  try {
    const responderName = await requestName()
    if (responderName) await sendWrite(`todos/${checkbox.dataset.todoId}`, { done, responderName })
    else checkbox.checked = !done
  } catch (error) {
    checkbox.checked = !done
    showToast(error.code)
  } finally {
    checkbox.removeAttribute('aria-busy')
  }
}

async function showMore(link) {
  const section = link.closest('section')
  link.setAttribute('aria-busy', 'true')
  try {
    const nextSection = (await fetchDocument(link.href)).getElementById(section.id)
    // A record added since the last page shifts rows that are already shown into this one.
    const rows = [...nextSection.querySelectorAll('article')].filter(
      (row) => !document.getElementById(row.id),
    )
    section.querySelector('[data-list]').append(...rows)
    const nextLink = nextSection.querySelector('.more')
    if (nextLink) link.href = nextLink.getAttribute('href')
    else link.remove()
    rows[0]?.setAttribute('tabindex', '-1')
    rows[0]?.focus({ preventScroll: true })
  } catch (error) {
    showToast(error.code)
  } finally {
    link.removeAttribute('aria-busy')
  }
}

function showPhoto(link) {
  import('./photo-viewer.js').then(
    ({ openPhotoViewer }) => openPhotoViewer(link),
    () => showToast('network_error'),
  )
}

const HANDLERS_BY_ACTION = {
  approve: (button) => openDecision(button, 'approve'),
  'request-change': (button) => openDecision(button, 'change'),
  'add-photo': choosePhotos,
  'open-photo': showPhoto,
  'show-more': showMore,
  'close-dialog': (button) => button.closest('dialog').close(),
}

document.addEventListener('click', (event) => {
  const control = event.target.closest('[data-action], [aria-busy]')
  if (!control) return
  event.preventDefault()
  if (!control.hasAttribute('aria-busy')) HANDLERS_BY_ACTION[control.dataset.action](control)
})

document.addEventListener('change', (event) => {
  if (event.target.matches('[data-todo-id]')) saveTodo(event.target)
})
