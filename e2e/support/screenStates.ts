import type { App, OpenOptions } from './app';
import { LONGEST_TEXT_SCENARIO, WEDDING_SCENARIO } from '../../dev/testing/testScenarios';

type Step = string | RegExp | Record<string, string> | ((app: App) => Promise<unknown>);

interface ScreenState extends OpenOptions {
  tab?: string;
  /** A name is tapped, an object is filled into fields, and a function is called. */
  steps?: Step[];
}

const selectDay = (dateKey: string) => (app: App) => app.getDay(dateKey).click();
const selectTab = (name: string | RegExp) => (app: App) => app.openTab(name);
const selectOption = (name: string) => (app: App) => app.tapControl(name, 'radio');
const toggleSwitch = (name: string) => (app: App) => app.tapControl(name, 'switch');
const scrollToText = (text: string) => (app: App) =>
  app
    .getText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const runInPage = (script: () => void) => (app: App) => app.page.evaluate(script);

const CONFLICTING_DRAFT: Step[] = [
  selectDay('2027-06-12'),
  'Add session',
  /^Client/,
  { 'Search clients': 'Priya' },
  /^Priya/,
  selectOption('Engagement'),
  { Title: 'Priya & Sam in the rose garden', 'Start time': '13:00' },
];
const ADD_APPOINTMENT = runInPage(() => {
  const start = Date.parse('2027-06-12T13:30');
  devFakes.calendar.addEvent({ title: 'Dentist', start, end: start + 45 * 60_000 });
});
const START_RESTORE = runInPage(() => {
  const { cloudKit } = devFakes;
  cloudKit.zone.pageSize = 1;
  for (let index = 0; index < 99; index += 1) cloudKit.zone.putRecord(`album_${index}`, '{}');
  Object.assign(cloudKit, { accountStatus: 'available', latencyMs: 150 });
});
const SWITCH_ACCOUNT = runInPage(() => {
  Object.assign(devFakes.cloudKit.zone, { userRecordName: 'account-2' });
});

const EMPTY = { scenario: 'empty' } as const;
const LONGEST = { scenario: LONGEST_TEXT_SCENARIO };
const OPEN_MAYA: Step[] = [{ 'Search clients': 'Maya' }, /^Maya Lindqvist/];
const OPEN_IMPORT = { tab: 'Clients', steps: ['Add client', 'Import from contacts'] };
const OPEN_WEDDING = /^Maya & Daniel/;

