import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { OfferButtons } from './OfferButtons';
import { SwapActionButtons } from './SwapActionButtons';
import { FitLine, ShiftHeading, SwapStatusChip } from './SwapParts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { formatRoutes } from '../../domain/format';
import { describeSwapParties, formatSwapShift } from '../../domain/swapStatus';
import { useSwapAssessment } from '../../services/swapShifts.service';
import { TOUCH_TARGET, spacing } from '../../styles/theme';
import { IconText } from '../roster/IconText';

/** The part of a card that opens the swap. `children` follow its description. */
function SwapSummary({ swap, pay, children }) {
  const navigation = useNavigation();
  const { routes } = swap.shift;
  return (
    <Touchable
      onPress={() => navigation.navigate('SwapDetail', { swapId: swap.id })}
      style={styles.summary}
    >
      <ShiftHeading shift={swap.shift} pay={pay} />
      <AppText variant="secondary">
        {describeSwapParties(swap)}
        {routes.length > 0 && ` · ${formatRoutes(routes)}`}
      </AppText>
      {swap.return_shift && (
        <IconText icon="swap-horizontal">In return: {formatSwapShift(swap.return_shift)}</IconText>
      )}
      {children}
    </Touchable>
  );
}

/** Another driver's open offer, with its pay and fit for the viewer. */
export function OfferCard({ swap }) {
  const assessment = useSwapAssessment(swap.shift);
  return (
    <Card>
      <SwapSummary swap={swap} pay={assessment?.pay}>
        {assessment && <FitLine fit={assessment.fit} />}
      </SwapSummary>
      {assessment && <OfferButtons swap={swap} fit={assessment.fit} />}
    </Card>
  );
}

export function ApprovalCard({ swap }) {
  return (
    <Card>
      <SwapSummary swap={swap} />
      <SwapActionButtons swap={swap} actions={['approve', 'decline']} />
    </Card>
  );
}

export function SwapStatusCard({ swap }) {
  const needsAnswer = swap.status === 'proposed' && swap.viewer_role === 'offerer';
  return (
    <Card variant={needsAnswer ? 'highlight' : 'plain'}>
      <SwapSummary swap={swap}>
        <Row justify="space-between">
          <Row isWrapping isFlexible>
            <SwapStatusChip status={swap.status} />
            {needsAnswer && <AppText variant="label">Needs your answer</AppText>}
          </Row>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
        {swap.decline_reason && (
          <AppText variant="secondary" numberOfLines={2}>
            {swap.decline_reason}
          </AppText>
        )}
      </SwapSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_TARGET, gap: spacing.sm },
});
