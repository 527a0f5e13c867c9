import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { RosterCard } from './RosterCard';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { useAccount } from '../../../context/AccountContext';
import { listRosters } from '../../../domain/rosterVersions';
import { useToday } from '../../../hooks/useNow';
import { usePatterns } from '../../../services/rosters.service';
import { useStoredDraft } from '../../../services/rostersDraft.service';

export function RosterListScreen({ navigation }) {
  const { sync } = useAccount();
  const today = useToday();
  const query = usePatterns();
  const rosters = query.data && listRosters(query.data, today);
  const { data: draft, refetch: reloadDraft } = useStoredDraft();
  useFocusEffect(
    useCallback(() => {
      reloadDraft();
    }, [reloadDraft]),
  );

  const header = (draft || rosters?.length > 1) && (
    <Column>
      {draft && (
        <Banner
          color="accent"
          icon="create-outline"
          message={`“${draft.settings.name}” isn’t saved yet.`}
          actionLabel="Continue"
          onAction={() => navigation.navigate('RosterEditor', { isResuming: true })}
        />
      )}
      {rosters?.length > 1 && (
        <AppText variant="secondary">
          Where dates overlap, the roster you added last applies. When it ends, the earlier one
          carries on.
        </AppText>
      )}
    </Column>
  );

  const footer = (
    <>
      <Button
        icon="document-text-outline"
        label="Import a roster PDF"
        onPress={() => navigation.navigate('RosterImport')}
      />
      <Button
        variant="text"
        label="Type my lines"
        onPress={() => navigation.navigate('RosterEditor')}
      />
    </>
  );

  return (
    <Screen title="My roster lines" isScrollable={false} footer={footer}>
      <PagedList
        query={{ ...query, data: rosters }}
        onRefresh={sync.synchronize}
        header={header}
        renderItem={({ item }) => (
          <RosterCard
            roster={item}
            today={today}
            onPress={() => navigation.navigate('RosterDetail', { rosterId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="list-outline"
            title="No roster lines yet"
            message="Add your depot’s roster once, and your line moves on by itself. A roster with dates goes straight to your week instead."
          />
        }
      />
    </Screen>
  );
}
