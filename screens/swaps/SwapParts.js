// The small pieces that swap cards and screens share.
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { NoAdminBanner } from '../../components/NoAdminBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Stack';
import { formatMoney } from '../../domain/format';
import { SWAP_STATUS_LABELS, formatSwapShift } from '../../domain/swapStatus';
import { IconText } from '../roster/IconText';

const FIT_STYLES = {
  fits: { icon: 'checkmark-circle', color: 'success' },
  rest: { icon: 'moon', color: 'warning' },
  unknown: { icon: 'help-circle', color: 'warning' },
  overlap: { icon: 'close-circle', color: 'secondary' },
  leave: { icon: 'close-circle', color: 'secondary' },
};

const STATUS_STYLES = {
  open: { icon: 'megaphone-outline', color: 'accent' },
  proposed: { icon: 'swap-horizontal', color: 'warning' },
  pending: { icon: 'hourglass-outline', color: 'warning' },
  approved: { icon: 'checkmark-circle', color: 'success' },
  declined: { icon: 'close-circle', color: 'error' },
};
const CLOSED_STATUS_STYLE = { icon: 'remove-circle-outline', color: 'secondary' };

export function SwapStatusChip({ status }) {
  return (
    <Chip label={SWAP_STATUS_LABELS[status]} {...(STATUS_STYLES[status] ?? CLOSED_STATUS_STYLE)} />
  );
}

/** The shift's date and times, beside its estimate if `pay` is given. */
export function ShiftHeading({ shift, pay }) {
  return (
    <Row justify="space-between" isWrapping>
      <AppText variant="heading">{formatSwapShift(shift)}</AppText>
      {pay && <Chip label={formatMoney(pay.total_cents)} />}
    </Row>
  );
}

export function FitLine({ fit }) {
  return <IconText {...FIT_STYLES[fit.kind]}>{fit.message}</IconText>;
}

/** Shares the width of a wrapping `Row` with one other button. */
export function RowButton(props) {
  return <Button style={styles.rowButton} {...props} />;
}

export function SwapOfflineBanner() {
  return <OfflineBanner message="Swaps need a connection." />;
}

/** Explains why a swap cannot be started. */
export function SwapNotices() {
  return (
    <>
      <SwapOfflineBanner />
      <NoAdminBanner subject="a swap request" />
    </>
  );
}

const styles = StyleSheet.create({
  rowButton: { flexGrow: 1, flexBasis: '45%' },
});
