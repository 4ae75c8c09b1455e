import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import ActionSheet from './ActionSheet'
import IconButton from './IconButton'

/** A "more" button and its sheet. `items` holds `{ title, icon, onPress, isDestructive }`; falsy ones are skipped. */
export default function MenuButton({ items, variant }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const shownItems = items.filter(Boolean)
  if (shownItems.length === 0) return null

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet actions={shownItems} onClose={() => setIsOpen(false)} />}
    </>
  )
}
