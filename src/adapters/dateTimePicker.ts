import type { ReactNode } from 'react';

import type { DeviceLocale } from '../domain/deviceLocale';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: DeviceLocale;
  accessibilityLabel: string;
  /** `value` as text, for screen readers. */
  valueText: string;
  /** The themed control that shows `value`, for a platform whose picker has no inline control. */
  children: ReactNode;
  /** Only the local date or the local time of `value` is meaningful, according to `mode`. */
  onChange: (value: Date) => void;
}
