import { useState } from 'react';

import { CheckLocation } from './CheckLocation';
import { LocationBadge } from './LocationBadge';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { CHECK_ITEM_LABELS } from '../../../domain/checks';
import { useAdminCheck } from '../../../services/admin.service';
import { useDepot } from '../../../services/depot.service';
import { CheckDetails } from '../../checks/CheckDetails';
import { AdminReportScreen } from '../AdminReportScreen';
import { ReportDriverCard } from '../ReportDriverCard';
import { FaultSheet } from '../faults/FaultSheet';

export function AdminCheckDetailScreen({ route }) {
  const query = useAdminCheck(route.params.checkId);
  const { data: depot } = useDepot();
  const [editedFault, setEditedFault] = useState(null);
  return (
    <AdminReportScreen title="Bus check" query={query}>
      {(check) => (
        <CheckDetails check={check} faults={check.faults}>
          <ReportDriverCard report={check} />
          <Card>
            <Row justify="space-between" isWrapping>
              <AppText variant="heading" role="heading">
                Location
              </AppText>
              <LocationBadge check={check} />
            </Row>
            <CheckLocation check={check} depot={depot} />
          </Card>
          {check.faults.map((fault) => (
            <Button
              key={fault.id}
              variant="outline"
              icon="construct-outline"
              label={`Update ${CHECK_ITEM_LABELS[fault.item].toLowerCase()} fault`}
              onPress={() => setEditedFault(fault)}
            />
          ))}
          {editedFault && <FaultSheet fault={editedFault} onClose={() => setEditedFault(null)} />}
        </CheckDetails>
      )}
    </AdminReportScreen>
  );
}
