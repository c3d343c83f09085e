/** From UTC−11 to UTC+14, with midnight, half-hour and southern daylight-saving transitions. */
export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Changes the process's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
