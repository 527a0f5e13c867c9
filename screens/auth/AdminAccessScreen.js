import { useQuery } from '@tanstack/react-query';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useDepot } from '../../services/depot.service';
import { useSettings, useUpdateProfile } from '../../services/profile.service';

const POLL_INTERVAL_MS = 15_000;

/** Tells someone who does not drive how to get admin access. */
export function AdminAccessScreen({ navigation }) {
  const { sync } = useAccount();
  const { profile } = useSettings();
  const { data: depot } = useDepot();
  const { showError } = useFeedback();
  const updateProfile = useUpdateProfile();
  // Granting the role revokes this session, which the next request discovers.
  useQuery({
    queryKey: ['admin-access'],
    queryFn: sync.synchronize,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Screen onRefresh={sync.synchronize}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Waiting for admin access"
        message="Send these details to whoever runs your Dutyline server. Once they make you an admin, you’ll sign in with one more email code and open on the admin console."
      />
      <OfflineBanner message="Dutyline will check again when you reconnect." />
      <Card variant="highlight">
        <Detail label="Your email" value={profile.email} />
        {depot && <Detail label="Depot" value={`${depot.name}, ${depot.suburb} ${depot.state}`} />}
        {profile.depot_id && (
          <Detail
            label="The command they run"
            value={`dutyline grant-admin ${profile.email} ${profile.depot_id}`}
          />
        )}
      </Card>
      {!profile.depot_id && (
        <Button label="Choose your depot" onPress={() => navigation.navigate('ChangeDepot')} />
      )}
      <Button variant="outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      <Button
        variant="text"
        label="I do drive"
        onPress={() => updateProfile.mutate({ is_driver: true }, { onError: showError })}
      />
    </Screen>
  );
}

function Detail({ label, value }) {
  return (
    <Column gap="none">
      <AppText variant="secondary" color="highlightText">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}
