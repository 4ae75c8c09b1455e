import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { REQUEST_TIMEOUT_MS } from '../constants/config'
import { TransientError } from '../services/api/errors'
import { useAdapters, useMemberServices } from '../services/contexts'
import { resolveWithin } from '../utils/async'

const SETTINGS_KEY = ['device']
const PERMISSION_KEY = ['device-permission']
const REGISTRATION_KEY = ['device-registration']

/** Without a connection to APNs, iOS neither returns a token nor fails. */
async function getPushToken(push) {
  const token = await resolveWithin(push.getToken(), REQUEST_TIMEOUT_MS)
  if (!token) throw new TransientError('timeout', `No push token in ${REQUEST_TIMEOUT_MS} ms.`)
  return token
}

const registerToken = (api, push, token) =>
  api.put('/device', { body: { platform: push.platform, token, alertsOn: true } })

/** Returns `{ isAvailable, isOn, isBlocked }`. `isBlocked` means on, but denied in the system settings. */
export function useAlertSettings() {
  const { api } = useMemberServices()
  const { push } = useAdapters()
  const { data: settings } = useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.get('/device'),
    enabled: push.isSupported,
  })
  const isOn = settings?.alertsOn ?? false
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.hasPermission(),
    enabled: isOn,
    meta: { isTemporary: true },
  })
  return {
    isAvailable: settings?.availablePlatforms.includes(push.platform) ?? false,
    isOn,
    isBlocked: isOn && hasPermission === false,
  }
}

/** Returns the mutation that turns this session's alerts on or off. The permission is the caller's to ask. */
export function useSetAlerts() {
  const { api, queryClient } = useMemberServices()
  const { push } = useAdapters()
  return useMutation({
    mutationFn: async (isOn) =>
      isOn ? registerToken(api, push, await getPushToken(push)) : api.delete('/device'),
    async onSuccess(settings) {
      // A fetch that began when the permission dialog closed would bring the old value back.
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY })
      queryClient.setQueryData(SETTINGS_KEY, settings)
      await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY })
    },
  })
}

/** Keeps the server's push token current. As a query, it runs again on each foreground and reconnect. */
export function usePushTokenSync() {
  const { api, queryClient } = useMemberServices()
  const { push } = useAdapters()
  const { isOn } = useAlertSettings()

  useQuery({
    queryKey: REGISTRATION_KEY,
    enabled: isOn,
    meta: { isTemporary: true },
    /** Resolves with the token that the server has. */
    async queryFn() {
      const token = await getPushToken(push)
      const isStillOn = queryClient.getQueryData(SETTINGS_KEY)?.alertsOn
      if (!isStillOn) return null
      if (token !== queryClient.getQueryData(REGISTRATION_KEY)) await registerToken(api, push, token)
      return token
    },
  })

  useEffect(() => {
    if (!isOn) return
    // `getToken` also emits the token, so a fetch that is in progress must not be restarted.
    return push.subscribeToToken((token) => {
      if (token === queryClient.getQueryData(REGISTRATION_KEY)) return
      queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY }, { cancelRefetch: false })
    })
  }, [isOn, push, queryClient])
}
