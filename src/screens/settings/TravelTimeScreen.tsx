import type { ReactElement } from 'react';

import { RowGroup } from '../../components/common/Card';
import { OptionRow } from '../../components/common/OptionRow';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { formatTravelBuffer } from '../../domain/travel';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

const TRAVEL_BUFFER_OPTIONS = [0, 15, 30, 45, 60, 90, 120];

export function TravelTimeScreen(): ReactElement {
  const travelBufferMinutes = useSetting('travelBufferMinutes');
  const updateSettings = useUpdateSettings();
  return (
    <SettingsPage
      title="Travel time"
      description="Safelight points out when two sessions in different places are closer together than this. It never stops you saving."
    >
      <RowGroup>
        {TRAVEL_BUFFER_OPTIONS.map((minutes) => (
          <OptionRow
            key={minutes}
            title={formatTravelBuffer(minutes)}
            isChecked={minutes === travelBufferMinutes}
            onPress={() => updateSettings({ travelBufferMinutes: minutes })}
          />
        ))}
      </RowGroup>
    </SettingsPage>
  );
}
