const { randomUUID } = require('node:crypto')

const PASSWORD = 'teak-and-granite'
const DEMO_PASSWORD = 'plinth-demo'
const SITE_PIN = { pinLat: 18.559, pinLng: 73.7868 }

/** Returns a client of the real API that throws on a refusal. A FormData body is sent as multipart. */
function createApi(token) {
  async function request(method, path, body) {
    const isJson = body && !(body instanceof FormData)
    const response = await fetch(process.env.PLINTH_API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    })
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`)
    return response.status === 204 ? null : response.json()
  }

  function upload(fields, { name, buffer }) {
    const form = new FormData()
    Object.entries(fields).forEach(([field, value]) => form.append(field, value))
    form.append('file', new Blob([buffer]), name)
    return request('POST', '/media', form)
  }

  return {
    get: (path) => request('GET', path),
    list: async (path) => (await request('GET', path)).results,
    post: (path, body) => request('POST', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    upload,
  }
}

/** Returns a new account without a studio, as `{ email, password, token, api }`. */
async function createAccount(name = 'Meera Joshi') {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD }
  const { token } = await createApi().post('/auth/accounts', { name, ...credentials })
  return { ...credentials, token, api: createApi(token) }
}

/** Returns the owner of a new, empty studio, so that tests never share records. */
async function createOwner({ plan = 'firm' } = {}) {
  const account = await createAccount()
  const studio = {
    name: 'Northlight Design',
    currency: 'INR',
    language: 'en',
    timeZone: 'Asia/Kolkata',
    countryCode: 'IN',
  }
  await account.api.post('/studio', studio)
  if (plan !== 'free')
    await account.api.post('/billing/purchases', { store: 'app_store', purchaseToken: plan })
  return account
}

const createProject = ({ api }, values) =>
  api.post('/projects', { name: 'Baner Residence', clientName: 'Kulkarni family', ...SITE_PIN, ...values })

/** Signs in to the demo studio. All screenshots share it, so leave its data as it is. */
async function signInToDemo(email = 'owner@example.com') {
  const { token } = await createApi().post('/auth/session', {
    method: 'password',
    email,
    password: DEMO_PASSWORD,
  })
  const api = createApi(token)
  const project = (await api.list('/projects')).find(({ name }) => name === 'Baner Residence')
  return { email, token, api, project }
}

module.exports = { SITE_PIN, createAccount, createApi, createOwner, createProject, signInToDemo }
