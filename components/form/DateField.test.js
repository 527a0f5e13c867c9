import { render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { Text } from 'react-native';

import { DateField } from './DateField';
import { LockContext } from '../../context/LockContext';
import { RuntimeContext } from '../../context/RuntimeContext';
import { pressButton } from '../../test/interactions';

const runtime = { device: { DatePicker: () => <Text>Calendar</Text> } };

const TestForm = ({ isLocked }) => (
  <RuntimeContext.Provider value={runtime}>
    <LockContext.Provider value={isLocked}>
      <Formik initialValues={{ date: '' }}>
        <DateField name="date" label="Date" />
      </Formik>
    </LockContext.Provider>
  </RuntimeContext.Provider>
);

it('opens the picker when it is pressed', async () => {
  render(<TestForm isLocked={false} />);

  await pressButton('Date, Choose');

  expect(screen.getByText('Calendar')).toBeOnTheScreen();
});

it('unmounts the picker when the app locks', async () => {
  render(<TestForm isLocked={false} />);
  await pressButton('Date, Choose');

  screen.rerender(<TestForm isLocked />);

  expect(screen.queryByText('Calendar')).toBeNull();
});
