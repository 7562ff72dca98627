import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { BottomBar } from './BottomBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

async function getFontScaleLimit(text: string): Promise<number> {
  return (await screen.findByText(text)).props.maxFontSizeMultiplier;
}

test('body text grows to twice its size', async () => {
  await renderWithProviders(<Text>No smoking.</Text>);

  expect(await getFontScaleLimit('No smoking.')).toBe(2);
});

test('a title grows less than body text', async () => {
  await renderWithProviders(<Text variant="title">Trips</Text>);

  expect(await getFontScaleLimit('Trips')).toBe(1.6);
});

test('text in a pinned bar has the compact limit', async () => {
  await renderWithProviders(
    <BottomBar>
      <Text>$50 / day</Text>
    </BottomBar>,
  );

  expect(await getFontScaleLimit('$50 / day')).toBe(1.3);
});

test('a sheet opened from a pinned bar does not inherit its limit', async () => {
  await renderWithProviders(
    <BottomBar>
      <Sheet isOpen title="Decline?" onClose={jest.fn()}>
        <Text>Jonas is told at once.</Text>
      </Sheet>
    </BottomBar>,
  );

  expect(await getFontScaleLimit('Jonas is told at once.')).toBe(2);
});
