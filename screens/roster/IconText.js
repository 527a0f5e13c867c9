import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';

export function IconText({ icon, color = 'secondary', numberOfLines, children }) {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={numberOfLines}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
});
