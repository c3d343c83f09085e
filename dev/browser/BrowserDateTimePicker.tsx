import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
};

/** Lays the browser's own date or time input, invisible, over the app's themed control. */
export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  children,
  onChange,
}: DateTimePickerProps): ReactElement {
  const date = lightFormat(value, 'yyyy-MM-dd');
  const time = lightFormat(value, 'HH:mm');

  function handleChange(text: string): void {
    const selection = new Date(mode === 'date' ? `${text}T${time}` : `${date}T${text}`);
    if (isValid(selection)) onChange(selection);
  }

  return (
    <div style={{ position: 'relative', display: 'flex' }}>
      {children}
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={mode === 'date' ? date : time}
        style={INPUT_STYLE}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => handleChange(currentTarget.value)}
      />
    </div>
  );
}
