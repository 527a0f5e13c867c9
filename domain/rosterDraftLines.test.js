import {
  DAY_OFF,
  findLineIndex,
  findNextReviewPosition,
  findNumberingGap,
  isBlankLine,
  padLines,
  renumberLines,
  reshapeLines,
} from './rosterDraftLines';

const buildLines = (...labels) =>
  labels.map((label) => ({ label: String(label), days: Array(7).fill(DAY_OFF) }));

/** Blank lines are in parentheses. */
const formatLabels = (lines) =>
  lines.map((line) => (isBlankLine(line) ? `(${line.label})` : line.label)).join(' ');

describe('padLines', () => {
  it.each([
    ['adds a missing last page at the end', [1, 2], 4, '1 2 (3) (4)'],
    ['adds a missing middle page in its gap', [201, 204], 4, '201 (202) (203) 204'],
    ['adds a missing first page at the start', [3, 4], 4, '(1) (2) 3 4'],
    ['continues a numbering that starts part-way', [17, 18], 3, '17 18 (19)'],
    ['keeps a gap that the line count does not cover', [1, 2, 9], 4, '1 2 9 (10)'],
    ['numbers by position after labels without a number', ['A', 'B'], 3, 'A B (3)'],
    ['keeps lines past the line count', [1, 2, 3], 2, '1 2 3'],
  ])('%s', (_behaviour, labels, lineCount, expectedLabels) => {
    expect(formatLabels(padLines(buildLines(...labels), lineCount))).toBe(expectedLabels);
  });
});

it('finds a skip in consecutive numbering', () => {
  expect(findNumberingGap(buildLines(201, 202, 205))).toEqual(['202', '205']);
});

it('finds no skip in lines numbered in twos', () => {
  expect(findNumberingGap(buildLines(1, 3, 5))).toBeNull();
});

it.each(['a7', ' A07 ', 'Line A 7'])('finds line A07 from "%s"', (text) => {
  expect(findLineIndex(buildLines('A06', 'A07'), text)).toBe(1);
});

it('renumbers a line and those after it', () => {
  expect(formatLabels(renumberLines(buildLines(1, 2, 3), 1, 201))).toBe('1 201 202');
});

it('keeps each day on its weekday when lines change from Monday to Sunday', () => {
  const lines = [{ label: '1', days: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] }];

  const [{ days }] = reshapeLines(lines, { daysPerLine: 7, fromWeekday: 0, toWeekday: 6 });

  expect(days).toEqual(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
});

it('wraps from the last day that needs review to the first', () => {
  const reviewDay = { ...DAY_OFF, review: {} };
  const lines = [{ days: [null, reviewDay] }, { days: [reviewDay, null] }];

  const position = findNextReviewPosition(lines, { lineIndex: 1, dayIndex: 0 });

  expect(position).toEqual({ lineIndex: 0, dayIndex: 1 });
});
