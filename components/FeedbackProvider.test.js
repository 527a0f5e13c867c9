import { act, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { FeedbackProvider } from './FeedbackProvider';
import { useFeedback } from '../context/FeedbackContext';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('dismisses the keyboard when it asks for confirmation', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { result } = renderHook(useFeedback, { wrapper: FeedbackProvider });

  act(() => {
    result.current.confirm({ title: 'Discard your changes?', confirmLabel: 'Discard' });
  });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
