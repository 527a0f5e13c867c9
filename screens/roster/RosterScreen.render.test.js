// An element keeps the same `props` object for as long as its component does not render again.
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { buildSampleRoster } from '../../test/sampleRoster';
import { DriverTabs } from '../navigation/TabNavigators';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderTabs() {
  await renderScreen(DriverTabs, {
    now: '2027-01-25T04:12:00+11:00',
    records: { roster_pattern: [buildSampleRoster()] },
  });
  await screen.findByLabelText('Monday 25 January, today');
  await screen.findByLabelText('05:12, open shift');
}

async function visitTab(name, loadedText) {
  fireEvent.press(screen.getByLabelText(name));
  await screen.findByText(loadedText);
  fireEvent.press(screen.getByLabelText('Roster'));
  await screen.findByLabelText('Next week');
}

async function isRenderedByWeekChange(getElement) {
  const propsBefore = getElement().props;
  await pressButton('Next week');
  await screen.findByLabelText('Monday 1 February');
  return getElement().props !== propsBefore;
}

beforeEach(renderTabs);

it('renders the week’s total again', async () => {
  expect(await isRenderedByWeekChange(() => screen.getByLabelText(/^Week total/))).toBe(true);
});

it('does not render the next-shift card again', async () => {
  const getCard = () => screen.getByLabelText('05:12, open shift');

  expect(await isRenderedByWeekChange(getCard)).toBe(false);
});

it('does not render the header’s menu again', async () => {
  expect(await isRenderedByWeekChange(() => screen.getByLabelText('Menu'))).toBe(false);
});

it('does not render the tab bar again', async () => {
  expect(await isRenderedByWeekChange(() => screen.getByLabelText('Pay'))).toBe(false);
});

it.each([
  ['Pay', /^Gross estimate/],
  ['Log', 'No bus checks yet'],
])('does not render the %s tab again', async (name, text) => {
  await visitTab(name, text);

  expect(await isRenderedByWeekChange(() => screen.getByText(text, INCLUDE_HIDDEN))).toBe(false);
});
