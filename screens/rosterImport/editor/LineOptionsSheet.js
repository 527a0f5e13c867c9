import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Form, SubmitButton } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { useFeedback } from '../../../context/FeedbackContext';
import { createCopyLineSchema, createRenumberSchema } from '../../../domain/rosterDraftForms';
import {
  findLineIndex,
  isBlankLine,
  renumberLines,
  replaceLineDays,
} from '../../../domain/rosterDraftLines';

/** Copies another line into the one at `lineIndex`, renumbers it or clears it. */
export function LineOptionsSheet({ lines, lineIndex, onChange, onClose }) {
  const { confirm } = useFeedback();
  const line = lines[lineIndex];

  function applyLines(newLines) {
    onChange(newLines);
    onClose();
  }

  async function replaceDays(days, verb) {
    const confirmation = {
      title: `${verb} line ${line.label}?`,
      message: 'The days that it has now will be removed.',
      confirmLabel: verb,
      isDestructive: true,
    };
    if (isBlankLine(line) || (await confirm(confirmation))) {
      applyLines(replaceLineDays(lines, lineIndex, days));
    }
  }

  const copyLine = ({ source_line }) =>
    replaceDays(lines[findLineIndex(lines, source_line)].days, 'Replace');

  return (
    <Sheet title={`Line ${line.label}`} onClose={onClose}>
      {lines.length > 1 && (
        <>
          <Form
            initialValues={{ source_line: lines[lineIndex - 1]?.label ?? '' }}
            validationSchema={createCopyLineSchema(lines)}
            onSubmit={copyLine}
          >
            <>
              <TextField name="source_line" label="Copy from line" selectTextOnFocus />
              <SubmitButton icon="copy-outline" label={`Copy into line ${line.label}`} />
            </>
          </Form>
          <Divider />
        </>
      )}
      <Form
        initialValues={{ number: line.label }}
        validationSchema={createRenumberSchema(lines, lineIndex)}
        onSubmit={({ number }) => applyLines(renumberLines(lines, lineIndex, Number(number)))}
      >
        <>
          <TextField
            name="number"
            label="Line number"
            hint="The lines after it follow on, like 201, 202, 203."
            inputMode="numeric"
            selectTextOnFocus
          />
          <SubmitButton variant="outline" label="Renumber" />
        </>
      </Form>
      {!isBlankLine(line) && (
        <Button
          variant="danger"
          label="Clear this line"
          onPress={() => replaceDays(Array(line.days.length).fill(null), 'Clear')}
        />
      )}
    </Sheet>
  );
}
