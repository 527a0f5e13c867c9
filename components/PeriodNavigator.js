import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { TOUCH_TARGET } from '../styles/theme';

/** `onStep` gets -1 or 1. `unit`, such as `week`, names the buttons. */
export function PeriodNavigator({
  title,
  subtitle,
  unit,
  onStep,
  onTitlePress,
  isNextDisabled,
  style,
}) {
  return (
    <Row gap="none" style={style}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <Touchable onPress={onTitlePress} style={styles.title}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" align="center">
            {subtitle}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${unit}`}
        disabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
