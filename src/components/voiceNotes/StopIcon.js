import Square from 'lucide-react-native/icons/square'

/** Filled, because an outlined square reads as a checkbox. */
export default function StopIcon({ color }) {
  return <Square size={16} color={color} fill={color} />
}
