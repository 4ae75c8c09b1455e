import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useMe } from '../../queries/session'

/** Returns whether the signed-in member's role has changed. Call it above the navigator that a change remounts. */
export function useHasRoleChanged(me) {
  const [previous, setPrevious] = useState({ hasChanged: false })
  if (me?.memberId !== previous.memberId || me?.role !== previous.role) {
    setPrevious({ memberId: me?.memberId, role: me?.role, hasChanged: me?.memberId === previous.memberId })
  }
  return previous.hasChanged
}

/** Confirms an ownership transfer to the former owner and to the new one. */
export function useRoleChangeToast(hasRoleChanged) {
  const { t } = useTranslation()
  const { showToast } = useFeedback()
  const { role, studio } = useMe()
  const announceRole = useEffectEvent(() => showToast(t(`team.roleChanged.${role}`, { studio: studio.name })))

  useEffect(() => {
    if (hasRoleChanged) announceRole()
  }, [hasRoleChanged])
}
