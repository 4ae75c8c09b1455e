import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'

/** The hub's underlined tabs. The selected one is scrolled to the centre. */
export default function HubTabs({ names, selectedName, onSelect }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const scrollViewRef = useRef(null)
  const hasScrolledRef = useRef(false)
  const [viewportWidth, setViewportWidth] = useState(0)
  const [centerByName, setCenterByName] = useState({})
  const selectedCenter = centerByName[selectedName]

  useEffect(() => {
    if (!selectedCenter || !viewportWidth) return
    const x = Math.max(0, selectedCenter - viewportWidth / 2)
    scrollViewRef.current.scrollTo({ x, animated: hasScrolledRef.current })
    hasScrolledRef.current = true
  }, [selectedCenter, viewportWidth])

  const storeCenter = (name, { x, width }) =>
    setCenterByName((centers) => ({ ...centers, [name]: x + width / 2 }))

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={[styles.strip, { backgroundColor: colors.background, borderBottomColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {names.map((name) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === selectedName}
          onPress={() => onSelect(name)}
          onLayout={({ nativeEvent }) => storeCenter(name, nativeEvent.layout)}
          style={styles.tab}
        >
          <AppText
            variant="strong"
            color={name === selectedName ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.5}
          >
            {t(`hub.tabs.${name}`)}
          </AppText>
          {name === selectedName && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
        </Touchable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: spacing.gutter - spacing.medium },
  tab: { minHeight: 48, justifyContent: 'center', paddingHorizontal: spacing.medium },
  underline: { position: 'absolute', left: spacing.medium, right: spacing.medium, bottom: 0, height: 3 },
})
