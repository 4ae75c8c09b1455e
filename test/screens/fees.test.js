import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, resizeToTablet, restartApp } from '../renderApp'

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1))
}

const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const readStorage = (phone) => [...phone.adapters.storage.rows.values()].join()

/** Returns a phone whose studio has a fee of 10,000 with 4,000 paid, and the `params` that open that fee. */
function createFeePhone({ me, clientWhatsapp = '+919876543210' } = {}) {
  const project = buildRecord('Project', {
    name: 'Baner Residence',
    clientName: 'Shah & Sons',
    clientWhatsapp,
  })
  const fee = buildRecord('FeeStage', {
    projectId: project.id,
    title: 'Site supervision',
    amount: '10000.00',
    paidAmount: '4000.00',
    balance: '6000.00',
    dueDate: '2020-01-04',
  })
  const phone = createPhone({ me, records: { projects: [project], fees: [fee] } })
  return { ...phone, params: { projectId: project.id, id: fee.id } }
}

async function recordPayment(amount) {
  await pressButton('Record payment')
  await fillField('Amount received', amount)
  await pressButton('Save payment')
}

async function openFeeOffline(phone) {
  await renderApp(phone, ROUTES.fee, phone.params)
  await screen.findByText(/^Nothing received yet/)
  act(() => phone.adapters.network.setConnected(false))
}

it('shows the edited amount of an unsent fee stage as its balance', async () => {
  const phone = createFeePhone()
  await renderApp(phone, ROUTES.project, { projectId: phone.params.projectId, tab: 'fees' })
  await screen.findByText('Site supervision')
  act(() => phone.adapters.network.setConnected(false))
  await pressButton('Add')
  await fillField('Stage name', 'Handover')
  await fillField('Amount', '500')
  await pressButton(/^Due date/)
  act(() => screen.getByTestId('date-picker').props.onChange('2027-03-30'))
  await pressButton('Save fee stage')
  await pressButton(/Handover/)

  await pressButton('More options')
  await pressButton('Edit')
  await fillField('Amount', '750')
  await pressButton('Save fee stage')

  await screen.findByText(/^₹0 received of ₹750/)
  expect(screen.queryByText('₹500')).toBeNull()
})

it('opens the first unpaid fee stage beside the list on a tablet', async () => {
  const phone = createFeePhone()
  const { projectId } = phone.params
  const paidValues = { projectId, title: 'Concept design', balance: '0.00', dueDate: '2019-01-04' }
  phone.api.records.fees.push(buildRecord('FeeStage', paidValues))
  await renderApp(phone, ROUTES.project, { projectId, tab: 'fees' })

  resizeToTablet()

  expect(await screen.findByRole('heading', { name: 'Site supervision' })).toBeOnTheScreen()
})

describe('payments', () => {
  it('refuses more than the balance less unsent payments', async () => {
    await openFeeOffline(createFeePhone())
    await recordPayment('5,000')
    await screen.findByText('Updates after sync')

    await recordPayment('1,500')

    expect(await screen.findByText('Only ₹1,000 is left to pay on this stage.')).toBeOnTheScreen()
  })

  it('keeps the fee stage of a draft after an earlier stage is added', async () => {
    const phone = createFeePhone()
    const { projectId, id } = phone.params
    await renderApp(phone, ROUTES.paymentForm, { projectId })
    await fillField('Amount received', '2,500')
    const [fee] = phone.api.records.fees
    phone.api.records.fees.push(
      buildRecord('FeeStage', { ...fee, id: randomUUID(), title: 'Retainer', dueDate: '2019-06-01' }),
    )
    act(() => phone.adapters.network.receiveMessage({ type: 'change', resource: 'fees', projectId }))
    await waitFor(() => expect(readStorage(phone)).toContain('Retainer'))
    await restartApp(phone, ROUTES.paymentForm, { projectId })

    await pressButton('Save payment')

    await waitFor(() =>
      expect(phone.api.records.payments).toMatchObject([{ feeStageId: id, amount: '2500.00' }]),
    )
  })

  it('disables the reminder until an unsent payment has synced', async () => {
    await openFeeOffline(createFeePhone())

    await recordPayment('5,000')

    await screen.findByText('Updates after sync')
    expect(screen.getByRole('button', { name: 'Remind on WhatsApp' })).toBeDisabled()
  })

  it('sends a refused payment again after an edit from the Sync screen', async () => {
    const phone = createFeePhone()
    phone.api.handle('POST /payments', ({ body }) =>
      body.amount === '6000.00'
        ? buildRefusal(400, 'validation_error', { amount: ['exceeds_balance'] })
        : undefined,
    )
    await renderApp(phone, ROUTES.fee, phone.params)
    await recordPayment('6000')
    await pressButton('Review')

    await pressButton('Edit')
    await fillField('Amount received', '2,500')
    await pressButton('Save payment')

    await waitFor(() => expect(phone.api.records.payments).toMatchObject([{ amount: '2500.00' }]))
  })
})

