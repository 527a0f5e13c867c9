import { ActivityIndicator } from 'react-native';

import { getErrorMessage, isUnreachable } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ProportionBar } from '../../../components/ProportionBar';
import { Row } from '../../../components/Stack';
import { ImportTimeoutError, MAX_UPLOAD_MEGABYTES } from '../../../services/rosterImport.service';
import { colors } from '../../../styles/theme';

export function ImportIntroduction() {
  return (
    <>
      <OfflineBanner message="Reading a PDF needs a connection. You can still type your lines." />
      <Card variant="highlight">
        <Icon name="calendar-outline" size={32} color="accent" />
        <AppText variant="title">Add it once, and it rotates</AppText>
        <AppText color="highlightText">
          Choose your depot’s roster PDF (up to {MAX_UPLOAD_MEGABYTES}&nbsp;MB).
        </AppText>
      </Card>
      <ListCard>
        <ListRow
          icon="documents-outline"
          title="Duty times in another PDF?"
          subtitle="Choose it together with the roster."
        />
        <ListRow
          icon="checkmark-done-outline"
          title="You check it before it’s saved"
          subtitle="Anything unclear is marked for you, never guessed."
        />
        <ListRow
          icon="lock-closed-outline"
          title="The file isn’t kept"
          subtitle="It’s deleted once it’s read, along with other drivers’ names."
        />
      </ListCard>
    </>
  );
}

/** The upload fills the first half of the bar, and parsing the second. */
function describeProgress({ status, fraction = 0, parsed_page_count, page_count }) {
  if (status === 'uploading') {
    return { label: `Uploading, ${Math.round(fraction * 100)}%`, percent: fraction * 50 };
  }
  if (!page_count) return { label: 'Waiting to be read', percent: 50 };
  return {
    label: `Reading page ${Math.min(parsed_page_count + 1, page_count)} of ${page_count}`,
    percent: 50 + (parsed_page_count / page_count) * 50,
  };
}

export function ImportProgress({ files, progress }) {
  const { label, percent } = describeProgress(progress);
  return (
    <>
      <Card variant="highlight">
        <Row justify="space-between">
          <AppText variant="heading" aria-live="polite">
            {label}
          </AppText>
          <ActivityIndicator color={colors.accent} />
        </Row>
        <ProportionBar
          parts={[
            { weight: percent, color: 'accent' },
            { weight: 100 - percent, color: 'highlightBorder' },
          ]}
        />
        <AppText variant="secondary" color="highlightText">
          Most rosters take a few seconds.
        </AppText>
      </Card>
      <ListCard>
        {files.map((file, index) => (
          <ListRow key={index} icon="document-text-outline" title={file.name} />
        ))}
      </ListCard>
    </>
  );
}

export function ImportFailure({ error }) {
  if (error instanceof ImportTimeoutError) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="This is taking too long"
        message="Your PDF reached the server, but it hasn’t been read yet. Try again in a moment."
      />
    );
  }
  if (isUnreachable(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This needs a connection"
        message="Dutyline can’t reach the server. Check your signal and try again."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="error"
      title="Couldn’t import this roster"
      message={getErrorMessage(error)}
    />
  );
}
