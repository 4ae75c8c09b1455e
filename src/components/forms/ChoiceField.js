import { useController } from 'react-hook-form'
import Chips from '../common/Chips'
import Field from './Field'

/** One of a few `options` of `{ value, label }`, as chips. */
export default function ChoiceField({ control, name, label, hint, options }) {
  const { value, onChange } = useController({ control, name }).field
  return (
    <Field label={label} hint={hint}>
      <Chips isWrapped options={options} value={value} onChange={onChange} />
    </Field>
  )
}
