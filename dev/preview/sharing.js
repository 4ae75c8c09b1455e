const copyText = (text) => navigator.clipboard.writeText(text)

/** Shared text goes to the clipboard, and a shared file is downloaded. */
export const sharing = {
  copyText,
  shareText: copyText,

  async shareFile(uri) {
    const [href, fileName = ''] = uri.split('#')
    Object.assign(document.createElement('a'), { href, download: decodeURIComponent(fileName) }).click()
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener')
  },

  async openSettings() {
    console.info('A phone would open its system settings.')
  },
}
