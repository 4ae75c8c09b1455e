import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import BadgeRow from './BadgeRow'

const MAX_TITLE_LENGTH = 70

/** A detail screen's `badges` and main text. A long `text` is set smaller, so that it reads as a paragraph. */
export default function ItemHeading({ text, badges }) {
  return (
    <View style={styles.heading}>
      <BadgeRow testID="item-badges">{badges}</BadgeRow>
      <AppText selectable variant={text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.small },
})
