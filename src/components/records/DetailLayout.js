import Footer from '../common/Footer'
import MenuButton from '../common/MenuButton'
import Screen from '../common/Screen'
import ScreenHeader from '../common/ScreenHeader'
import ScrollContent from '../common/ScrollContent'
import SyncNotice from '../sync/SyncNotice'
import LastChange from './LastChange'
import ReadOnlyNotice from './ReadOnlyNotice'

/** The frame of a record's detail screen: header and menu, its notices, `children`, the last change, `footer`. */
export default function DetailLayout({
  title,
  record,
  project,
  menuItems = [],
  onRefresh,
  footer,
  children,
}) {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={project.name}>
        <MenuButton items={menuItems} />
      </ScreenHeader>
      <ScrollContent onRefresh={onRefresh}>
        <ReadOnlyNotice project={project} />
        <SyncNotice record={record} />
        {children}
        <LastChange record={record} />
      </ScrollContent>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  )
}
