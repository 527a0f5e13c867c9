import { render } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Sheet } from './Sheet';

const renderSheet = (props) =>
  render(<Sheet title="Reason" onClose={jest.fn()} {...props} />, { wrapper: PaperProvider });

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard before its content mounts', () => {
  const events = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
    events.push('dismiss');
  });
  const recordMount = () => {
    events.push('mount');
  };

  renderSheet({ children: <TextInput ref={recordMount} autoFocus /> });

  expect(events).toEqual(['dismiss', 'mount']);
});
