import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import Svg from 'react-native-svg'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import { ILLUSTRATION_VIEW_BOX } from './illustrations'

export default function TourCard({ name, Illustration, width, isCurrent }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const illustrationHeight = useWindowDimensions().height * 0.34

  return (
    <View aria-hidden={!isCurrent} style={{ width, flexGrow: 1 }}>
      <ScrollView contentContainerStyle={styles.content}>
        <Svg
          width="100%"
          height={illustrationHeight}
          viewBox={ILLUSTRATION_VIEW_BOX}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          aria-hidden
        >
          <Illustration colors={colors} />
        </Svg>
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {t(`tour.${name}.title`)}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t(`tour.${name}.message`)}
        </AppText>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.gutter,
  },
  title: { marginTop: spacing.gutter },
})
