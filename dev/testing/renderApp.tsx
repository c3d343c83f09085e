import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { App } from '../../App';
import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import { getServiceContext } from '../../src/services/serviceContext';
import { createTestDependencies, type TestDeviceConfiguration } from '../node/createTestDevice';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

function TestDateTimePicker({ accessibilityLabel, onChange, children }: DateTimePickerProps) {
  return (
    <View aria-label={accessibilityLabel} onChange={onChange}>
      {children}
    </View>
  );
}

/** Runs `action`, then the queries, timers and renders that follow from it. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => void (await action()));
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(10));
}

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
}

/** Renders the whole app over fakes and an in-memory database, with fake timers. */
export async function renderApp({
  width = PHONE_WIDTH,
  ...configuration
}: TestDeviceConfiguration & { width?: number } = {}) {
  const overrides = { DateTimePicker: TestDateTimePicker, ...configuration.overrides };
  const device = await createTestDependencies({ ...configuration, overrides });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setWindowWidth(width);
  return { ...device, ...(await mountApp(device.dependencies)) };
}

export async function mountApp(dependencies) {
  const view = await render(<App dependencies={dependencies} />);
  await runAndSettle();
  return { view, context: await getServiceContext(dependencies).catch(() => null) };
}

/** An open sheet covers everything else. */
function getActiveScope() {
  const sheet = screen.queryByTestId('sheet');
  return sheet ? within(sheet) : screen;
}

export function getControl(name: string | RegExp) {
  return getActiveScope().getByLabelText(name);
}

/** Taps each control in turn, by its accessible name. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEvent.press(getControl(name));
    await runAndSettle();
  }
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEvent.changeText(getControl(label), value);
  }
  await runAndSettle();
}

export async function pickDateTime(label: string, localTime: string) {
  await fireEvent(getControl(label), 'change', new Date(localTime));
  await runAndSettle();
}

export function expectText(text: string | RegExp) {
  expect(getActiveScope().getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
