import { fireEvent, render, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'
import { I18nextProvider } from 'react-i18next'
import { Platform, View } from 'react-native'
import DateField from '../../src/components/forms/DateField'
import { createI18n } from '../../src/locales'
import { MeContext } from '../../src/queries/session'
import { AppServicesContext } from '../../src/services/contexts'

const IS_IOS = Platform.OS === 'ios'
const me = { studio: { timeZone: 'Asia/Kolkata', countryCode: 'IN', currency: 'INR' } }
const adapters = { DatePicker: (props) => <View testID="date-picker" {...props} /> }

function DueDateForm() {
  const { control } = useForm({ defaultValues: { dueDate: null } })
  return <DateField control={control} name="dueDate" label="Due" minDate="2040-03-05" />
}

function openPicker() {
  render(
    <AppServicesContext value={{ adapters }}>
      <I18nextProvider i18n={createI18n()}>
        <MeContext value={me}>
          <DueDateForm />
        </MeContext>
      </I18nextProvider>
    </AppServicesContext>,
  )
  fireEvent.press(screen.getByRole('button', { name: /^Due/ }))
}

it('fills an empty field with the date that the picker opens on, only on iOS', () => {
  openPicker()

  expect(Boolean(screen.queryByText(/5 March,? 2040/))).toBe(IS_IOS)
})

it('keeps the picker open after a change, only on iOS', () => {
  openPicker()

  fireEvent(screen.getByTestId('date-picker'), 'change', '2040-04-05')

  expect(screen.getByText(/5 April,? 2040/)).toBeOnTheScreen()
  expect(Boolean(screen.queryByTestId('date-picker'))).toBe(IS_IOS)
})
