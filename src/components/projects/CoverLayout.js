import { useIsFocused, useNavigation } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TOUCH_TARGET, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import MenuButton from '../common/MenuButton'
import VisitList from '../visits/VisitList'
import HubCover, { COVER_HEIGHT } from './HubCover'
import HubNotices from './HubNotices'

const BAR_HEIGHT = TOUCH_TARGET + 2 * spacing.small

/**
 * The hub's Visits tab on a phone. The cover and `tabs` scroll with the list. The top bar turns solid when
 * the panel reaches it, and holds a copy of `tabs` once they have scrolled under it.
 */
export default function CoverLayout({ project, actions, tabs }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { top } = useSafeAreaInsets()
  const [tabsOffset, setTabsOffset] = useState(Infinity)
  const [isBarSolid, setIsBarSolid] = useState(false)
  const [areTabsPinned, setAreTabsPinned] = useState(false)
  const isOverPhoto = Boolean(project.coverUrl) && !isBarSolid
  const buttonVariant = isOverPhoto ? 'overlay' : 'card'

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsBarSolid(contentOffset.y + BAR_HEIGHT > COVER_HEIGHT)
    setAreTabsPinned(contentOffset.y + top + BAR_HEIGHT > tabsOffset)
  }

  const header = (
    <View style={styles.listHeader}>
      <HubCover
        project={project}
        actions={actions}
        onLayout={({ nativeEvent }) => setTabsOffset(nativeEvent.layout.height)}
      />
      <View aria-hidden={areTabsPinned}>{tabs}</View>
      <HubNotices project={project} />
    </View>
  )

  return (
    <View style={styles.container}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View style={styles.overlay}>
        <View
          style={[
            styles.bar,
            { paddingTop: top + spacing.small },
            isBarSolid && { backgroundColor: colors.background },
          ]}
        >
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant={buttonVariant}
            onPress={() => navigation.goBack()}
          />
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
            {isBarSolid && project.name}
          </AppText>
          <MenuButton items={actions.menuItems} variant={buttonVariant} />
        </View>
        {areTabsPinned && tabs}
      </View>
      <VisitList project={project} ListHeaderComponent={header} onScroll={handleScroll} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The negative margin cancels the list's padding, so that the cover reaches the screen's edges.
  listHeader: { marginHorizontal: spacing.medium / 2 - spacing.gutter, marginBottom: spacing.small },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  title: { flex: 1 },
})
