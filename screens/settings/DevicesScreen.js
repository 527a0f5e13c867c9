import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { getDatePart } from '../../domain/calendar';
import { formatDateWithYear } from '../../domain/format';
import { instantToWallClock } from '../../domain/timeZone';
import { useSessions, useSignOutDevice } from '../../services/account.service';
import { useSettings } from '../../services/profile.service';

const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android' };

export function DevicesScreen() {
  const query = useSessions();
  return (
    <Screen title="Signed-in devices" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(sessions) => (
          <>
            <ListCard>
              {sessions.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </ListCard>
            <AppText variant="secondary">
              {sessions.length > 1
                ? 'Sign out any device that you’ve lost or don’t recognise. It will need an email code to get back in.'
                : 'You’re signed in on this device only.'}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function DeviceRow({ session }) {
  const { timeZone } = useSettings();
  const { confirm, showError } = useFeedback();
  const signOutDevice = useSignOutDevice();
  const name = session.device_name ?? 'Unnamed device';
  const lastUsedDate = getDatePart(instantToWallClock(session.renewed_at, timeZone));

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: `Sign out ${name}?`,
      message: 'Anything it hasn’t uploaded stays on it until you sign in there again.',
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(session.id, { onError: showError });
  }

  return (
    <ListRow
      icon={PLATFORM_ICONS[session.platform] ?? 'phone-portrait-outline'}
      title={name}
      subtitle={session.is_current ? 'In use now' : `Last used ${formatDateWithYear(lastUsedDate)}`}
      accessory={
        session.is_current ? (
          <Chip color="success" label="This device" />
        ) : (
          <Button
            variant="text"
            label="Sign out"
            aria-label={`Sign out ${name}`}
            isLoading={signOutDevice.isPending}
            onPress={handleSignOut}
          />
        )
      }
    />
  );
}
