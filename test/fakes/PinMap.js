import { View } from 'react-native'

/** A test reads `pin` and `focus` from its props, and fires `move` and `dragStart` on it. */
export default function PinMap(props) {
  return <View testID="pin-map" {...props} />
}
