import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { billing } from '../../src/adapters/billing'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp } from '../renderApp'

const PLANS = [
  { name: 'free', projectLimit: 1, teammateLimit: 0, features: [], productId: null },
  { name: 'solo', projectLimit: 5, teammateLimit: 0, features: ['fees'], productId: 'plinth.solo.monthly' },
  {
    name: 'firm',
    projectLimit: null,
    teammateLimit: 25,
    features: ['fees', 'teammates'],
    productId: 'plinth.firm.monthly',
  },
]

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1))
}

function createPlanPhone(tableValues, records) {
  const phone = createPhone({ records })
  phone.api.handle('GET /billing/plans', () => ({
    plans: PLANS,
    currentPlan: 'free',
    usage: { projectCount: 1, teammateCount: 0 },
    subscription: null,
    availableStores: ['app_store'],
    ...tableValues,
  }))
  return phone
}

describe('plans', () => {
  it('says that purchases are unavailable with the production adapter', async () => {
    const phone = createPlanPhone()
    phone.adapters.billing = billing

    await renderApp(phone, ROUTES.plans)

    expect(await screen.findByText(/^Purchases are unavailable/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Upgrade to Solo' })).toBeDisabled()
  })

  it('preselects the lowest plan that has the requested feature', async () => {
    const phone = createPlanPhone()
    phone.api.handle('GET /me', () => buildMe({ ...phone.me, plan: buildRecord('Plan', { name: 'free' }) }))
    await renderApp(phone, ROUTES.team)

    await pressButton('See plans')

    expect(await screen.findByRole('button', { name: 'Upgrade to Firm' })).toBeOnTheScreen()
  })

  it('names the plan that the fee chart needs', async () => {
    const phone = createPhone({ me: buildMe({ plan: buildRecord('Plan', { name: 'free', features: [] }) }) })
    phone.api.handle('GET /insights', () => buildRecord('Insights', { fees: buildRecord('FeeInsights') }))

    await renderApp(phone, ROUTES.insights)

    expect(await screen.findByText('Fees and receipts come with Solo and above.')).toBeOnTheScreen()
  })

  it('offers no purchase without a connection', async () => {
    const phone = createPlanPhone()
    await renderApp(phone, ROUTES.plans)
    await screen.findByRole('button', { name: 'Upgrade to Solo' })

    phone.api.isOnline = false
    phone.adapters.network.setConnected(false)

    await screen.findByText(/Changing your plan needs a connection/)
    expect(screen.getByRole('button', { name: 'Upgrade to Solo' })).toBeDisabled()
  })

  it('retries a failed verification without buying again', async () => {
    const phone = createPlanPhone()
    phone.adapters.billing.restore.mockResolvedValue({ store: 'app_store', purchaseToken: 'solo' })
    phone.api.handle('POST /billing/purchases', () => buildRefusal(503, 'store_unreachable'))
    await renderApp(phone, ROUTES.plans)
    await pressButton('Upgrade to Solo')
    await screen.findByRole('button', { name: 'Retry' })
    phone.api.handle('POST /billing/purchases', () => phone.me)

    await pressButton('Retry')

    expect(await screen.findByText(/^Your studio is on the/)).toBeOnTheScreen()
    expect(phone.adapters.billing.purchase).toHaveBeenCalledTimes(1)
  })

  it('explains what becomes read-only before a downgrade', async () => {
    const subscription = buildRecord('Subscription')
    const phone = createPlanPhone({
      currentPlan: 'firm',
      usage: { projectCount: 8, teammateCount: 2 },
      subscription,
    })
    await renderApp(phone, ROUTES.plans)
    fireEvent.press(await screen.findByRole('radio', { name: /^Solo/ }))

    await pressButton('Switch to Solo')

    expect(await screen.findByText(/^Your 3 newest active projects become read-only/)).toBeOnTheScreen()
    expect(screen.getByText(/^2 teammates or invitations lose their seats/)).toBeOnTheScreen()
    expect(phone.adapters.billing.purchase).not.toHaveBeenCalled()
  })
})

describe('team', () => {
  it('offers the plans when every seat is taken', async () => {
    const members = [buildRecord('Member', { role: 'owner' }), buildRecord('Member', { role: 'teammate' })]
    await renderApp(
      createPlanPhone({ usage: { projectCount: 1, teammateCount: 25 } }, { members }),
      ROUTES.team,
    )
    await screen.findByText('25 of 25')

    await pressButton('Invite a teammate')

    expect(await screen.findByText(/^Every seat in the studio’s plan is taken/)).toBeOnTheScreen()
  })

  it.each([
    ['Remove from studio', 'DELETE /members/{id}'],
    ['Make owner', 'POST /members/{id}/transfer-ownership'],
  ])('sends "%s" after its confirmation', async (actionName, route) => {
    const members = [buildRecord('Member', { name: 'Arjun Rao', role: 'teammate' })]
    const phone = createPlanPhone({}, { members })
    await renderApp(phone, ROUTES.team)
    await pressButton(/Arjun Rao/)
    await pressButton(actionName)
    await screen.findByText(/Arjun Rao.*\?$/)
    expect(phone.api.listRequests(route)).toEqual([])

    await pressButton(actionName)

    await waitFor(() => expect(phone.api.listRequests(route)).toHaveLength(1))
  })

  it('confirms that a teammate has been removed', async () => {
    const members = [buildRecord('Member', { name: 'Arjun Rao', role: 'teammate' })]
    await renderApp(createPlanPhone({}, { members }), ROUTES.team)
    await pressButton(/Arjun Rao/)
    await pressButton('Remove from studio')
    await screen.findByText('Remove Arjun Rao?')

    await pressButton('Remove from studio')

    expect(await screen.findByText('Arjun Rao is no longer in the studio.')).toBeOnTheScreen()
  })

  it('confirms an ownership transfer to the former owner', async () => {
    const members = [buildRecord('Member', { name: 'Arjun Rao', role: 'teammate' })]
    const phone = createPlanPhone({}, { members })
    await renderApp(phone, ROUTES.team)
    await pressButton(/Arjun Rao/)
    await pressButton('Make owner')
    await screen.findByText('Make Arjun Rao the owner?')
    phone.api.handle('GET /me', () => ({ ...phone.me, role: 'teammate' }))

    await pressButton('Make owner')

    expect(await screen.findByText(/has a new owner. You are now a teammate/)).toBeOnTheScreen()
  })
})

it('uploads a logo without converting it to JPEG', async () => {
  const phone = createPhone()
  phone.adapters.photos.pickPhotos.mockResolvedValue(['file:///cache/logo.png'])
  await renderApp(phone, ROUTES.settings)
  await pressButton(/^Logo/)

  await pressButton('Choose logo')

  await waitFor(() => expect(phone.api.listRequests('POST /media')).toHaveLength(1))
  expect(phone.api.listRequests('POST /media')[0].body).toMatchObject({
    parentType: 'studio',
    parentId: phone.me.studio.id,
  })
  expect(phone.adapters.photos.resizePhoto).not.toHaveBeenCalled()
})

it('shows a logo as uploading until the server has processed it', async () => {
  const phone = createPhone()
  phone.adapters.photos.pickPhotos.mockResolvedValue(['file:///cache/logo.png'])
  await renderApp(phone, ROUTES.settings)
  await pressButton(/^Logo/)
  const requestCount = phone.api.listRequests('GET /me').length

  await pressButton('Choose logo')

  await waitFor(() => expect(phone.api.listRequests('GET /me').length).toBeGreaterThan(requestCount))
  expect(await screen.findByRole('button', { name: 'Choose logo', busy: true })).toBeOnTheScreen()
})

it('offers an unlisted currency code that occurs inside a listed name', async () => {
  await renderApp(createPhone(), ROUTES.settings)
  await pressButton(/^Currency/)

  fireEvent.changeText(await screen.findByLabelText('Search by name or code'), 'ron')

  expect(await screen.findByRole('radio', { name: 'RON' })).toBeOnTheScreen()
})
