import { DOWNLOADS_AREA, getDownloadName } from '../services/localFiles'
import { listReportPhotos, renderReport } from '.'
import { loadImages } from './images'
import { loadReportData } from './loadData'
import { PAGE } from './styles'

const listLogoRequests = ({ hasBranding, studio: { logoUrl } }) =>
  hasBranding && logoUrl
    ? [{ photo: { id: logoUrl, thumbnailUrl: logoUrl, isRetained: true }, size: 'small' }]
    : []

/**
 * Prints the document `type` into the downloads area, and resolves with
 * `{ uri, fileName, missingPhotoCount, isLogoMissing }`, or with null if `signal` aborts first.
 * `onProgress` receives `{ step, fraction }`, where `step` is `records`, `photos` or `pages`.
 */
export async function printReport(services, { type, context, input, signal, onProgress }) {
  const { files, printing } = services.adapters
  onProgress({ step: 'records', fraction: 0.05 })
  const data = await loadReportData(services, type, context.project.id, input)

  const photoRequests = listReportPhotos(type, context, data)
  const logoRequests = listLogoRequests(context)
  const imageUriById = await loadImages(services, [...logoRequests, ...photoRequests], {
    signal,
    onProgress: (fraction) => onProgress({ step: 'photos', fraction: 0.15 + 0.7 * fraction }),
  })
  if (signal.aborted) return null

  onProgress({ step: 'pages', fraction: 0.9 })
  const { html, fileName } = renderReport(type, context, data, {
    imageUriById,
    logoUri: imageUriById.get(context.studio.logoUrl),
    supportsPageRule: printing.supportsPageRule,
  })
  // The phone keeps only the latest document of each type.
  const directoryKey = `reports/${type}`
  await files.deleteDirectory(`${DOWNLOADS_AREA}/${directoryKey}`)
  const localName = getDownloadName(directoryKey, fileName)
  const isMissing = ({ photo }) => !imageUriById.has(photo.id)
  return {
    uri: await printing.printToFile(html, localName, PAGE),
    fileName: localName.split('/').pop(),
    missingPhotoCount: photoRequests.filter(isMissing).length,
    isLogoMissing: logoRequests.some(isMissing),
  }
}
