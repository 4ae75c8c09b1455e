import { formatClockTime, getDateInZone } from '../../src/utils/dates'

const { DateTimeFormat } = Intl
const INSTANT = '2027-01-10T19:00:00Z'

/** Makes `Intl.DateTimeFormat` throw for `rejectedZone`, as Hermes does on iOS. */
function rejectTimeZone(rejectedZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === rejectedZone) throw new RangeError('Incorrect timeZone information provided')
    return new DateTimeFormat(locale, options)
  })
}

afterEach(() => jest.restoreAllMocks())

it('uses the alias of a time zone that the engine rejects', () => {
  rejectTimeZone('Asia/Kolkata')

  expect(getDateInZone(INSTANT, 'Asia/Kolkata')).toBe('2027-01-11')
  expect(formatClockTime(INSTANT, 'en-GB', 'Asia/Kolkata')).toMatch(/^0?0:30$/)
})

it("uses the phone's time zone for a rejected one that has no alias", () => {
  rejectTimeZone('US/Pacific')
  const phoneZone = new DateTimeFormat().resolvedOptions().timeZone

  expect(formatClockTime(INSTANT, 'en-GB', 'US/Pacific')).toBe(formatClockTime(INSTANT, 'en-GB', phoneZone))
})

it('constructs no formatter for a repeated format', () => {
  getDateInZone(INSTANT, 'Asia/Tokyo')
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat')

  getDateInZone('2027-06-01T00:00:00Z', 'Asia/Tokyo')

  expect(constructorSpy).not.toHaveBeenCalled()
})
