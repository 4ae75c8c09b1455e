import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const MODULE_SOURCE = readFileSync(require.resolve('../../src/utils/dates'), 'utf8')

/** Evaluates `expression` beside the module in a new process, because a Jest worker cannot change its TZ. */
function evaluateInZone(timeZone, expression) {
  const input = `${MODULE_SOURCE}\nprocess.stdout.write(String(${expression}))`
  const env = { ...process.env, TZ: timeZone }
  return execFileSync(process.execPath, ['--input-type=module'], { input, env, encoding: 'utf8' })
}

it.each([
  ['America/Sao_Paulo', '2027-01-10T23:30:00-03:00'],
  ['Asia/Kolkata', '2027-01-10T00:30:00+05:30'],
])('reads 10 January from a picker in %s that returns %s', (timeZone, timestamp) => {
  expect(evaluateInZone(timeZone, `convertFromPickerDate(new Date('${timestamp}'))`)).toBe('2027-01-10')
})

it.each(['America/Sao_Paulo', 'Asia/Kolkata'])('opens a picker in %s on the given day', (timeZone) => {
  expect(evaluateInZone(timeZone, "convertToPickerDate('2027-01-10').toDateString()")).toBe('Sun Jan 10 2027')
})
