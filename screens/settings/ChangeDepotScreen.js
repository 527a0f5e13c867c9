import { DepotField } from './DepotField';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { FormScreen } from '../../components/form/FormScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { DEPOT_CHOICE_SCHEMA } from '../../domain/accountForms';
import { useJoinDepot } from '../../services/account.service';
import { useDepot } from '../../services/depot.service';
import { useSettings } from '../../services/profile.service';

const ADMIN_WARNING = 'Changing depot ends your admin access and signs you out on every device.';
const DRIVER_WARNING = 'Your open swap offers, and any swaps waiting for approval, will be closed.';

export function ChangeDepotScreen({ navigation }) {
  const { profile } = useSettings();
  const { data: currentDepot } = useDepot();
  const { confirm, showToast } = useFeedback();
  const joinDepot = useJoinDepot();
  const isAdmin = profile.role === 'admin';

  const confirmMove = (depot) =>
    confirm({
      title: `Move to ${depot.name}?`,
      message: isAdmin ? ADMIN_WARNING : DRIVER_WARNING,
      confirmLabel: 'Change depot',
      isDestructive: isAdmin,
    });

  async function handleSubmit({ depot }) {
    const isLeavingDepot = profile.depot_id && profile.depot_id !== depot.id;
    if (isLeavingDepot && !(await confirmMove(depot))) return;
    await joinDepot.mutateAsync(depot.id);
    showToast(`Your depot is ${depot.name}`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Your depot"
      submitLabel="Save depot"
      initialValues={{ depot: currentDepot ?? null }}
      validationSchema={DEPOT_CHOICE_SCHEMA}
      onSubmit={handleSubmit}
    >
      <OfflineBanner message="Changing depot needs a connection." />
      {isAdmin && <Banner color="warning" message={ADMIN_WARNING} />}
      <DepotField />
      <AppText variant="secondary">
        Your roster and pay go with you. Checks, incidents and messages stay visible to the admins
        of the depot where you made them. Your public holiday state doesn’t change.
      </AppText>
    </FormScreen>
  );
}