/** Every screen, sheet and state. Screenshots and the layout checks both iterate over it. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  calendar: { steps: [selectDay('2027-06-12')] },
  'calendar-empty': EMPTY,
  'calendar-conflict': { steps: [selectDay('2027-06-19')] },
  'calendar-mini-sessions': { now: '2027-06-20T10:35-04:00' },
  'calendar-overnight': { steps: [selectDay('2027-06-27')] },
  'calendar-cancelled': { steps: [selectDay('2027-06-17')] },
  'calendar-highlight': { steps: [(app) => app.tapControl(/^Wedding/, 'checkbox')] },
  'calendar-six-rows': { steps: ['Previous month'] },
  'calendar-four-rows': { now: '2026-02-14T08:00-05:00' },
  'calendar-signed-out': { options: { icloud: 'signedOut' } },
  'calendar-year': { steps: [/year overview/] },

  'editor-new': { steps: ['Add session'] },
  'editor-errors': {
    steps: ['Add session', { 'Total price': '1000', 'Deposit amount': '1200' }, 'Save'],
  },
  'editor-conflict': { steps: CONFLICTING_DRAFT },
  'editor-conflict-sheet': { steps: [...CONFLICTING_DRAFT, 'Save'] },
  'editor-notices': {
    scenario: { ...WEDDING_SCENARIO, settings: { checkDeviceCalendars: true } },
    steps: [
      ADD_APPOINTMENT,
      selectDay('2027-06-12'),
      'Add session',
      selectOption('Family'),
      { Location: 'The studio', 'Start time': '12:45' },
    ],
  },
  'editor-duration': { steps: ['Add session', /^Duration/] },
  'editor-reminder': { steps: ['Add session', 'Add reminder', '1 day before'] },
  'editor-permissions-denied': {
    options: { calendar: 'denied', notifications: 'denied' },
    steps: [
      selectDay('2027-06-28'),
      'Add session',
      toggleSwitch('Add to device calendar'),
      scrollToText('Calendar access is off'),
    ],
  },
  'editor-discard': { steps: ['Add session', { Title: 'Draft' }, 'Cancel'] },
  'editor-client-picker': { steps: ['Add session', /^Client/] },
  'editor-client-picker-empty': { ...EMPTY, steps: ['Add session', /^Client/] },

  sessions: { tab: 'Sessions' },
  'sessions-past': { tab: 'Sessions', steps: [selectTab(/^Past/)] },
  'sessions-empty': { ...EMPTY, tab: 'Sessions', options: { icloud: 'signedOut' } },
  'sessions-no-results': { tab: 'Sessions', steps: [{ 'Search sessions': 'zzz' }] },
  'sessions-other-segment': {
    tab: 'Sessions',
    steps: [{ 'Search sessions': 'Maya Daniel' }, selectTab(/^Past/)],
    scenario: WEDDING_SCENARIO,
  },
  'sessions-error': {
    steps: [
      selectDay('2027-06-12'),
      runInPage(() => void (devFakes.storage.state = 'unreadable')),
      selectTab('Sessions'),
    ],
  },
  'session-detail': { tab: 'Sessions', steps: [OPEN_WEDDING] },
  'session-detail-end': { tab: 'Sessions', steps: [OPEN_WEDDING, scrollToText('Book next slot')] },
  'session-conflict': { steps: [selectDay('2027-06-19'), /^Three generations/] },
  'session-cancelled': {
    options: { telephony: 'none' },
    steps: [selectDay('2027-06-17'), /Cancelled/],
  },
  'session-overpaid': { steps: [selectDay('2027-06-06'), /Jonas Brandt/] },
  'session-menu': { tab: 'Sessions', steps: [OPEN_WEDDING, 'More actions'] },
  'session-delete': { tab: 'Sessions', steps: [OPEN_WEDDING, 'More actions', 'Delete'] },
  'session-undo': {
    tab: 'Sessions',
    steps: [OPEN_WEDDING, 'More actions', 'Delete', 'Delete session'],
  },
  'session-missing': {
    tab: 'Sessions',
    steps: [runInPage(() => devFakes.notifications.tapNotification('unknown'))],
  },
  'session-request-balance': { tab: 'Sessions', steps: [OPEN_WEDDING, 'Request balance'] },

  clients: { tab: 'Clients' },
  'clients-empty': { ...EMPTY, tab: 'Clients' },
  'clients-no-results': { tab: 'Clients', steps: [{ 'Search clients': 'Robin Vale' }] },
  'clients-add-menu': { tab: 'Clients', steps: ['Add client'] },
  'client-detail': { tab: 'Clients', steps: OPEN_MAYA },
  'client-without-phone': {
    tab: 'Clients',
    steps: [{ 'Search clients': 'Lena Park' }, /^Lena Park/],
  },
  'client-choose-contact': { tab: 'Clients', steps: [...OPEN_MAYA, 'Call'] },
  'client-delete-blocked': { tab: 'Clients', steps: [...OPEN_MAYA, 'More actions', 'Delete'] },
  'client-editor': { tab: 'Clients', steps: [...OPEN_MAYA, 'Edit'] },
  'client-editor-errors': {
    tab: 'Clients',
    steps: ['Add client', 'New client', { Phone: '503 555 0100', 'E-mail': 'maya@' }, 'Save'],
  },
  'client-editor-save-failed': {
    tab: 'Clients',
    steps: [
      'Add client',
      'New client',
      { Name: 'Robin Vale' },
      runInPage(() => void (devFakes.storage.state = 'full')),
      'Save',
    ],
  },
  import: OPEN_IMPORT,
  'import-denied': { ...OPEN_IMPORT, options: { contacts: 'denied' } },
  'import-limited': { ...OPEN_IMPORT, options: { contacts: 'limited' } },
  'import-empty': { ...OPEN_IMPORT, scenario: {} },
  'import-existing': {
    tab: 'Clients',
    steps: [...OPEN_IMPORT.steps, { 'Search contacts': 'Maya' }, /^Maya/],
  },

  payments: { tab: 'Payments' },
  'payments-paid': { tab: 'Payments', steps: [selectTab('Paid')] },
  'payments-empty': { ...EMPTY, tab: 'Payments' },
  'payment-record': { tab: 'Payments', steps: [/^Lucía/, 'Record payment'] },
  'payment-edit': { tab: 'Payments', steps: [/^Lucía/, /^Deposit,/, { Amount: '1.234' }, 'Save'] },
  income: { tab: 'Payments', steps: ['Income'] },
  'income-empty': { ...EMPTY, tab: 'Payments', steps: ['Income'] },

  settings: { tab: 'Settings' },
  'settings-types': { tab: 'Settings', steps: ['Session types'] },
  'settings-type-editor': { tab: 'Settings', steps: ['Session types', /^Wedding/] },
  'settings-type-delete': { tab: 'Settings', steps: ['Session types', /^Wedding/, 'Delete type'] },
  'settings-reminder': { tab: 'Settings', steps: [/^Default reminder/] },
  'settings-travel': { tab: 'Settings', steps: [/^Travel time/] },
  'settings-currency': { tab: 'Settings', steps: [/^Currency/] },
  'settings-calendar': { tab: 'Settings', steps: [/^Device calendar/] },
  'settings-calendar-denied': {
    tab: 'Settings',
    options: { calendar: 'denied' },
    steps: [/^Device calendar/],
  },
  'settings-your-data': { tab: 'Settings', steps: ['Your data'] },
  'sync-offline': { tab: 'Settings', options: { icloud: 'unreachable' } },
  'sync-storage-full': { tab: 'Settings', options: { icloud: 'quotaExceeded' } },
  'sync-unsupported': { tab: 'Settings', options: { icloud: 'unsupported' } },
  'sync-restoring': {
    ...EMPTY,
    tab: 'Settings',
    options: { icloud: 'signedOut' },
    steps: [START_RESTORE, 'Sync now'],
  },
  'sync-account-changed': { tab: 'Settings', steps: [SWITCH_ACCOUNT, 'Sync now', 'Review'] },
  'startup-failed': { options: { storage: 'unopenable' } },
  'startup-newer-schema': { options: { storage: 'newer' } },

  'longest-calendar': LONGEST,
  'longest-session': { ...LONGEST, tab: 'Sessions', steps: [/^The Feather/] },
  'longest-session-end': {
    ...LONGEST,
    tab: 'Sessions',
    steps: [/^The Feather/, scrollToText('Record payment')],
  },
  'longest-editor': { ...LONGEST, tab: 'Sessions', steps: [/^The Feather/, 'Edit'] },
  'longest-clients': { ...LONGEST, tab: 'Clients' },
  'longest-client': { ...LONGEST, tab: 'Clients', steps: [/^Alexandria/] },
  'longest-payments': { ...LONGEST, tab: 'Payments' },
};

export async function showScreenState(app: App, { tab, steps = [], ...openOptions }: ScreenState) {
  await app.open(openOptions);
  await app.page.getByRole('heading').first().waitFor();
  if (tab) await app.openTab(tab);
  for (const step of steps) {
    if (typeof step === 'function') await step(app);
    else if (typeof step === 'string' || step instanceof RegExp) await app.tap(step);
    else await app.fillFields(step);
  }
  // Covers a sheet that closes and the next one that opens.
  await app.page.waitForTimeout(900);
}
