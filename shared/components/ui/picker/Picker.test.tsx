import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from '../DateField';
import { TimeField } from '../TimeField';

/** What the system's picker is given: by a dialog's options on Android, and by a view's props on iOS. */
function openPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('opens on the given date and reports the picked one', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-14" min="2027-03-01" onChange={onChange} />);
  const picker = openPicker();
  expect(picker).toMatchObject({
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date('2027-03-14T12:00:00Z'),
    minimumDate: new Date('2027-03-01T12:00:00Z'),
  });

  picker?.onValueChange({}, new Date('2027-12-31T12:00:00Z'));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});

it('opens on the given time and reports the picked one', () => {
  const onChange = jest.fn();
  render(<TimeField label="Time" value="02:30" onChange={onChange} />);
  const picker = openPicker();
  expect(picker).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T02:30:00Z'),
  });

  picker?.onValueChange({}, new Date('2000-01-01T00:05:00Z'));
  expect(onChange).toHaveBeenCalledWith('00:05');
});
