import { useState } from 'react';

import { AuthLayout } from './AuthLayout';
import { PinPad } from './PinPad';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, PIN_MISMATCH_MESSAGE } from '../../domain/accountForms';
import { useRuntimeMutation } from '../../services/auth.service';
import { savePin } from '../../services/authPin.service';

export function PinSetupScreen({ onFinish }) {
  const [chosenPin, setChosenPin] = useState(null);
  const [error, setError] = useState(null);

  function restart(message) {
    setChosenPin(null);
    setError(message);
  }

  if (chosenPin) return <RepeatStep chosenPin={chosenPin} onRestart={restart} onSaved={onFinish} />;
  return <ChoiceStep error={error} onChoose={setChosenPin} />;
}

function ChoiceStep({ error, onChoose }) {
  const [pin, setPin] = useState('');
  return (
    <AuthLayout title="Choose a PIN" message="4 to 6 digits, to open Dutyline.">
      <PinPad
        pin={pin}
        dotCount={Math.max(pin.length, MIN_PIN_LENGTH)}
        error={pin ? null : error}
        onChange={(nextPin) => setPin(nextPin.slice(0, MAX_PIN_LENGTH))}
      />
      <Button
        label="Continue"
        disabled={pin.length < MIN_PIN_LENGTH}
        onPress={() => onChoose(pin)}
      />
    </AuthLayout>
  );
}

function RepeatStep({ chosenPin, onRestart, onSaved }) {
  const [pin, setPin] = useState('');
  const { mutate, isPending, error } = useRuntimeMutation(savePin);
  const submit = () => mutate({ pin: chosenPin }, { onSuccess: onSaved });

  function handleChange(nextPin) {
    if (isPending || nextPin.length > chosenPin.length) return;
    setPin(nextPin);
    if (nextPin === chosenPin) submit();
    else if (nextPin.length === chosenPin.length) onRestart(`${PIN_MISMATCH_MESSAGE}. Try again.`);
  }

  return (
    <AuthLayout title="Enter it again" message="Just to be sure.">
      <PinPad
        pin={pin}
        dotCount={chosenPin.length}
        error={error && getErrorMessage(error)}
        onChange={handleChange}
      />
      {pin === chosenPin ? (
        <Button label="Save PIN" isLoading={isPending} onPress={submit} />
      ) : (
        <Button variant="text" label="Choose a different PIN" onPress={() => onRestart(null)} />
      )}
    </AuthLayout>
  );
}
