import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { sizes } from '@/design-system';

import { TextField } from './TextField';

it('has the screen reader say an error when it appears, and only then', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Price" hint="In won" />);
  expect(announce).not.toHaveBeenCalled();

  screen.rerender(<TextField label="Price" error="Use whole hundreds." />);
  screen.rerender(<TextField label="Price" error="Use whole hundreds." value="1" />);
  expect(announce.mock.calls).toEqual([['Use whole hundreds.']]);
});

it('grows with large text', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });
  render(<TextField label="Price" />);
  expect(screen.getByLabelText('Price')).toHaveStyle({ height: sizes.control * 1.5 });
});
