import { useState } from 'react';

import { findLineIndex, findNextReviewPosition } from '../../../domain/rosterDraftLines';

/** Tracks the line on show, which follows `myLine` as it is typed, and the day that is open. */
export function useLineSelection({ lines, myLine, initialLineIndex }) {
  const myLineIndex = findLineIndex(lines, myLine);
  const [selection, setSelection] = useState({
    lineIndex: initialLineIndex ?? Math.max(myLineIndex, 0),
    dayIndex: -1,
    isDayOpen: false,
  });
  const selectLine = (lineIndex) => setSelection({ lineIndex, dayIndex: -1, isDayOpen: false });
  const openDay = (position) => setSelection({ ...position, isDayOpen: true });

  const [followedLine, setFollowedLine] = useState(myLine);
  if (myLine !== followedLine) {
    setFollowedLine(myLine);
    if (myLineIndex >= 0 && initialLineIndex === undefined) selectLine(myLineIndex);
  }

  const position = { ...selection, lineIndex: Math.min(selection.lineIndex, lines.length - 1) };
  return {
    ...position,
    selectLine,
    openDay,
    closeDay: () => setSelection({ ...position, isDayOpen: false }),
    openNextReview: () => openDay(findNextReviewPosition(lines, position)),
  };
}
