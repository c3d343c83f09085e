import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/common/Card';
import { ColorDot } from '../../components/common/ColorDot';
import { MenuRow, type MenuRowProps } from '../../components/common/MenuRow';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { CalendarAccessSwitch } from '../../components/settings/CalendarAccessSwitch';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { useServices } from '../../context/ServicesProvider';
import { formatReminder } from '../../domain/reminder';
import { formatTravelBuffer } from '../../domain/travel';
import { useDetailNavigation, useIsSelectedInPane } from '../../hooks/useDetailNavigation';
import { useSessionTypes } from '../../hooks/useSessionTypes';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useWritableCalendars } from '../../hooks/useWritableCalendars';
import type { SettingsPageName } from '../../navigation/routes';
import { selectTargetCalendar } from '../../services/deviceCalendarService';

const MAX_TYPE_DOTS = 6;

function PageRow({
  page,
  ...rowProps
}: Omit<MenuRowProps, 'onPress'> & { page: SettingsPageName }): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <MenuRow
      {...rowProps}
      isSelected={useIsSelectedInPane(page)}
      onPress={() => openDetail({ kind: 'settings', id: page })}
    />
  );
}

function TypeDots(): ReactElement {
  const { data: types = [] } = useSessionTypes();
  return (
    <View className="flex-row gap-1">
      {types.slice(0, MAX_TYPE_DOTS).map(({ id, colorHex }) => (
        <ColorDot key={id} color={colorHex} size={10} />
      ))}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  const updateSettings = useUpdateSettings();
  const defaultReminder = useSetting('defaultReminder');
  const travelBufferMinutes = useSetting('travelBufferMinutes');
  const checkDeviceCalendars = useSetting('checkDeviceCalendars');
  const currency = useSetting('currency');
  const crashReportsOn = useSetting('crashReportsOn');
  const targetCalendar = selectTargetCalendar(
    useWritableCalendars().data ?? [],
    useSetting('calendarId'),
  );

  return (
    <>
      <TabHeader title="Settings" hidesSyncBanner />
      <ScrollContent>
        <SyncStatusCard />
        <Section title="Booking">
          <RowGroup>
            <PageRow
              page="sessionTypes"
              icon="color-palette-outline"
              title="Session types"
              accessory={<TypeDots />}
            />
            <PageRow
              page="defaultReminder"
              icon="notifications-outline"
              title="Default reminder"
              value={defaultReminder ? formatReminder(defaultReminder) : 'None'}
            />
            <PageRow
              page="travelTime"
              icon="car-outline"
              title="Travel time"
              value={formatTravelBuffer(travelBufferMinutes)}
            />
          </RowGroup>
        </Section>
        <Section title="This device">
          <RowGroup>
            <PageRow page="currency" icon="cash-outline" title="Currency" value={currency} />
            <PageRow
              page="deviceCalendar"
              icon="calendar-outline"
              title="Device calendar"
              value={targetCalendar?.title}
            />
          </RowGroup>
          <CalendarAccessSwitch
            icon="layers-outline"
            title="Check other calendars"
            subtitle="Warn about appointments too."
            isOn={checkDeviceCalendars}
            onChange={(isOn) => updateSettings({ checkDeviceCalendars: isOn })}
          />
        </Section>
        <Section title="Privacy">
          <RowGroup>
            <SwitchRow
              icon="bug-outline"
              title="Crash reports"
              subtitle="Nothing is sent in this version."
              isOn={crashReportsOn}
              onChange={(isOn) => updateSettings({ crashReportsOn: isOn })}
            />
            <PageRow page="yourData" icon="lock-closed-outline" title="Your data" />
          </RowGroup>
        </Section>
        <Text variant="caption" tone="textMuted" className="pt-2 text-center">
          Safelight {appVersion}
        </Text>
      </ScrollContent>
    </>
  );
}
