import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { Form, SubmitButton } from '../../components/form/Form';
import { DEPOT_CHOICE_SCHEMA } from '../../domain/accountForms';
import { useJoinDepot } from '../../services/account.service';
import { DepotField } from '../settings/DepotField';

/** Asks a driver to choose a depot again. It can be closed, so their roster is always reachable. */
export function NoDepotSheet() {
  const [isDismissed, setIsDismissed] = useState(false);
  const joinDepot = useJoinDepot();
  if (isDismissed) return null;
  return (
    <Sheet title="You’re no longer in a depot" onClose={() => setIsDismissed(true)}>
      <AppText color="secondary">
        Your roster and pay still work. Checks, incidents, swaps and chat need a depot.
      </AppText>
      <OfflineBanner message="You can choose a depot later, in Settings." />
      <Form
        initialValues={{ depot: null }}
        validationSchema={DEPOT_CHOICE_SCHEMA}
        onSubmit={({ depot }) => joinDepot.mutateAsync(depot.id)}
      >
        <>
          <DepotField />
          <SubmitButton label="Join depot" />
        </>
      </Form>
      <Button variant="text" label="Not now" onPress={() => setIsDismissed(true)} />
    </Sheet>
  );
}
