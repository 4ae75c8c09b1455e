import Check from 'lucide-react-native/icons/check'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useSnagWrites } from '../../queries/snags'
import Button from '../common/Button'
import ButtonRow, { ROW_BUTTON } from '../lists/ButtonRow'
import { hasAfterPhoto } from './snagPhotos'

/** The buttons that change a snag's status. `afterPhoto` is the result of `useAfterPhoto`. */
export default function SnagActions({ snag, afterPhoto }) {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const { changeStatus } = useSnagWrites()
  const runAction = (action) => changeStatus(snag, action).catch(showError)
  const closeSnag = () =>
    hasAfterPhoto(snag) ? runAction('close') : afterPhoto.requestPhoto({ closesSnag: true })
  const [action, icon] = snag.status === 'open' ? ['fix', Wrench] : ['reopen', RotateCcw]

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={icon}
        label={t(`snags.actions.${action}`)}
        disabled={afterPhoto.isImporting}
        onPress={() => runAction(action)}
        style={ROW_BUTTON}
      />
      {snag.status !== 'closed' && (
        <Button
          icon={Check}
          label={t('snags.actions.close')}
          isLoading={afterPhoto.isImporting}
          onPress={closeSnag}
          style={ROW_BUTTON}
        />
      )}
    </ButtonRow>
  )
}
