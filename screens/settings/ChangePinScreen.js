import { PinField, showPinRefusal } from './PinField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { FormScreen } from '../../components/form/FormScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useRuntime } from '../../context/RuntimeContext';
import { CHANGE_PIN_SCHEMA } from '../../domain/accountForms';
import { savePin } from '../../services/authPin.service';

export function ChangePinScreen({ navigation }) {
  const runtime = useRuntime();
  const { showToast } = useFeedback();

  async function handleSubmit(values, helpers) {
    try {
      await savePin(runtime, values);
      showToast('PIN changed');
      navigation.goBack();
    } catch (error) {
      showPinRefusal(error, helpers);
    }
  }

  return (
    <FormScreen
      title="Change PIN"
      submitLabel="Save PIN"
      initialValues={{ current_pin: '', pin: '', repeated_pin: '' }}
      validationSchema={CHANGE_PIN_SCHEMA}
      onSubmit={handleSubmit}
    >
      <OfflineBanner message="Changing your PIN needs a connection." />
      <PinField name="current_pin" label="Current PIN" />
      <PinField name="pin" label="New PIN" hint="4 to 6 digits." />
      <PinField name="repeated_pin" label="New PIN again" />
    </FormScreen>
  );
}
