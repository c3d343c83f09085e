import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesProvider';
import type { Reminder, Timestamp } from '../../domain/records';
import {
  calculateTriggerTime,
  formatReminder,
  MAX_REMINDER_COUNT,
  REMINDER_PRESETS,
} from '../../domain/reminder';
import { useOpenSystemSettings, usePermission } from '../../hooks/usePermission';
import { useSheet } from '../../hooks/useSheet';
import { reconcileReminders } from '../../services/reminderService';
import { useFormatters, useNow } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { ReminderSheet } from './ReminderSheet';

interface ReminderRowProps {
  reminder: Reminder;
  start: Timestamp;
  areNotificationsOff: boolean;
  onRemove: (() => void) | undefined;
}

function ReminderRow({
  reminder,
  start,
  areNotificationsOff,
  onRemove,
}: ReminderRowProps): ReactElement {
  const { formatMediumDate, formatTime } = useFormatters();
  const triggerTime = calculateTriggerTime(start, reminder);
  const hasPassed = triggerTime <= useNow();
  const title = formatReminder(reminder);
  const offBadge = areNotificationsOff && <Pill label="notifications off" color={colors.warning} />;

  return (
    <Row
      icon={
        hasPassed || areNotificationsOff ? 'notifications-off-outline' : 'notifications-outline'
      }
      title={title}
      subtitle={`${formatMediumDate(triggerTime)} at ${formatTime(triggerTime)}`}
      badge={hasPassed ? <Pill label="passed" /> : offBadge}
      trailing={
        onRemove && (
          <IconButton
            variant="plain"
            icon="close"
            label={`Remove reminder ${title}`}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

interface ReminderListProps {
  start: Timestamp;
  reminders: Reminder[];
  /** Makes the list editable. */
  onChange?: (reminders: Reminder[]) => void;
}

export function ReminderList({ start, reminders, onChange }: ReminderListProps): ReactElement {
  const services = useServices();
  const sheet = useSheet();
  const { status, requestPermission } = usePermission('notifications');
  const openSystemSettings = useOpenSystemSettings();
  const isFull = reminders.length >= MAX_REMINDER_COUNT;
  // The editor asks on Save. A reminder that arrived by sync has had no such occasion.
  const areNotificationsOff = status === 'denied' || (status === 'undetermined' && !onChange);

  async function enableNotifications(): Promise<void> {
    if (await requestPermission()) await reconcileReminders(services);
  }

  function addReminder(reminder: Reminder): void {
    onChange?.(
      [...reminders, reminder].sort(
        (first, second) => calculateTriggerTime(start, first) - calculateTriggerTime(start, second),
      ),
    );
    if (status === 'undetermined') void enableNotifications();
  }

  return (
    <>
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow
            key={formatReminder(reminder)}
            reminder={reminder}
            start={start}
            areNotificationsOff={areNotificationsOff}
            onRemove={onChange && (() => onChange(reminders.filter((other) => other !== reminder)))}
          />
        ))}
        {onChange && !isFull && (
          <Row icon="add-circle-outline" tone="accent" title="Add reminder" onPress={sheet.open} />
        )}
      </RowGroup>
      {onChange && isFull && (
        <Footnote>A session can have up to {MAX_REMINDER_COUNT} reminders.</Footnote>
      )}
      {areNotificationsOff && reminders.length > 0 && (
        <Notice
          title="Allow notifications to get these reminders."
          action={
            status === 'denied'
              ? { label: 'Open Settings', onPress: openSystemSettings }
              : { label: 'Allow', onPress: enableNotifications }
          }
        />
      )}
      <ReminderSheet
        controller={sheet}
        presets={REMINDER_PRESETS}
        existingReminders={reminders}
        onSelect={addReminder}
      />
    </>
  );
}
