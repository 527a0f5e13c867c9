import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { InputScrollView } from './InputScrollView';

/** Opens the keyboard for a 100-point input at `inputTop`, which leaves a 300-point viewport. */
function openKeyboard({ inputTop, scrollOffset }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, 100),
  });
  render(<InputScrollView testID="form" />);
  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

it('scrolls to a focused input that is below the viewport', () => {
  openKeyboard({ inputTop: 500, scrollOffset: 0 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 324 });
});

it('keeps its offset when the focused input is visible', () => {
  openKeyboard({ inputTop: 500, scrollOffset: 400 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
