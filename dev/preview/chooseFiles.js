/** Opens the browser's file chooser, and resolves with the chosen files. */
export function chooseFiles({ accept, multiple = false }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple })
    input.onchange = input.oncancel = () => resolve([...input.files])
    input.click()
  })
}
