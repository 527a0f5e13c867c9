import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { NoAdminBanner } from '../../components/NoAdminBanner';
import { useFeedback } from '../../context/FeedbackContext';
import { useIsOnline } from '../../services/sync.service';
import { useDiscardUpload, useUploads } from '../../services/uploads.service';

/** Says why the depot admin cannot see `report` yet, if they cannot. */
export function UploadNotice({ report, noun }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusedUploads = useUploads().data?.refused ?? [];
  const refusedPhoto = refusedUploads.find(({ record_id }) => report.photo_ids.includes(record_id));
  const refusedReport = refusedUploads.find(({ record_id }) => record_id === report.id);

  if (refusedPhoto) return <RefusedPhotoBanner upload={refusedPhoto} noun={noun} />;
  if (refusedReport) {
    return (
      <Banner
        color="error"
        message={`This ${noun} wasn’t uploaded. ${refusedReport.error_message}`}
        actionLabel="Review"
        onAction={() => navigation.navigate('Uploads')}
      />
    );
  }
  if (report.sync !== 'uploaded') {
    return (
      <Banner
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        message={
          isOnline
            ? 'Saved on this phone and waiting to upload.'
            : 'Saved on this phone. It will upload when you reconnect.'
        }
      />
    );
  }
  if (!report.depot_id) {
    return (
      <Banner
        color="warning"
        message={`Only you can see this ${noun}, because you weren’t in its depot when it uploaded.`}
      />
    );
  }
  return <NoAdminBanner subject={`this ${noun}`} />;
}

function RefusedPhotoBanner({ upload, noun }) {
  const { confirm, showError } = useFeedback();
  const discard = useDiscardUpload();

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: 'Send without this photo?',
      message: `The photo is removed from this ${noun} for good.`,
      confirmLabel: 'Remove photo and send',
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(upload, { onError: showError });
  }

  return (
    <Banner
      color="error"
      message={`A photo is holding up this ${noun}. ${upload.error_message}`}
      actionLabel="Send without it"
      onAction={handleDiscard}
    />
  );
}
