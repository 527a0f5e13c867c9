import { useState } from 'react';

import { ActionTile } from '../../components/ActionTile';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { useCheckPages } from '../../services/checks.service';
import { useIncidentPages } from '../../services/incidents.service';
import { useLocalValue } from '../../services/localQuery';
import { CHECK_DRAFT_KEY, INCIDENT_DRAFT_KEY } from '../../services/reports.service';
import { CheckCard } from '../checks/CheckCard';
import { IncidentCard } from '../incidents/IncidentCard';

const LIST_OPTIONS = [
  { value: 'checks', label: 'Checks' },
  { value: 'incidents', label: 'Incidents' },
];

const EMPTY_STATES = {
  checks: {
    icon: 'clipboard-outline',
    title: 'No bus checks yet',
    message: 'Tap Bus check before and after you drive. It works without signal.',
  },
  incidents: {
    icon: 'shield-checkmark-outline',
    title: 'No incidents logged',
    message: 'If something happens on a shift, tap Log incident while it’s fresh.',
  },
};

export function LogScreen({ navigation }) {
  const { sync } = useAccount();
  const [listName, setListName] = useState('checks');
  const queries = { checks: useCheckPages(), incidents: useIncidentPages() };

  function openCheckForm() {
    setListName('checks');
    navigation.navigate('CheckForm');
  }

  function openIncidentForm() {
    setListName('incidents');
    navigation.navigate('IncidentForm');
  }

  const renderItem = ({ item }) =>
    listName === 'checks' ? (
      <CheckCard
        check={item}
        onPress={() => navigation.navigate('CheckDetail', { checkId: item.id })}
      />
    ) : (
      <IncidentCard
        incident={item}
        onPress={() => navigation.navigate('IncidentDetail', { incidentId: item.id })}
      />
    );

  return (
    <Screen title="Log" isScrollable={false}>
      <PagedList
        query={queries[listName]}
        renderItem={renderItem}
        onRefresh={sync.synchronize}
        emptyState={<EmptyState {...EMPTY_STATES[listName]} />}
        header={
          <Column>
            <Row>
              <ActionTile icon="clipboard-outline" label="Bus check" onPress={openCheckForm} />
              <ActionTile icon="warning-outline" label="Log incident" onPress={openIncidentForm} />
            </Row>
            <SegmentedControl options={LIST_OPTIONS} value={listName} onChange={setListName} />
            <DraftBanner draftKey={CHECK_DRAFT_KEY} noun="bus check" onOpen={openCheckForm} />
            <DraftBanner draftKey={INCIDENT_DRAFT_KEY} noun="incident" onOpen={openIncidentForm} />
            <OfflineBanner message="Checks and incidents upload when you reconnect." />
          </Column>
        }
      />
    </Screen>
  );
}

function DraftBanner({ draftKey, noun, onOpen }) {
  if (!useLocalValue(draftKey).data) return null;
  return (
    <Banner
      color="accent"
      icon="create-outline"
      message={`You have an unfinished ${noun}.`}
      actionLabel="Continue"
      onAction={onOpen}
    />
  );
}
