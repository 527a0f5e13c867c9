import { estimateShiftPay } from './pay';
import payCases from '../test/fixtures/pay-cases.json';

it.each(payCases)('$name', ({ input, expected }) => {
  expect(estimateShiftPay(input)).toEqual(expected);
});
