import { useFormikContext } from 'formik';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Screen } from '../Screen';
import { Form, SubmitButton } from './Form';

/**
 * A screen that is one form. It asks before discarding changes, except while `onSubmit` runs, so
 * `onSubmit` may navigate. `children` and `submitLabel` may be functions of Formik's props.
 */
export function FormScreen({ title, actions, submitLabel, children, ...formProps }) {
  return (
    <Form {...formProps}>
      {(formik) => (
        <Screen
          title={title}
          actions={actions}
          footer={
            <SubmitButton
              label={typeof submitLabel === 'function' ? submitLabel(formik) : submitLabel}
            />
          }
        >
          <DiscardGuard />
          {typeof children === 'function' ? children(formik) : children}
        </Screen>
      )}
    </Form>
  );
}

function DiscardGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  useDiscardGuard(dirty && !isSubmitting);
  return null;
}
