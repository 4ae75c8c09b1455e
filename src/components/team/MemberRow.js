import Mail from 'lucide-react-native/icons/mail'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { getInitials } from '../../utils/text'
import ActionSheet from '../common/ActionSheet'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Row from '../common/Row'
import { useMemberActions } from './useMemberActions'

const TONE_BY_STATUS = {
  readOnly: 'warning',
  sending: 'textMuted',
  sent: 'info',
  failed: 'danger',
  expired: 'warning',
}

function getStatus({ invite, isReadOnly }) {
  if (invite) return invite.isExpired ? 'expired' : invite.mailStatus
  return isReadOnly ? 'readOnly' : 'active'
}

function Avatar({ member }) {
  const { colors } = useTheme()
  const color = member.role === 'owner' ? 'accentText' : 'textMuted'
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getTint(colors[color]) }]}>
      {member.invite ? (
        <Mail size={20} color={colors[color]} />
      ) : (
        <AppText variant="strong" color={color} maxFontSizeMultiplier={1}>
          {getInitials(member.name)}
        </AppText>
      )}
    </View>
  )
}

/** A member or an invite, with its role and status. It opens what the owner can do about it. */
export default function MemberRow({ member }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate, getDate } = useFormat()
  const { actions, isPending } = useMemberActions(member)
  const [isOpen, setIsOpen] = useState(false)
  const { name, email, role, invite } = member
  const status = getStatus(member)
  const detail = invite
    ? t(`team.inviteDetails.${status}`, { date: formatDate(getDate(invite.expiresAt)) })
    : email
  const subtitle = [t(`team.roles.${role}`), detail].join('\n')
  // An active member has no badge, so that the exceptions are noticed and the row shows its chevron.
  const badge =
    status === 'active' ? undefined : (
      <Badge tone={TONE_BY_STATUS[status]} label={t(`team.statuses.${status}`)} />
    )

  return (
    <>
      <Row
        leading={<Avatar member={member} />}
        title={name || email}
        subtitle={subtitle}
        badge={isPending ? <ActivityIndicator color={colors.textMuted} /> : badge}
        onPress={actions.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <ActionSheet
          title={name || email}
          message={subtitle}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
})
