import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from './IconButton'
import Row from './Row'
import RowGroup from './RowGroup'
import Sheet from './Sheet'

/** A "more" button and its sheet. `items` holds `{ title, icon, onPress, isDestructive }`; falsy ones are skipped. */
export default function MenuButton({ items, variant }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const shownItems = items.filter(Boolean)
  if (shownItems.length === 0) return null

  function chooseItem(item) {
    setIsOpen(false)
    item.onPress()
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <RowGroup>
            {shownItems.map((item) => (
              <Row key={item.title} {...item} trailing={null} onPress={() => chooseItem(item)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}
