import { setTimeZone, TIME_ZONES } from '../../dev/testing/timeZones';
import { calculateTriggerTime, reminderFormSchema } from './reminder';

describe('calculateTriggerTime', () => {
  test('counts calendar days across a daylight-saving transition', () => {
    expect(
      calculateTriggerTime(Date.parse('2027-03-14T14:00-04:00'), { daysBefore: 1, hoursBefore: 0 }),
    ).toBe(Date.parse('2027-03-13T14:00-05:00'));
  });

  test.each(TIME_ZONES)('subtracts days and hours in %s', (timeZone) => {
    setTimeZone(timeZone);
    expect(
      calculateTriggerTime(Date.parse('2027-04-20T14:00'), { daysBefore: 60, hoursBefore: 2 }),
    ).toBe(Date.parse('2027-02-19T12:00'));
  });
});

describe('reminderFormSchema', () => {
  test.each([
    ['60', '23', true],
    ['', ' 1 ', true],
    ['61', '0', false],
    ['0', '24', false],
    ['0', '', false],
    ['1.5', '0', false],
    ['-1', '0', false],
  ])('%j days and %j hours is valid: %s', (daysBefore, hoursBefore, isValid) => {
    expect(reminderFormSchema.safeParse({ daysBefore, hoursBefore }).success).toBe(isValid);
  });
});
