import type { ReactElement } from 'react';

import { RowGroup } from '../../components/common/Card';
import { ColorDot } from '../../components/common/ColorDot';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { OptionRow } from '../../components/common/OptionRow';
import { QueryContent } from '../../components/common/QueryContent';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { useOpenSystemSettings, usePermission } from '../../hooks/usePermission';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useWritableCalendars } from '../../hooks/useWritableCalendars';
import { selectTargetCalendar } from '../../services/deviceCalendarService';

const TITLE = 'Device calendar';

function NoCalendarsState(): ReactElement {
  const { status, requestPermission } = usePermission('calendar');
  const openSystemSettings = useOpenSystemSettings();
  if (status === 'granted') {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No calendar to add to"
        message="This device's calendars are all read-only. Add one in your calendar app, then come back."
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="Calendar access is off"
      message="Allow it to see your sessions beside your other appointments."
      action={
        status === 'denied'
          ? { label: 'Open Settings', onPress: openSystemSettings }
          : { label: 'Allow calendar access', onPress: requestPermission }
      }
    />
  );
}

export function DeviceCalendarScreen(): ReactElement {
  const calendarId = useSetting('calendarId');
  const updateSettings = useUpdateSettings();
  const query = useWritableCalendars();
  const calendars = query.data ?? [];
  const target = selectTargetCalendar(calendars, calendarId);

  if (!target) {
    return (
      <>
        <DetailHeader title={TITLE} />
        <QueryContent query={query}>{() => <NoCalendarsState />}</QueryContent>
      </>
    );
  }
  return (
    <SettingsPage
      title={TITLE}
      description="Sessions go to this calendar when you turn on “Add to device calendar”. Existing events stay where they are."
    >
      {calendarId !== null && calendarId !== target.id && (
        <Notice
          icon="alert-circle"
          title="Your chosen calendar is gone"
          message={`New events go to ${target.title} until you choose another.`}
        />
      )}
      <RowGroup>
        {calendars.map(({ id, title, accountName, colorHex }) => (
          <OptionRow
            key={id}
            title={title}
            subtitle={accountName}
            leading={<ColorDot color={colorHex} size={14} />}
            isChecked={id === target.id}
            onPress={() => updateSettings({ calendarId: id })}
          />
        ))}
      </RowGroup>
    </SettingsPage>
  );
}
