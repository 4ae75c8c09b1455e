import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { createReportContext } from '../reports'
import { printReport } from '../reports/printReport'
import { useAppServices, useMemberServices } from '../services/contexts'
import { useMe } from './session'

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
  return { ...mutation, progress }
}
