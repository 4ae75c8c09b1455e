import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useMe } from '../../queries/session'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Stats from '../common/Stats'
import StudioLogo from './StudioLogo'

/** The studio's logo and name over its `counts`, each `{ label, value }`. */
export default function StudioProfile({ counts }) {
  const { t } = useTranslation()
  const { studio, user, role } = useMe()

  return (
    <Card isFlush>
      <View style={styles.identity}>
        <StudioLogo size={84} />
        <AppText variant="title" isCentered style={styles.name}>
          {studio.name}
        </AppText>
        <AppText variant="secondary" color="textMuted" isCentered>
          {joinWithDots(user.name, t(`team.roles.${role}`))}
        </AppText>
      </View>
      <Stats items={counts} />
    </Card>
  )
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    padding: spacing.gutter,
    paddingTop: spacing.large,
    paddingBottom: spacing.tiny,
  },
  name: { marginTop: spacing.medium },
})
