import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import Plus from 'lucide-react-native/icons/plus'
import { ROUTES } from '../../navigation/routeNames'
import Button from '../common/Button'
import Footer from '../common/Footer'
import ButtonRow, { ROW_BUTTON } from './ButtonRow'

/** A tab's add button, which a read-only project lacks, beside its optional `report` of `{ type, label }`. */
export default function ListFooter({ project, addLabel, formRouteName, report }) {
  const navigation = useNavigation()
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
