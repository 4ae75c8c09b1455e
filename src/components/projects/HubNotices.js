import { StyleSheet } from 'react-native'
import { spacing } from '../../constants/spacing'
import ReadOnlyNotice from '../records/ReadOnlyNotice'
import SyncBanner from '../sync/SyncBanner'

export default function HubNotices({ project }) {
  return (
    <>
      <ReadOnlyNotice project={project} style={styles.notice} />
      <SyncBanner style={styles.notice} />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.medium, marginBottom: spacing.tiny },
})
