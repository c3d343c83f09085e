import type { SharedFile, SharingAdapter } from '../../src/adapters/sharing';
import { readOption, type FakeOptions } from './fakeOptions';

export interface FakeSharingAdapter extends SharingAdapter {
  sharedFiles: SharedFile[];
}

export function createFakeSharingAdapter(
  options: FakeOptions,
  showNotice: (message: string) => void,
): FakeSharingAdapter {
  const state = readOption(options, 'sharing', ['available', 'failing']);
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareCsvFile(file) {
      if (state === 'failing') throw new Error(`sharing=failing rejected ${file.fileName}`);
      sharedFiles.push(file);
      showNotice(`Shared ${file.fileName}`);
    },
  };
}
