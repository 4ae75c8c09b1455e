import { launchCameraAsync } from 'expo-image-picker'
import { photos } from '../../src/adapters/photos'

jest.mock('expo-image', () => ({}))
jest.mock('expo-image-manipulator', () => ({}))
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn() }))

it('rejects with storage_denied when the camera is refused the storage permission', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' })

  await expect(photos.takePhoto()).rejects.toMatchObject({ code: 'storage_denied' })
})

it('rejects with any other camera error unchanged', async () => {
  const error = { code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' }
  launchCameraAsync.mockRejectedValue(error)

  await expect(photos.takePhoto()).rejects.toBe(error)
})
