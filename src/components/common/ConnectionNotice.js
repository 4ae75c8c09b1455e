import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useIsOnline } from '../../queries/session'
import Notice from './Notice'

/** Shows `message` while offline, on a screen whose changes need a connection. */
export default function ConnectionNotice({ message }) {
  return !useIsOnline() && <Notice tone="textMuted" icon={CloudOff} message={message} />
}
