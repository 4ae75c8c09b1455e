import Copy from 'lucide-react-native/icons/copy'
import ExternalLink from 'lucide-react-native/icons/external-link'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useMe } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { buildWhatsappUrl } from '../../utils/phoneNumbers'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Card from '../common/Card'
import IconButton from '../common/IconButton'
import ButtonRow, { ROW_BUTTON } from '../lists/ButtonRow'

/** The project's link, and the ways to send it. The message is in the studio's language. */
export default function ClientLinkSharing({ project }) {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const { showToast, showError } = useFeedback()
  const { studio } = useMe()
  const url = project.clientLinkUrl
  const message = t('clientLink.message', {
    lng: studio.language,
    project: project.name,
    studio: studio.name,
    url,
  })

  const copyLink = () => sharing.copyText(url).then(() => showToast(t('clientLink.copied')), showError)
  const openUrl = (target) => sharing.openUrl(target).catch(showError)

  return (
    <>
      <Card style={styles.link}>
        <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle" selectable style={styles.url}>
          {url}
        </AppText>
        <IconButton icon={Copy} variant="raised" label={t('clientLink.copy')} onPress={copyLink} />
      </Card>
      <Button
        icon={MessageCircle}
        label={t('clientLink.whatsapp')}
        onPress={() => openUrl(buildWhatsappUrl(project.clientWhatsapp, message))}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          icon={Share}
          label={t('common.share')}
          onPress={() => sharing.shareText(message).catch(showError)}
          style={ROW_BUTTON}
        />
        <Button
          variant="secondary"
          isCompact
          icon={ExternalLink}
          label={t('clientLink.open')}
          onPress={() => openUrl(url)}
          style={ROW_BUTTON}
        />
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.small,
    paddingRight: spacing.small,
  },
  url: { flex: 1 },
})
