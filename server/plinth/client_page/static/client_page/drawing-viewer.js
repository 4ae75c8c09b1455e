import { showToast } from './messages.js'
import { updatePager } from './pager.js'
import { clamp, PanZoom } from './pan-zoom.js'
import { openPinForm } from './pin-form.js'

const KEY_STEP = 0.02
const DIRECTION_BY_KEY = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] }

const root = document.getElementById('drawing')
const pages = JSON.parse(document.getElementById('pages').textContent)
const pinDialog = document.getElementById('pin-dialog')
const preview = root.querySelector('[data-preview]')
const zoomImage = root.querySelector('[data-zoom-image]')
const newPin = root.querySelector('.new-pin')
const crosshair = root.querySelector('.crosshair')
const state = { pageIndex: 0, selectedNumber: null, keyboardPosition: { x: 0.5, y: 0.5 } }
const panZoom = new PanZoom(root, { onTap: addComment, onChange: loadZoomImage })

function setPosition(element, { x, y }) {
  element.style.left = `${x * 100}%`
  element.style.top = `${y * 100}%`
}

/** The zoom image is megabytes, so it loads only once the client zooms. The preview stays under it. */
function loadZoomImage({ scale }) {
  if (scale === 1 || zoomImage.hasAttribute('src')) return
  zoomImage.src = pages[state.pageIndex].zoomUrl
}

function createPin(comment) {
  const pin = comment.querySelector('.pin').cloneNode(true)
  pin.dataset.number = comment.dataset.number
  setPosition(pin, comment.dataset)
  pin.onclick = () => {
    selectComment(comment.dataset.number)
    comment.focus()
  }
  return pin
}

function selectComment(number) {
  state.selectedNumber = number
  for (const element of document.querySelectorAll('[data-number]')) {
    element.classList.toggle('selected', element.dataset.number === number)
  }
}

function renderPins() {
  const comments = document.querySelectorAll(`.comment[data-page-index="${state.pageIndex}"]`)
  root.querySelector('[data-pins]').replaceChildren(...Array.from(comments, createPin))
  selectComment(state.selectedNumber)
}

function showPage(pageIndex) {
  // The previous page must not stay visible under the pins of this one.
  preview.hidden = pageIndex !== state.pageIndex || preview.hidden
  state.pageIndex = pageIndex
  preview.src = pages[pageIndex].previewUrl
  zoomImage.hidden = true
  zoomImage.removeAttribute('src')
  panZoom.setContentSize(pages[pageIndex])
  updatePager(root, pageIndex, pages.length, showPage)
  renderPins()
}

async function addComment(position) {
  if (!pinDialog || preview.hidden) return
  setPosition(newPin, position)
  newPin.hidden = false
  root.scrollIntoView()
  await openPinForm(pinDialog, {
    revisionId: root.dataset.revisionId,
    pageIndex: state.pageIndex,
    ...position,
  })
  newPin.hidden = true
}

function showComment(comment) {
  const pageIndex = Number(comment.dataset.pageIndex)
  if (pageIndex !== state.pageIndex) showPage(pageIndex)
  selectComment(comment.dataset.number)
  panZoom.centerOn(comment.dataset)
  root.scrollIntoView({ block: 'nearest' })
}

function moveCrosshair([directionX, directionY]) {
  const step = KEY_STEP / panZoom.scale
  const { x, y } = state.keyboardPosition
  state.keyboardPosition = { x: clamp(x + directionX * step, 0, 1), y: clamp(y + directionY * step, 0, 1) }
  setPosition(crosshair, state.keyboardPosition)
}

function handleKey(event) {
  if (event.target !== panZoom.viewport || event.ctrlKey || event.metaKey || event.altKey) return
  if (event.key in DIRECTION_BY_KEY) moveCrosshair(DIRECTION_BY_KEY[event.key])
  else if (event.key === '+' || event.key === '=') panZoom.zoomIn()
  else if (event.key === '-') panZoom.zoomOut()
  else if (event.key === 'Enter') addComment(state.keyboardPosition)
  else return
  event.preventDefault()
  panZoom.centerOn(state.keyboardPosition)
}

for (const image of [preview, zoomImage]) {
  image.onload = () => (image.hidden = false)
  image.onerror = () => showToast('image_failed')
}
panZoom.viewport.addEventListener('keydown', handleKey)
document.addEventListener('regionsrefreshed', renderPins)
document.addEventListener('click', (event) => {
  const comment = event.target.closest('.comment')
  if (comment && !event.target.closest('a')) showComment(comment)
})
setPosition(crosshair, state.keyboardPosition)
showPage(0)
