import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DIRTY, type SessionForm } from '../../hooks/useSessionForm';
import { RowGroup } from '../common/Card';
import { InputRow } from '../common/InputRow';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { AmountField } from '../payments/AmountField';
import { ReminderList } from '../reminders/ReminderList';
import { CalendarAccessSwitch } from '../settings/CalendarAccessSwitch';

interface OptionalSessionFieldsProps {
  form: SessionForm;
  onLocationTyped: () => void;
}

/** The Session Editor's fields below the schedule check. */
export function OptionalSessionFields({
  form,
  onLocationTyped,
}: OptionalSessionFieldsProps): ReactElement {
  const [start, reminders, addToDeviceCalendar] = useWatch({
    control: form.control,
    name: ['start', 'reminders', 'addToDeviceCalendar'],
  });

  return (
    <>
      <Section title="Where">
        <RowGroup>
          <InputRow
            form={form}
            name="location"
            nextName="totalPrice"
            label="Location"
            icon="location-outline"
            placeholder="Venue or address"
            autoCapitalize="words"
            onChangeText={onLocationTyped}
          />
        </RowGroup>
      </Section>
      <View className="flex-row gap-3 pt-1">
        <AmountField
          form={form}
          name="totalPrice"
          nextName="depositAmount"
          label="Total price"
          className="flex-1"
        />
        <AmountField form={form} name="depositAmount" label="Deposit amount" className="flex-1" />
      </View>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Shot list, timings, who to ask for…"
        multiline
      />
      <Section title="Reminders">
        <ReminderList
          start={start}
          reminders={reminders}
          onChange={(value) => form.setValue('reminders', value, DIRTY)}
        />
      </Section>
      <CalendarAccessSwitch
        title="Add to device calendar"
        icon="calendar-outline"
        isOn={addToDeviceCalendar}
        onChange={(isOn) => form.setValue('addToDeviceCalendar', isOn, DIRTY)}
      />
    </>
  );
}
