import { findPhoneNumbers } from './phoneNumbers';

it.each([
  ['0491 570 006', ['tel:0491570006']],
  ['Partner (0491-570-156)', ['tel:0491570156']],
  ['+61 (0)491 570 156', ['tel:+61491570156']],
  ['Partner 0491 570 156 or work (02) 5550 1234', ['tel:0491570156', 'tel:0255501234']],
  ['Neighbour in unit 12', []],
])('finds the numbers in %j', (text, expectedUrls) => {
  expect(findPhoneNumbers(text).map(({ url }) => url)).toEqual(expectedUrls);
});
