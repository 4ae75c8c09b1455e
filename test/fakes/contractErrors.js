const contractErrors = []

/** Returns `check()`, and records what it throws. The app itself would only see a network error. */
export function checkContract(check) {
  try {
    return check()
  } catch (error) {
    contractErrors.push(error)
    throw error
  }
}

/** Fails the test in which the app or a fixture broke the contract. */
export function verifyFakeApis() {
  const [error] = contractErrors.splice(0)
  if (error) throw error
}
