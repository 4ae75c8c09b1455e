import Row from './Row'
import RowGroup from './RowGroup'
import Sheet from './Sheet'

/** A sheet that closes when one of its `actions`, each a Row's props, is pressed. Other props go to Sheet. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose()
    action.onPress()
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <Row key={action.title} {...action} trailing={null} onPress={() => runAction(action)} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
