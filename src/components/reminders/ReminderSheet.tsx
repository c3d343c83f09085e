import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { Reminder } from '../../domain/records';
import { formatReminder, isSameReminder, reminderFormSchema } from '../../domain/reminder';
import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldError } from '../common/FieldError';
import { Sheet } from '../common/Sheet';
import { NumberField } from '../common/TextField';

interface ReminderPickerProps {
  presets: readonly Reminder[];
  /** Choosing one of these again is refused. */
  existingReminders: Reminder[];
  onSelect: (reminder: Reminder) => void;
}

function ReminderPicker({
  presets,
  existingReminders,
  onSelect,
}: ReminderPickerProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: { daysBefore: '', hoursBefore: '' },
  });

  function selectReminder(reminder: Reminder): void {
    if (existingReminders.some((existing) => isSameReminder(existing, reminder))) {
      form.setError('root', { message: `You already have a reminder ${formatReminder(reminder)}` });
    } else {
      onSelect(reminder);
    }
  }

  return (
    <>
      {presets.length > 0 && (
        <ChipGroup label="Common reminders">
          {presets.map((preset) => (
            <Chip
              key={formatReminder(preset)}
              isNarrow
              role="button"
              label={formatReminder(preset)}
              onPress={() => selectReminder(preset)}
            />
          ))}
        </ChipGroup>
      )}
      <View className="flex-row gap-3">
        <NumberField form={form} name="daysBefore" label="Days before" />
        <NumberField form={form} name="hoursBefore" label="Hours before" />
      </View>
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Set reminder" onPress={form.handleSubmit(selectReminder)} />
    </>
  );
}

interface ReminderSheetProps extends ReminderPickerProps {
  controller: SheetController;
}

export function ReminderSheet({
  controller,
  onSelect,
  ...pickerProps
}: ReminderSheetProps): ReactElement {
  return (
    <Sheet controller={controller} title="Remind me">
      <ReminderPicker
        {...pickerProps}
        onSelect={(reminder) => {
          onSelect(reminder);
          controller.close();
        }}
      />
    </Sheet>
  );
}
