import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { createReportContext } from '../reports'
import { printReport } from '../reports/printReport'
import { getListKey } from '../services/cache/recordCache'
import { useAppServices, useMemberServices } from '../services/contexts'
import { useIsUnsent } from './records'
import { useMe } from './session'
import { snagResource, useSnags } from './snags'

/** Returns the mutation that prints the document `type` from an input, with its `progress`. Unmounting aborts it. */
export function usePrintReport(type, project) {
  const { adapters, i18n } = useAppServices()
  const { api, outbox } = useMemberServices()
  const { studio, plan } = useMe()
  const [progress, setProgress] = useState({ step: 'records', fraction: 0 })
  const controllerRef = useRef(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  const mutation = useMutation({
    mutationFn(input) {
      controllerRef.current = new AbortController()
      const { signal } = controllerRef.current
      const context = createReportContext({ i18n, studio, plan, project, now: new Date() })
      return printReport({ adapters, api, outbox }, { type, context, input, signal, onProgress: setProgress })
    },
  })

  function cancelPrinting() {
    controllerRef.current?.abort()
    mutation.reset()
  }

  return { ...mutation, progress, cancelPrinting }
}

/** `useSnags`, except that unsent snags alone are no data: they would print as if they were the whole list. */
export function useCompleteSnags(projectId) {
  const { queryClient } = useMemberServices()
  const query = useSnags(projectId)
  const isProjectUnsent = useIsUnsent(projectId)
  const hasServerList = Boolean(queryClient.getQueryData(getListKey(snagResource.name, projectId)))
  return { ...query, data: hasServerList || isProjectUnsent ? query.data : undefined }
}
