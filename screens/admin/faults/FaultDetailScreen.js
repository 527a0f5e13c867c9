import { useState } from 'react';

import { FaultGroupCard } from './FaultGroupCard';
import { FaultSheet } from './FaultSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useFaultChecks } from '../../../services/admin.service';
import { useIsOnline } from '../../../services/sync.service';
import { AdminList } from '../AdminList';
import { AdminCheckCard } from '../checks/AdminCheckCard';

/** `route.params.group` is the fault group as the Faults tab listed it. */
export function FaultDetailScreen({ navigation, route }) {
  const { group } = route.params;
  const query = useFaultChecks(group.id);
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen
      title="Fault"
      isScrollable={false}
      footer={
        <Button label="Update fault" disabled={!isOnline} onPress={() => setIsEditing(true)} />
      }
    >
      <AdminList
        query={query}
        header={
          <>
            <FaultGroupCard group={group} />
            <AppText variant="heading" role="heading">
              Checks that reported it
            </AppText>
          </>
        }
        renderItem={({ item }) => <AdminCheckCard check={item} />}
        emptyState={<EmptyState icon="clipboard-outline" title="These checks are no longer here" />}
      />
      {isEditing && (
        <FaultSheet
          fault={group}
          onClose={() => setIsEditing(false)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
