import { useState } from 'react';

import { DeclineSheet } from './DeclineSheet';
import { RowButton } from './SwapParts';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { useChangeSwap } from '../../services/swaps.service';
import { useIsOnline } from '../../services/sync.service';

const ACTIONS = {
  approve: {
    label: 'Approve',
    variant: 'primary',
    successMessage: 'Swap approved',
    confirmation: {
      title: 'Approve this swap?',
      message: 'Both drivers’ rosters change straight away. This can’t be undone.',
      confirmLabel: 'Approve swap',
    },
  },
  decline: { label: 'Decline', variant: 'outline', successMessage: 'Swap declined' },
  agree: { label: 'Agree to trade', variant: 'primary', successMessage: 'Sent to the depot admin' },
  refuse: {
    label: 'Refuse',
    variant: 'outline',
    successMessage: 'Your shift is on offer again',
    confirmation: {
      title: 'Refuse this trade?',
      message: 'Your shift goes back on offer at the depot.',
      confirmLabel: 'Refuse trade',
      isDestructive: true,
    },
  },
  cancel: {
    label: 'Cancel offer',
    variant: 'danger',
    successMessage: 'Offer cancelled',
    confirmation: {
      title: 'Cancel your offer?',
      message: 'You keep the shift. Anyone who accepted it is told.',
      confirmLabel: 'Keep my shift',
      cancelLabel: 'Leave it on offer',
      isDestructive: true,
    },
  },
  withdraw: {
    label: 'Withdraw',
    variant: 'danger',
    successMessage: 'You’ve withdrawn',
    confirmation: {
      title: 'Withdraw from this swap?',
      message: 'The shift goes back on offer at the depot.',
      confirmLabel: 'Withdraw from swap',
      cancelLabel: 'Stay in it',
      isDestructive: true,
    },
  },
};

/** One button for each of `actions`, which come from `listSwapActions`. */
export function SwapActionButtons({ swap, actions }) {
  const { confirm, showToast, showError } = useFeedback();
  const changeSwap = useChangeSwap();
  const isOnline = useIsOnline();
  const [isDeclining, setIsDeclining] = useState(false);

  async function submitAction(action, body) {
    await changeSwap.mutateAsync({ swap, action, body });
    setIsDeclining(false);
    showToast(ACTIONS[action].successMessage);
  }

  async function handlePress(action) {
    const { confirmation } = ACTIONS[action];
    if (action === 'decline') setIsDeclining(true);
    else if (!confirmation || (await confirm(confirmation))) submitAction(action).catch(showError);
  }

  return (
    <Row align="stretch" isWrapping>
      {actions.map((action) => (
        <RowButton
          key={action}
          label={ACTIONS[action].label}
          variant={ACTIONS[action].variant}
          onPress={() => handlePress(action)}
          isLoading={changeSwap.isPending && changeSwap.variables.action === action}
          disabled={!isOnline || changeSwap.isPending}
        />
      ))}
      {isDeclining && (
        <DeclineSheet
          swap={swap}
          onSubmit={(values) => submitAction('decline', values)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Row>
  );
}
