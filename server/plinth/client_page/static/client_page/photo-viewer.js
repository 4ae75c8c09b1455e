import { getMessage } from './messages.js'
import { updatePager } from './pager.js'
import { PanZoom } from './pan-zoom.js'

const SWIPE_DISTANCE_PX = 50
const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 }

const dialog = document.getElementById('photo-viewer')
const caption = dialog.querySelector('[data-caption]')
const panZoom = new PanZoom(dialog, {
  onSwipe: (distance) => Math.abs(distance) > SWIPE_DISTANCE_PX && stepPhoto(-Math.sign(distance)),
})

function stepPhoto(step) {
  dialog.querySelector(`[data-step="${step}"]`).click()
}

function showPhoto(links, index) {
  const thumbnail = links[index].querySelector('img')
  const placeholder = Object.assign(new Image(), { src: thumbnail.src, alt: '' })
  const image = Object.assign(new Image(), { src: links[index].href, alt: thumbnail.alt })
  image.onload = () => {
    if (image.isConnected) panZoom.setContentSize({ width: image.naturalWidth, height: image.naturalHeight })
  }
  image.onerror = () => {
    image.remove()
    caption.textContent = getMessage('image_failed')
  }
  panZoom.canvas.replaceChildren(placeholder, image)
  panZoom.setContentSize({ width: thumbnail.naturalWidth || 1, height: thumbnail.naturalHeight || 1 })
  caption.textContent = links[index].querySelector('.photo-label')?.textContent ?? ''
  updatePager(dialog, index, links.length, (nextIndex) => showPhoto(links, nextIndex))
}

export function openPhotoViewer(link) {
  const links = [...link.parentElement.querySelectorAll('a')]
  if (!dialog.open) dialog.showModal()
  showPhoto(links, links.indexOf(link))
}

dialog.addEventListener('keydown', (event) => {
  if (event.key in STEP_BY_KEY) stepPhoto(STEP_BY_KEY[event.key])
})
