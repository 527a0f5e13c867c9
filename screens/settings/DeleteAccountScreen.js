import { PinField, showPinRefusal } from './PinField';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Form, SubmitButton } from '../../components/form/Form';
import { useFeedback } from '../../context/FeedbackContext';
import { useRuntime } from '../../context/RuntimeContext';
import { DELETE_ACCOUNT_SCHEMA } from '../../domain/accountForms';
import { deleteAccount } from '../../services/account.service';
import { useSettings } from '../../services/profile.service';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'Everything in it goes, and it can’t be brought back.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export function DeleteAccountScreen() {
  const runtime = useRuntime();
  const { profile } = useSettings();
  const { confirm } = useFeedback();

  async function handleSubmit({ current_pin: pin }, helpers) {
    if (!(await confirm(CONFIRMATION))) return;
    await deleteAccount(runtime, pin).catch((error) => showPinRefusal(error, helpers));
  }

  return (
    <Form
      initialValues={{ current_pin: '' }}
      validationSchema={DELETE_ACCOUNT_SCHEMA}
      onSubmit={handleSubmit}
    >
      <Screen
        title="Delete account"
        footer={<SubmitButton variant="danger" label="Delete my account" />}
      >
        <OfflineBanner message="Deleting your account needs a connection." />
        <Banner color="warning" message="This can’t be undone. Export anything you need first." />
        <PinField name="current_pin" label="Your PIN" />
        <ListCard>
          <ListRow
            icon="trash-outline"
            title="All your records are removed"
            subtitle="Rosters, shifts, rates, checks, incidents, messages and photos. It usually takes minutes, and never more than 30 days."
          />
          <ListRow
            icon="phone-portrait-outline"
            title="Every device is signed out now"
            subtitle="Each one erases its copy as soon as it connects."
          />
          <ListRow
            icon="swap-horizontal-outline"
            title="Your open swaps are closed"
            subtitle="A driver who already took one of your shifts keeps it."
          />
          <ListRow
            icon="mail-outline"
            title="Your email is free to use again"
            subtitle="Signing in with it starts a new, empty account."
          />
          {profile.role === 'admin' && (
            <ListRow
              icon="chatbubbles-outline"
              title="Drivers keep your replies"
              subtitle="What you wrote as an admin stays in their chats, without your name or photos."
            />
          )}
        </ListCard>
      </Screen>
    </Form>
  );
}
