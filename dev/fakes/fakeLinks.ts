import type { LinksAdapter } from '../../src/adapters/links';
import { createEmitter } from '../../src/domain/emitter';
import { readOption, type FakeOptions } from './fakeOptions';

export interface FakeLinksAdapter extends LinksAdapter {
  openedUrls: string[];
  /** Simulates another app opening `url`. */
  receiveUrl: (url: string) => void;
}

export function createFakeLinksAdapter(
  options: FakeOptions,
  showNotice: (message: string) => void,
): FakeLinksAdapter {
  const hasTelephony = readOption(options, 'telephony', ['available', 'none']) === 'available';
  const isFailing = readOption(options, 'links', ['available', 'failing']) === 'failing';
  const incomingUrls = createEmitter<string>();
  const fake: FakeLinksAdapter = {
    openedUrls: [],
    receiveUrl: incomingUrls.emit,
    subscribeToIncomingUrls: incomingUrls.subscribe,
    canOpenUrl: async (url) => hasTelephony || !url.startsWith('tel:'),
    async openUrl(url) {
      if (isFailing || !(await fake.canOpenUrl(url))) throw new Error(`no handler for url ${url}`);
      fake.openedUrls.push(url);
      showNotice(`Opened ${url}`);
    },
    openSystemSettings: () => fake.openUrl('app-settings:'),
  };
  return fake;
}
