import { useState } from 'react'
import { useFeedback } from '../../hooks/useFeedback'
import OptionRow from '../common/OptionRow'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'

/**
 * A setting that shows its `value`, and opens its `options` of `{ value, label }` in a sheet.
 * `getDetail(value)` returns an option's second line.
 */
export default function ChoiceRow({ icon, title, message, options, getDetail, value, onChange, isReadOnly }) {
  const { showError } = useFeedback()
  const [isOpen, setIsOpen] = useState(false)

  async function chooseOption(option) {
    setIsOpen(false)
    try {
      await onChange(option.value)
    } catch (error) {
      showError(error, () => chooseOption(option))
    }
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} message={message} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                isSelected={option.value === value}
                title={option.label}
                subtitle={getDetail?.(option.value)}
                onPress={() => chooseOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}
