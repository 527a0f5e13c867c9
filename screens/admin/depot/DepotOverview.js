import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { DepotMap } from '../../../components/DepotMap';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { screenContentStyle } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { formatCoordinates } from '../../../domain/coordinates';
import { formatCount } from '../../../domain/format';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useDepot } from '../../../services/depot.service';
import { AdminOfflineBanner } from '../AdminOfflineBanner';

export function DepotOverview() {
  const query = useDepot();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <ScrollView
      contentContainerStyle={screenContentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <QueryState query={query}>
        {(depot) =>
          depot && (
            <>
              <AdminOfflineBanner />
              <Card variant="highlight">
                <AppText variant="title">{depot.name}</AppText>
                <AppText variant="secondary" color="highlightText">
                  {depot.suburb}, {depot.state} · {formatCount(depot.member_count, 'member')}
                </AppText>
              </Card>
              <LocationSection depot={depot} />
            </>
          )
        }
      </QueryState>
    </ScrollView>
  );
}

function LocationSection({ depot }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('DepotLocation');
  if (depot.lat === null) {
    return (
      <EmptyState
        icon="location-outline"
        title="Depot location not set"
        message="Set it to see which bus checks were done at the depot."
      >
        <Button label="Set location" onPress={openForm} />
      </EmptyState>
    );
  }
  return (
    <Section title="Location">
      <DepotMap depot={depot} />
      <ListCard>
        <ListRow title="Coordinates" value={formatCoordinates(depot)} />
        <ListRow title="Radius" value={formatCount(depot.radius_m, 'metre')} />
      </ListCard>
      <Button variant="outline" label="Change location" onPress={openForm} />
    </Section>
  );
}
