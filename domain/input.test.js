import {
  parseCents,
  parseDecimal,
  parseHours,
  parseMillicents,
  parseRoutes,
  parseTime,
} from './input';

describe('parseTime', () => {
  it.each([
    '530',
    '5:30',
    '0530',
    '5.30',
    ' 05:30 ',
    '5,30',
    '5 30',
    '5:30am',
    '5:30 AM',
    '０５:３０',
  ])('reads %j as 05:30', (text) => expect(parseTime(text)).toBe(330));

  it.each([
    ['5', 300],
    ['17', 1020],
    ['5:30pm', 1050],
    ['12:15am', 15],
    ['12pm', 720],
    ['24:20', 1460],
  ])('reads %j as minute %i', (text, expected) => expect(parseTime(text)).toBe(expected));

  it.each(['', '5:3', '5:60', '53', '13pm', '12345', 'O5:30'])('rejects %j', (text) =>
    expect(parseTime(text)).toBeNull(),
  );
});

describe('money', () => {
  it.each([
    ['$1,234.50', 123_450],
    ['16.7', 1670],
    ['16,72', 1672],
    ['A$ 20', 2000],
    ['.5', 50],
  ])('reads %j as %i cents', (text, expected) => expect(parseCents(text)).toBe(expected));

  it.each(['', '$', '-5', '1.234', '1e3', '1,23,4'])('rejects %j', (text) =>
    expect(parseCents(text)).toBeNull(),
  );

  it('keeps five decimals of a rate', () => expect(parseMillicents('$49.81842')).toBe(4_981_842));
});

it.each([
  ['1.5', 1.5],
  ['x2', 2],
  ['12.5%', 12.5],
  ['1.125', null],
])('parseDecimal reads %j as %p', (text, expected) => expect(parseDecimal(text)).toBe(expected));

it.each(['7:36', '7h 36m', '7 h 36 min', '7.6', '7.60 hrs', '456 min'])(
  'parseHours reads %j as 456 minutes',
  (text) => expect(parseHours(text)).toBe(456),
);

it.each([
  ['370, 428', ['370', '428']],
  ['370/428 M30', ['370', '428', 'M30']],
  ['Rail bus 2, 431,', ['Rail bus 2', '431']],
  [' ', []],
])('parseRoutes reads %j', (text, expected) => expect(parseRoutes(text)).toEqual(expected));
