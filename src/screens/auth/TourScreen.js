import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import AuthHeader from '../../components/auth/AuthHeader'
import { AUTH_COLUMN_STYLE } from '../../components/auth/AuthLayout'
import Button from '../../components/common/Button'
import Footer from '../../components/common/Footer'
import Screen from '../../components/common/Screen'
import {
  ApprovalsIllustration,
  OverviewIllustration,
  PinIllustration,
  VisitsIllustration,
} from '../../components/tour/illustrations'
import PageDots from '../../components/tour/PageDots'
import TourCard from '../../components/tour/TourCard'
import { usePreference } from '../../queries/session'

const CARDS = [
  { name: 'visits', Illustration: VisitsIllustration },
  { name: 'pin', Illustration: PinIllustration },
  { name: 'approvals', Illustration: ApprovalsIllustration },
  { name: 'overview', Illustration: OverviewIllustration },
]

/** The only route after a studio is created. Settings also pushes it. */
export default function TourScreen({ navigation }) {
  const { t } = useTranslation()
  const [, setIsTourPending] = usePreference('isTourPending')
  const isMotionReduced = useReducedMotion()
  const pagerRef = useRef(null)
  const [pageWidth, setPageWidth] = useState(0)
  const [pageIndex, setPageIndex] = useState(0)
  const isLastPage = pageIndex >= CARDS.length - 1

  const finishTour = () => (navigation.canGoBack() ? navigation.goBack() : setIsTourPending(false))
  const scrollToPage = (index, animated) => pagerRef.current.scrollTo({ x: index * pageWidth, animated })

  return (
    <Screen>
      <AuthHeader>
        <Button label={t('tour.skip')} variant="link" isCompact onPress={finishTour} />
      </AuthHeader>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
        style={styles.pager}
      >
        {pageWidth > 0 &&
          CARDS.map((card, index) => (
            <TourCard key={card.name} {...card} width={pageWidth} isCurrent={index === pageIndex} />
          ))}
      </ScrollView>
      <PageDots pageIndex={pageIndex} pageCount={CARDS.length} />
      <Footer>
        <Button
          label={t(isLastPage ? 'tour.finish' : 'tour.next')}
          style={AUTH_COLUMN_STYLE}
          onPress={isLastPage ? finishTour : () => scrollToPage(pageIndex + 1, !isMotionReduced)}
        />
      </Footer>
    </Screen>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
})
