import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { Screen } from './Screen';
import { FormBody } from './ScreenBody';
import { Text } from './Text';

function getKeyboardClearance(): number {
  return screen.UNSAFE_root.find(({ props }) => 'bottomOffset' in props).props.bottomOffset;
}

test('a form keeps the focused field above a footer that has grown', async () => {
  await renderWithProviders(
    <Screen footer={<Text>Refusal</Text>}>
      <FormBody />
    </Screen>,
  );

  fireEvent(screen.getByText('Refusal'), 'layout', { nativeEvent: { layout: { height: 260 } } });

  expect(getKeyboardClearance()).toBeGreaterThan(260);
});
