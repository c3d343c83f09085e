import { fireEvent, screen, within } from '@testing-library/react-native';

import { UK_LOCALE, US_LOCALE } from '../../../dev/node/testLocales';
import {
  expectNoText,
  expectText,
  getControl,
  renderApp,
  runAndSettle,
  TABLET_WIDTH,
  tap,
} from '../../../dev/testing/renderApp';
import { MAYA, WEDDING, WEDDING_SCENARIO } from '../../../dev/testing/testScenarios';

const getCell = (dateKey) => screen.getByTestId(`calendar-day-${dateKey}`);
const listCells = () => screen.getAllByTestId(/^calendar-day-/);
const listDotColors = (dateKey) =>
  within(getCell(dateKey))
    .queryAllByTestId('color-dot')
    .map((dot) => dot.props.style.backgroundColor);
const renderSessions = (...sessions) => renderApp({ scenario: { clients: [MAYA], sessions } });

test('shows three dots in start order and counts the rest', async () => {
  await renderSessions(
    ...['Other', 'Other', 'Engagement', 'Wedding', 'Family'].map((typeName, index) => ({
      typeName,
      start: `2027-06-12T${18 - index}:00`,
    })),
  );
  expect(listDotColors('2027-06-12')).toEqual(['#52C7F2', '#FF82B2', '#B39BFF']);
  expect(within(getCell('2027-06-12')).getByText('+2')).toBeOnTheScreen();
});

test('labels a cell with its date, session count and conflict', async () => {
  await renderSessions(WEDDING, WEDDING);
  expect(getCell('2027-06-12')).toHaveAccessibleName('Saturday, June 12, 2 sessions, clash');
});

test.each([
  ['2026-02-10T10:00', 4],
  ['2027-06-10T10:00', 5],
  ['2027-05-10T10:00', 6],
])('the month of %s has %i rows', async (now, rowCount) => {
  await renderApp({ now });
  expect(listCells()).toHaveLength(rowCount * 7);
});

test('puts 12 June 2027 in the sixth column in the UK', async () => {
  await renderApp({ locale: UK_LOCALE });
  expect(listCells().indexOf(getCell('2027-06-12')) % 7).toBe(5);
});

test('highlighting a type dims the other dots without hiding them', async () => {
  await renderSessions({ typeName: 'Family', start: '2027-06-12T09:00' }, WEDDING);
  await tap('Wedding, 1');
  expect(listDotColors('2027-06-12')).toEqual(['#52C7F259', '#FF82B2']);
});

test('keeps the selected day in the visible month', async () => {
  await renderApp({ now: '2027-01-31T10:00' });
  await tap('Next month');
  expect(getCell('2027-02-28')).toBeSelected();
});

test('"Today" returns to the current day', async () => {
  await renderApp();
  await tap('Next month', 'Today');
  expect(getCell('2027-06-09')).toBeSelected();
});

test('keeps the last loaded month on screen while the database is busy', async () => {
  const { context } = await renderSessions({ ...WEDDING, start: '2027-07-09T14:00' });
  void context.database.read(() => new Promise(() => undefined));
  await tap('Next month', 'Next month');
  expectText('July');
  expectText('Maya & Daniel');
});

test('selecting a day re-renders only the two cells involved', async () => {
  await renderApp({ scenario: WEDDING_SCENARIO });
  // A host element receives a new props object whenever its cell renders.
  const previousProps = listCells().map((cell) => cell.props);
  await fireEvent.press(getCell('2027-06-12'));
  const renderedCells = listCells().filter((cell, index) => cell.props !== previousProps[index]);
  expect(renderedCells.map((cell) => cell.props.testID)).toEqual([
    'calendar-day-2027-06-09',
    'calendar-day-2027-06-12',
  ]);
});

test('shows an overnight session on the next day with its end time', async () => {
  await renderSessions({ start: '2027-06-08T15:00', durationMin: 600 });
  expectText('until 1:00 AM');
});

test('lists a cancelled session last', async () => {
  await renderSessions(
    { title: 'Shoot A', start: '2027-06-09T10:00', status: 'cancelled' },
    { title: 'Shoot B', start: '2027-06-09T12:00' },
  );
  expect(screen.getAllByText(/^Shoot/).map(({ children }) => children[0])).toEqual([
    'Shoot B',
    'Shoot A',
  ]);
});

test('a free day opens the editor with its date', async () => {
  await renderApp();
  await tap('Tuesday, June 15, free', 'Book this day');
  expectText('Tue, Jun 15');
});

test('shows a day of next year in three taps', async () => {
  await renderSessions({ start: '2028-06-12T14:00' });
  await tap(/year overview/, 'Next year', 'June 2028, 1 session');
  expect(getCell('2028-06-12')).toHaveAccessibleName('Monday, June 12, 2028, 1 session');
});

test('names the clients in the cells of a tablet', async () => {
  await renderApp({ scenario: WEDDING_SCENARIO, width: TABLET_WIDTH });
  expect(within(getCell('2027-06-12')).getByText('Maya Lindqvist')).toBeOnTheScreen();
});

test("changing the month returns a tablet's pane to the day", async () => {
  await renderApp({ scenario: WEDDING_SCENARIO, width: TABLET_WIDTH });
  await tap(/^Saturday, June 12/, /^Maya & Daniel/, 'Next month');
  expectText('Monday, July 12');
});

describe('while the app stays open', () => {
  const returnToForeground = ({ appState }) => runAndSettle(() => appState.setActive(true));

  test('today and its selection advance at midnight', async () => {
    const { setNow } = await renderApp({ now: '2027-06-09T23:59' });
    setNow('2027-06-10T00:00');
    await runAndSettle(() => jest.advanceTimersByTime(60_000));
    expect(getControl('Thursday, June 10, free, today')).toBeSelected();
  });

  test('a changed clock format applies on return to the foreground', async () => {
    const { fakes, setLocale } = await renderSessions({ start: '2027-06-09T14:00' });
    setLocale(UK_LOCALE);
    await returnToForeground(fakes);
    expectText('14:00');
    expectNoText('2:00 PM');
  });

  test.each([
    ['no editor', 1, []],
    ['an editor', 0, ['Add session']],
  ])(
    'with a stale runtime time zone and %s open, the reload count is %i',
    async (_name, reloadCount, taps) => {
      const { fakes, setLocale } = await renderApp();
      await tap(...taps);
      setLocale({ ...US_LOCALE, timeZone: 'Asia/Tokyo' });
      await returnToForeground(fakes);
      expect(fakes.appState.reloadCount).toBe(reloadCount);
    },
  );
});
