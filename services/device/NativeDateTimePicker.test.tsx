import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(props: Partial<DateTimePickerProps> = {}) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDateTimePicker
      mode="date"
      label="Date of birth"
      value="1997-01-10"
      {...callbacks}
      {...props}
    />,
  );
  return { ...callbacks, nativeProps: jest.mocked(DateTimePicker).mock.lastCall![0] };
}

// jest.config.js sets the time zone to Europe/London, where this instant is 23:15 UTC on the 26th.
test('reports 27 August 1990, picked at 00:15 in London, as 1990-08-27', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date('1990-08-27T00:15:00+01:00'));

  expect(onChange).toHaveBeenCalledWith('1990-08-27');
});

test('reaches back to 14 March 1958, although Android stops at 1970 by default', () => {
  const { nativeProps } = renderPicker();

  expect(nativeProps.minimumDate.getTime()).toBeLessThan(Date.parse('1958-03-14'));
});

test('reports a time of day on the 24-hour clock', () => {
  const { nativeProps, onChange } = renderPicker({ mode: 'time', value: '10:00' });

  nativeProps.onValueChange({}, new Date(2000, 0, 1, 15, 30));

  expect(onChange).toHaveBeenCalledWith('15:30');
});

test('closes after a choice only where the picker is a dialog', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date(1990, 7, 27));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, default: 0 }));
});

test('closes when the dialog is dismissed', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onDismiss();

  expect(onClose).toHaveBeenCalled();
});

test('keeps its handlers when the form renders again, so that Android does not reopen it', () => {
  const { nativeProps } = renderPicker();

  screen.rerender(
    <NativeDateTimePicker
      mode="date"
      label="Date of birth"
      value="1997-01-10"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  const { onValueChange, onDismiss } = jest.mocked(DateTimePicker).mock.lastCall![0];
  expect(onValueChange).toBe(nativeProps.onValueChange);
  expect(onDismiss).toBe(nativeProps.onDismiss);
});
