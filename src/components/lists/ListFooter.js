import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import Plus from 'lucide-react-native/icons/plus'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import Button from '../common/Button'
import Footer from '../common/Footer'
import ButtonRow, { ROW_BUTTON } from './ButtonRow'

/** A tab's add button, which a read-only project lacks, beside its optional `report` of `{ type, label }`. */
export default function ListFooter({ project, addLabel, formRouteName, report }) {
  const navigation = useNavigation()
  // An open detail pane has the screen's primary action.
  const addVariant = useDetailPane().selectedId ? 'secondary' : 'primary'
  const projectId = project.id
  if (project.readOnlyReason && !report) return null

  return (
    <Footer>
      <ButtonRow>
        {report && (
          <Button
            variant="secondary"
            icon={FileText}
            label={report.label}
            onPress={() => navigation.navigate(ROUTES.report, { type: report.type, projectId })}
            style={ROW_BUTTON}
          />
        )}
        {!project.readOnlyReason && (
          <Button
            variant={addVariant}
            icon={Plus}
            label={addLabel}
            onPress={() => navigation.navigate(formRouteName, { projectId })}
            style={ROW_BUTTON}
          />
        )}
      </ButtonRow>
    </Footer>
  )
}
