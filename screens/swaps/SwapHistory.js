import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { formatDateTime } from '../../domain/format';
import { listSwapHistory } from '../../domain/swapStatus';
import { instantToWallClock } from '../../domain/timeZone';
import { useSettings } from '../../services/profile.service';
import { colors, radius, spacing } from '../../styles/theme';

const MARKER_SIZE = 10;

export function SwapHistory({ swap }) {
  const { timeZone } = useSettings();
  const events = listSwapHistory(swap);
  return (
    <Section title="History">
      <Card>
        {events.map(({ text, instant }, index) => (
          <Row key={text} gap="md">
            <View style={[styles.marker, index === events.length - 1 && styles.latestMarker]} />
            <Column gap="none" isFlexible>
              <AppText>{text}</AppText>
              <AppText variant="secondary">
                {formatDateTime(instantToWallClock(instant, timeZone))}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  latestMarker: { backgroundColor: colors.accent },
});
