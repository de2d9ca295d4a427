import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { flushUpdates, pressButton } from '../../test/userActions';
import { ServicesContext } from '../services/ServicesContext';
import { NativeDateTimeField } from './NativeDateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 9, 10, 30);

/** Returns the props of the inline picker on iOS, and of the opened dialog on Android. */
async function openPicker(fieldProps) {
  render(
    <ServicesContext value={createFakeServices()}>
      <NativeDateTimeField label="Date" mode="date" value={INITIAL_VALUE} {...fieldProps} />
    </ServicesContext>,
  );
  await flushUpdates();
  if (Platform.OS === 'ios') return screen.getByLabelText('Date').props;
  await pressButton('Date: Sat 9 Jan');
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens the picker on the current value, within its limit', async () => {
  const maximumDate = new Date(2027, 0, 31);

  const pickerProps = await openPicker({ maximumDate });

  expect(pickerProps).toMatchObject({ mode: 'date', value: INITIAL_VALUE, maximumDate });
});

test('reports the picked value', async () => {
  const onChange = jest.fn();
  const pickerProps = await openPicker({ onChange });

  pickerProps.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 10, 10, 30));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 10, 10, 30));
});
