import type { ReactElement } from 'react';

import { RowGroup } from '../../components/common/Card';
import { OptionRow } from '../../components/common/OptionRow';
import { ReminderSheet } from '../../components/reminders/ReminderSheet';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { Reminder } from '../../domain/records';
import { formatReminder, isSameReminder, REMINDER_PRESETS } from '../../domain/reminder';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';

export function DefaultReminderScreen(): ReactElement {
  const defaultReminder = useSetting('defaultReminder');
  const updateSettings = useUpdateSettings();
  const customSheet = useSheet();
  const selectedPreset = REMINDER_PRESETS.find(
    (preset) => defaultReminder && isSameReminder(preset, defaultReminder),
  );
  const customReminder = selectedPreset ? null : defaultReminder;

  function selectReminder(reminder: Reminder | null): void {
    updateSettings({ defaultReminder: reminder });
  }

  return (
    <SettingsPage
      title="Default reminder"
      description="Every new session starts with this reminder. Sessions you have already booked keep theirs."
    >
      <RowGroup>
        <OptionRow
          title="None"
          isChecked={defaultReminder === null}
          onPress={() => selectReminder(null)}
        />
        {REMINDER_PRESETS.map((preset) => (
          <OptionRow
            key={formatReminder(preset)}
            title={formatReminder(preset)}
            isChecked={preset === selectedPreset}
            onPress={() => selectReminder(preset)}
          />
        ))}
        <OptionRow
          title="Custom"
          subtitle={customReminder ? formatReminder(customReminder) : undefined}
          isChecked={customReminder !== null}
          onPress={customSheet.open}
        />
      </RowGroup>
      <ReminderSheet
        controller={customSheet}
        presets={[]}
        existingReminders={[]}
        onSelect={selectReminder}
      />
    </SettingsPage>
  );
}
