import Building from 'lucide-react-native/icons/building'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import House from 'lucide-react-native/icons/house'
import Plus from 'lucide-react-native/icons/plus'
import User from 'lucide-react-native/icons/user'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import AppText from '../components/common/AppText'
import PlinthMark from '../components/common/PlinthMark'
import Touchable from '../components/common/Touchable'
import { radius, spacing } from '../constants/spacing'
import { useTheme } from '../hooks/useTheme'
import { ROUTES } from './routeNames'

const ITEMS = [
  { name: ROUTES.overview, icon: House, labelKey: 'navigation.overview' },
  { name: ROUTES.projects, icon: Building, labelKey: 'navigation.projects' },
  { name: ROUTES.visitForm, icon: Plus, labelKey: 'navigation.logVisit', isAction: true },
  { name: ROUTES.insights, icon: ChartColumn, labelKey: 'navigation.insights' },
  { name: ROUTES.studio, icon: User, labelKey: 'navigation.studio' },
]

/** The bottom bar of a phone, or with `isVertical` the side navigation of a tablet. */
export default function MainMenu({ activeTab, isVertical, onOpenTab, onLogVisit }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const layoutStyle = isVertical
    ? [styles.side, { paddingTop: insets.top + spacing.gutter }]
    : [styles.bottom, { paddingBottom: insets.bottom }]

  return (
    <View
      role="navigation"
      style={[layoutStyle, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {isVertical && <PlinthMark width={64} color="text" />}
      {ITEMS.map(({ name, icon: Icon, labelKey, isAction }) => {
        const color = name === activeTab ? 'accentText' : 'textMuted'
        return (
          <Touchable
            key={name}
            role={isAction ? 'button' : 'tab'}
            aria-selected={isAction ? undefined : name === activeTab}
            onPress={isAction ? onLogVisit : () => onOpenTab(name)}
            style={[styles.item, !isVertical && styles.bottomItem]}
          >
            <View style={[styles.icon, isAction && { backgroundColor: colors.accent }]}>
              <Icon size={isAction ? 20 : 22} color={colors[isAction ? 'onAccent' : color]} />
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bottom: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  side: { width: 92, alignItems: 'center', gap: spacing.medium, borderRightWidth: StyleSheet.hairlineWidth },
  item: { alignSelf: 'stretch', alignItems: 'center', gap: 2, paddingTop: spacing.small, paddingBottom: 6 },
  bottomItem: { flex: 1 },
  icon: { width: 46, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})
