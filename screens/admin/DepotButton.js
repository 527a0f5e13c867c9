import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';

export function DepotButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="business-outline"
      label="Depot and members"
      onPress={() => navigation.navigate('Depot')}
    />
  );
}
