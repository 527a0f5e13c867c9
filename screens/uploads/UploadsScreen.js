import { RefusedUploadCard, WaitingUploadCard } from './UploadCards';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { formatCount } from '../../domain/format';
import { useIsOnline, useSyncStatus } from '../../services/sync.service';
import { useUploads } from '../../services/uploads.service';

export function UploadsScreen() {
  const { sync } = useAccount();
  const query = useUploads();
  const { refused = [], waiting = [] } = query.data ?? {};

  const renderUpload = ({ item }) => (
    <Column gap="sm">
      {item === refused[0] && <ListHeading title={`Needs attention · ${refused.length}`} />}
      {item === waiting[0] && <ListHeading title={`Waiting · ${waiting.length}`} />}
      {item.error_message ? (
        <RefusedUploadCard upload={item} />
      ) : (
        <WaitingUploadCard upload={item} />
      )}
    </Column>
  );

  return (
    <Screen title="Uploads" isScrollable={false}>
      <PagedList
        query={{ ...query, data: query.data && [...refused, ...waiting] }}
        renderItem={renderUpload}
        onRefresh={sync.synchronize}
        header={waiting.length > 0 && <ConnectionBanner waitingCount={waiting.length} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            color="success"
            title="Everything is uploaded"
            message="Sign in on a new phone and it will all be there."
          />
        }
      />
    </Screen>
  );
}

function ListHeading({ title }) {
  return (
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
  );
}

function ConnectionBanner({ waitingCount }) {
  const { sync } = useAccount();
  const { error } = useSyncStatus();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={`You’re offline. ${formatCount(waitingCount, 'record is', 'records are')} safe on this phone and will upload when you reconnect.`}
      />
    );
  }
  if (!error)
    return (
      <Banner
        icon="cloud-upload-outline"
        message="Uploads run by themselves. You can keep using Dutyline."
      />
    );
  return (
    <Banner
      color="warning"
      message={getErrorMessage(error)}
      actionLabel="Try now"
      onAction={sync.synchronize}
    />
  );
}
