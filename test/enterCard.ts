import { screen, userEvent } from '@testing-library/react-native';

export async function enterCard(number = '4242424242424242'): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Card number'), number);
  await userEvent.paste(screen.getByLabelText('Expiry date'), '1240');
  await userEvent.paste(screen.getByLabelText('Security code'), '123');
}
