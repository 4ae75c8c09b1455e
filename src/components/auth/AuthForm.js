import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import FormScreen from '../forms/FormScreen'
import AuthHeader from './AuthHeader'
import AuthLayout, { AUTH_COLUMN_STYLE } from './AuthLayout'

/** A narrow form under a large title. `header` defaults to a back button. */
export default function AuthForm({ header = <AuthHeader />, title, message, footer, children }) {
  return (
    <AuthLayout>
      <FormScreen header={header} footer={<View style={AUTH_COLUMN_STYLE}>{footer}</View>}>
        <View style={[AUTH_COLUMN_STYLE, styles.fields]}>
          <View style={styles.titles}>
            <AppText variant="display" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </View>
          {children}
        </View>
      </FormScreen>
    </AuthLayout>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  titles: { marginBottom: spacing.tiny },
})
