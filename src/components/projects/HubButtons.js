import { View } from 'react-native'
import Button from '../common/Button'
import ButtonRow, { ROW_BUTTON } from '../lists/ButtonRow'

/** "Share client link" and "Set site pin". `actions` comes from `useProjectActions`. */
export default function HubButtons({ actions: { shareLink, openPin }, style }) {
  const renderButton = ({ icon, title, onPress }) => (
    <Button variant="secondary" isCompact icon={icon} label={title} onPress={onPress} style={ROW_BUTTON} />
  )
  return (
    <View style={style}>
      <ButtonRow>
        {renderButton(shareLink)}
        {openPin && renderButton(openPin)}
      </ButtonRow>
    </View>
  )
}
