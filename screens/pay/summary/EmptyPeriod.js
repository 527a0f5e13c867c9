import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyPeriod({ unit }) {
  const navigation = useNavigation();
  return (
    <Card variant="outline">
      <EmptyState
        icon="wallet-outline"
        title={`No shifts in this ${unit}`}
        message="Your pay is estimated from the shifts on your roster."
      >
        <Button
          variant="outline"
          label="Go to Roster"
          onPress={() => navigation.navigate('Roster')}
        />
      </EmptyState>
    </Card>
  );
}
