import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from './Field';

test('an error is announced only on iOS, which has no live regions', () => {
  render(<FieldError message="Add a title." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [['Add a title.', { queue: true }]], default: [] }),
  );
});
