import { getErrorCode, getErrorMessage } from '../../api/errors';
import { TextField } from '../../components/form/TextField';
import { MAX_PIN_LENGTH } from '../../domain/accountForms';

export function PinField(props) {
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      maxLength={MAX_PIN_LENGTH}
      {...props}
    />
  );
}

/** Shows the server's refusal of a PIN beside the `current_pin` field, and rethrows other errors. */
export function showPinRefusal(error, { setFieldError }) {
  if (getErrorCode(error) !== 'wrong_pin') throw error;
  setFieldError(
    'current_pin',
    `${getErrorMessage(error)} If you set a newer PIN on another phone, use that one.`,
  );
}
