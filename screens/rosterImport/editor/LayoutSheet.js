import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Form, SubmitButton } from '../../../components/form/Form';
import { reshapeLines } from '../../../domain/rosterDraftLines';
import { WEEKDAY_NAMES } from '../wording';

const LENGTH_OPTIONS = [7, 14].map((value) => ({ value, label: `${value} days` }));
const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));

/** Sets the length and the first weekday of every line. */
export function LayoutSheet({ draft, onChange, onClose }) {
  const hasSecondWeek = draft.lines.some((line) => line.days.slice(7).some(Boolean));

  function applyLayout(layout) {
    const lines = reshapeLines(draft.lines, {
      daysPerLine: layout.days_per_line,
      fromWeekday: draft.first_weekday,
      toWeekday: layout.first_weekday,
    });
    onChange({ ...layout, lines });
    onClose();
  }

  return (
    <Sheet title="How your lines run" onClose={onClose}>
      <Form
        initialValues={{ days_per_line: draft.days_per_line, first_weekday: draft.first_weekday }}
        onSubmit={applyLayout}
      >
        {({ values }) => (
          <>
            <ChoiceField name="days_per_line" label="Each line lasts" options={LENGTH_OPTIONS} />
            <ChoiceField name="first_weekday" label="And starts on" options={WEEKDAY_OPTIONS} />
            {hasSecondWeek && values.days_per_line === 7 && (
              <Banner color="warning" message="Week 2 of every line will be removed." />
            )}
            <SubmitButton label="Done" />
          </>
        )}
      </Form>
    </Sheet>
  );
}
