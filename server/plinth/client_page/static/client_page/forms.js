import { getMessage } from './messages.js'
import { fetchDocument } from './requests.js'

const NAME_KEY = 'plinth.name'
const CONFLICT_CODES = ['newer_version_exists', 'already_decided', 'item_not_sent']

// Holds the values for this page view when the browser blocks `localStorage`.
const unstoredValues = new Map()

function readValue(key) {
  try {
    return unstoredValues.get(key) ?? localStorage.getItem(key) ?? ''
  } catch {
    return ''
  }
}

function storeValue(key, value) {
  try {
    if (value) localStorage.setItem(key, value)
    else localStorage.removeItem(key)
  } catch {
    unstoredValues.set(key, value)
  }
}

function createTextElement(tagName, text) {
  return Object.assign(document.createElement(tagName), { textContent: text })
}

function clearErrors(form) {
  form.querySelector('.form-error').replaceChildren()
  for (const error of form.querySelectorAll('.field-error')) error.remove()
  for (const field of form.querySelectorAll('[aria-invalid]')) field.removeAttribute('aria-invalid')
}

function validateRequiredFields(form) {
  const emptyFields = [...form.querySelectorAll('[required]')].filter((field) => !field.value.trim())
  for (const field of emptyFields) {
    const error = createTextElement(
      'small',
      getMessage(field.name === 'responderName' ? 'name_required' : 'comment_required'),
    )
    error.className = 'field-error'
    field.setAttribute('aria-invalid', 'true')
    field.after(error)
  }
  emptyFields[0]?.focus()
  return emptyFields.length === 0
}

function prepareNameField(form) {
  const name = readValue(NAME_KEY)
  const field = form.querySelector('[data-name-field]')
  const knownName = form.querySelector('[data-known-name]')
  if (name) form.elements.responderName.value = name
  field.hidden = Boolean(name)
  knownName.hidden = !name
  knownName.firstElementChild.textContent = getMessage('responding_as').replace('{name}', () => name)
  knownName.lastElementChild.onclick = () => {
    field.hidden = false
    knownName.hidden = true
    form.elements.responderName.select()
  }
}

/** Shows who decided, or the link to the newer version, as the item's current page describes it. */
async function showConflict(dialog, itemUrl) {
  dialog.classList.add('conflict')
  dialog.addEventListener('close', () => location.reload(), { once: true })
  // The error's message is already shown, and closing the dialog reloads the page, so a failure loses nothing.
  const itemDocument = await fetchDocument(itemUrl).catch(() => null)
  const help = itemDocument?.getElementById('conflict-help')
  if (help) dialog.querySelector('.form-error').append(help.content)
}

/**
 * Opens the form in `dialog`, and resolves to whether `save` succeeded before it closed.
 * The text area is stored under `draftKey` until then. `itemUrl` is the page of the item that `save` acts on.
 */
export function openForm(dialog, { save, draftKey, itemUrl }) {
  const form = dialog.querySelector('form')
  const textArea = form.querySelector('textarea')
  const buttons = form.querySelectorAll('.button-row button')
  const storageKey = `plinth.draft.${draftKey}`
  const setBusy = (isBusy) => {
    for (const button of buttons) button.disabled = isBusy
    dialog.oncancel = () => !isBusy
  }

  clearErrors(form)
  prepareNameField(form)
  if (textArea) {
    textArea.value = readValue(storageKey)
    textArea.oninput = () => storeValue(storageKey, textArea.value)
  }
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.onclose = () => resolve(false)
    form.onsubmit = async (event) => {
      event.preventDefault()
      clearErrors(form)
      if (!validateRequiredFields(form)) return
      const values = Object.fromEntries(new FormData(form))
      storeValue(NAME_KEY, values.responderName.trim())
      setBusy(true)
      try {
        await save?.(values)
        storeValue(storageKey, '')
        resolve(true)
        dialog.close()
      } catch (error) {
        // Browsers let a second Escape close a busy dialog.
        if (!dialog.open) dialog.showModal()
        form.querySelector('.form-error').append(createTextElement('strong', getMessage(error.code)))
        if (CONFLICT_CODES.includes(error.code)) await showConflict(dialog, itemUrl)
      } finally {
        setBusy(false)
      }
    }
  })
}

/** Resolves to the stored name, asking for it the first time, or to '' if the client declines. */
export async function requestName() {
  if (!readValue(NAME_KEY)) await openForm(document.getElementById('name-dialog'), {})
  return readValue(NAME_KEY)
}
