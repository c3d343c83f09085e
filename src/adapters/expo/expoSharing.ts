import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '../sharing';

export function createExpoSharingAdapter(): SharingAdapter {
  return {
    async shareCsvFile({ fileName, content }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
