import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { UK_LOCALE } from '../../../dev/node/testLocales';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("passes on the date that the platform's picker selects", async () => {
  const onChange = jest.fn();
  const selection = new Date('2027-06-12T14:00');
  await render(
    <NativeDateTimePicker
      mode="time"
      value={new Date(0)}
      locale={UK_LOCALE}
      accessibilityLabel="Start time"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'android') await fireEvent.press(screen.getByLabelText('Start time'));

  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  picker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, selection);
  expect(onChange).toHaveBeenCalledWith(selection);
});
