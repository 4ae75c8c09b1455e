import { ApiError } from '../../src/services/api/errors'
import { sendOperation } from '../../src/services/outbox/requests'

test('a file that the server has purged is uploaded again', async () => {
  const refusal = new ApiError(400, { code: 'validation_error', fieldErrors: { mediaId: ['not_found'] } })
  const api = {
    upload: jest.fn().mockResolvedValue({ id: 'media-1' }),
    post: jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue({ id: 'revision-1' }),
  }
  const operation = {
    type: 'create',
    resource: 'revisions',
    recordId: 'revision-1',
    body: { mediaId: 'media-1' },
    upload: { path: '/media', fields: { id: 'media-1' }, localName: 'plan.pdf' },
    isUploaded: true,
  }

  const record = await sendOperation(
    { api, files: { hasFile: () => true }, onUploaded: jest.fn() },
    operation,
  )

  expect(record).toEqual({ id: 'revision-1' })
  expect(api.upload).toHaveBeenCalledTimes(1)
})
