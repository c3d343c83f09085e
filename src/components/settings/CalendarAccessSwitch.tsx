import { useState, type ReactElement } from 'react';

import { useOpenSystemSettings, usePermission } from '../../hooks/usePermission';
import { RowGroup } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

interface CalendarAccessSwitchProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch that asks for calendar access when turned on, and stays off if that is refused. */
export function CalendarAccessSwitch({
  onChange,
  ...rowProps
}: CalendarAccessSwitchProps): ReactElement {
  const { status, requestPermission } = usePermission('calendar');
  const openSystemSettings = useOpenSystemSettings();
  const [wasRefused, setWasRefused] = useState(false);

  async function handleChange(isOn: boolean): Promise<void> {
    const isAllowed = !isOn || (await requestPermission());
    setWasRefused(!isAllowed);
    if (isAllowed) onChange(isOn);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow {...rowProps} onChange={handleChange} />
      </RowGroup>
      {(wasRefused || rowProps.isOn) && status !== undefined && status !== 'granted' && (
        <Notice
          title="Calendar access is off"
          message="Give Safelight full calendar access to use this."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
