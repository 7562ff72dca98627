import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { DateTimeField } from './DateTimeField';

test('accepts the initial value when the picker is closed without a change', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateTimeField mode="time" label="Time" value="" initialValue="10:00" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Time' }));

  await userEvent.press(screen.getByRole('button', { name: 'Time' }));

  expect(onChange.mock.calls).toEqual([['10:00']]);
});
