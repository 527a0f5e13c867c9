import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { Avatar } from '../chat/Avatar';
import { useFormatInstant } from '../log/useFormatInstant';

const LATE_UPLOAD_MS = 10 * 60_000;

/** The driver of a check or incident, with when it arrived if their phone uploaded it late. */
export function ReportDriverCard({ report }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const formatInstant = useFormatInstant();
  const { user_id: driverId, driver_name: driverName } = report;
  const isLate = Date.parse(report.received_at) - Date.parse(report.created_at) > LATE_UPLOAD_MS;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={driverName} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{driverName}</AppText>
          <AppText variant="secondary">Employee ID {report.driver_employee_id}</AppText>
          {isLate && (
            <AppText variant="secondary">Received {formatInstant(report.received_at)}</AppText>
          )}
        </Column>
        {driverId !== userId && (
          <IconButton
            icon="chatbubble-outline"
            color="accent"
            label={`Message ${driverName}`}
            onPress={() => navigation.navigate('Thread', { driverId, driverName })}
          />
        )}
      </Row>
    </Card>
  );
}
