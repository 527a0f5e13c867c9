import { Chip } from '../../components/Chip';
import { FAULT_STATUS_LABELS } from '../../domain/checks';

const APPEARANCES = {
  open: { icon: 'alert-circle', color: 'error' },
  in_progress: { icon: 'construct', color: 'warning' },
  resolved: { icon: 'checkmark-circle', color: 'success' },
};

export function FaultStatusChip({ status }) {
  return <Chip label={FAULT_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
