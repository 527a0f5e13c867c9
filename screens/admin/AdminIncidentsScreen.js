import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdminList } from './AdminList';
import { AdminTabScreen } from './AdminTabScreen';
import { SearchBox } from './SearchBox';
import { useSearch } from './useSearch';
import { Button } from '../../components/Button';
import { ChoiceChip } from '../../components/ChoiceChip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Stack';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { THUMBNAIL_SIZE } from '../../components/photos/PhotoThumbnail';
import { INCIDENT_TYPE_LABELS } from '../../domain/incidents';
import { useAdminIncidents } from '../../services/admin.service';
import { radius } from '../../styles/theme';
import { IncidentCard } from '../incidents/IncidentCard';

export function AdminIncidentsScreen({ navigation }) {
  const search = useSearch();
  const [type, setType] = useState(null);
  const query = useAdminIncidents({ search: search.term, type });

  function clearSearch() {
    search.close();
    setType(null);
  }

  return (
    <AdminTabScreen title="Incidents" search={search} onCloseSearch={clearSearch}>
      <AdminList
        query={query}
        scrollKey={search.isOpen}
        header={search.isOpen && <IncidentSearch search={search} type={type} onType={setType} />}
        renderItem={({ item: incident }) => (
          <IncidentCard
            incident={incident}
            onPress={() => navigation.navigate('AdminIncidentDetail', { incidentId: incident.id })}
          >
            <Thumbnails photoIds={incident.photo_ids} />
          </IncidentCard>
        )}
        emptyState={
          search.term || type ? (
            <EmptyState icon="search-outline" title="No incidents match">
              <Button variant="text" label="Clear search and filters" onPress={clearSearch} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title="No incidents"
              message="When a driver logs an incident, it shows here and you’re notified."
            />
          )
        }
      />
    </AdminTabScreen>
  );
}

function IncidentSearch({ search, type, onType }) {
  return (
    <>
      <SearchBox label="Bus or driver" search={search} />
      <Row isWrapping>
        {Object.entries(INCIDENT_TYPE_LABELS).map(([value, label]) => (
          <ChoiceChip
            key={value}
            role="checkbox"
            label={label}
            isSelected={value === type}
            onPress={() => onType(value === type ? null : value)}
          />
        ))}
      </Row>
    </>
  );
}

function Thumbnails({ photoIds }) {
  if (photoIds.length === 0) return null;
  return (
    <Row>
      {photoIds.map((photoId) => (
        <PhotoImage key={photoId} photoId={photoId} style={styles.thumbnail} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Six thumbnails shrink to fit one row.
  thumbnail: { flex: 1, maxWidth: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radius.control },
});