describe('reminders', () => {
  it('opens WhatsApp with the balance in the studio’s language', async () => {
    const me = buildMe()
    const phone = createFeePhone({ me: { ...me, studio: { ...me.studio, language: 'hi' } } })
    phone.adapters.storage.rows.set('preferences', JSON.stringify({ state: { language: 'en' }, version: 1 }))
    await renderApp(phone, ROUTES.fee, phone.params)

    await pressButton('Remind on WhatsApp')

    const url = new URL(phone.adapters.sharing.openUrl.mock.calls[0][0])
    expect(url.pathname).toBe('/919876543210')
    expect(url.searchParams.get('text')).toMatch(
      /^नमस्ते Shah & Sons,.+Site supervision: ₹6,000.+4 जनवरी 2020/s,
    )
  })

  it('asks for the number when the project has none', async () => {
    const phone = createFeePhone({ clientWhatsapp: '' })
    await renderApp(phone, ROUTES.fee, phone.params)

    await pressButton('Remind on WhatsApp')

    expect(await screen.findByRole('button', { name: 'Add number' })).toBeOnTheScreen()
  })
})

describe('a teammate', () => {
  it.each([ROUTES.fee, ROUTES.feeForm, ROUTES.paymentForm])(
    'requests no fee data on the route %s',
    async (name) => {
      const phone = createFeePhone({ me: buildMe({ role: 'teammate' }) })

      await renderApp(phone, name, phone.params)

      expect(await screen.findByText('Only for the studio owner')).toBeOnTheScreen()
      expect(phone.api.requests.filter(({ route }) => /fees|payments/.test(route))).toEqual([])
    },
  )

  it('has no fee data in storage after signing in on the owner’s phone', async () => {
    const phone = createFeePhone()
    await renderApp(phone, ROUTES.fee, phone.params)
    await waitFor(() => expect(readStorage(phone)).toContain('Site supervision'))
    await restartApp(phone, ROUTES.settings)
    await pressButton('Sign out')
    await screen.findByText('Cancel')
    await pressButton('Sign out')
    const teammate = buildMe({ role: 'teammate', studio: phone.me.studio })
    phone.api.handle('GET /me', () => teammate)
    phone.api.handle('POST /auth/session', () => ({ token: 'teammate-token' }))

    await pressButton('I already have an account')
    await fillField('Email', 'teammate@example.com')
    await fillField('Password', 'teak-and-granite')
    await pressButton('Sign in')

    await waitFor(() => expect(readStorage(phone)).toContain(`${teammate.memberId}:teammate`))
    expect(readStorage(phone)).not.toContain('Site supervision')
  })

  it.each([
    [ROUTES.feeForm, 'Stage name', ({ params }) => params],
    [ROUTES.paymentForm, 'Reference', ({ params }) => ({ projectId: params.projectId })],
  ])(
    'has no fee data or draft of %s in storage after giving up ownership',
    async (name, label, getParams) => {
      const phone = createFeePhone()
      await renderApp(phone, name, getParams(phone))
      await fillField(label, 'Handover')
      await waitFor(() => expect(readStorage(phone)).toContain('Site supervision'))
      expect(readStorage(phone)).toContain('Handover')

      phone.api.handle('GET /me', () => ({ ...phone.me, role: 'teammate' }))
      act(() => phone.adapters.network.receiveMessage({ type: 'change', resource: 'studio' }))

      await waitFor(() => expect(readStorage(phone)).toContain(`${phone.me.memberId}:teammate`))
      expect(readStorage(phone)).not.toMatch(/Site supervision|Handover/)
    },
  )
})
