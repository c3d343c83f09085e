import { Platform } from 'react-native';

import { createExpoLinksAdapter } from './expoLinks';

jest.mock('expo-linking', () => ({
  canOpenURL: async () => false,
  getLinkingURL: () => 'safelight://session/a',
  addEventListener: jest.fn(),
}));

test("uses the system's link check only on iOS", async () => {
  expect(await createExpoLinksAdapter().canOpenUrl('tel:0')).toBe(Platform.OS === 'android');
});

test('reports the launch URL once', () => {
  const adapter = createExpoLinksAdapter();
  const listener = jest.fn();
  adapter.subscribeToIncomingUrls(listener);
  adapter.subscribeToIncomingUrls(listener);
  expect(listener.mock.calls).toEqual([['safelight://session/a']]);
});
