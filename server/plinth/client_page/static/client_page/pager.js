/** Shows `index` of `count` in the pager of `root`, whose buttons call `showIndex`. */
export function updatePager(root, index, count, showIndex) {
  root.querySelector('[data-pager]').hidden = count === 1
  root.querySelector('[data-position]').textContent = `${index + 1} / ${count}`
  for (const button of root.querySelectorAll('[data-step]')) {
    button.onclick = () => showIndex((index + Number(button.dataset.step) + count) % count)
  }
}
