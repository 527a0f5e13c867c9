import { Formik, useFormikContext } from 'formik';
import { useRef } from 'react';

import { getErrorMessage } from '../../api/errors';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** A Formik form that keeps its values and shows the error when `onSubmit` rejects. */
export function Form({ onSubmit, ...props }) {
  const isSubmitting = useRef(false);

  async function handleSubmit(values, helpers) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    helpers.setStatus(null);
    try {
      await onSubmit(values, helpers);
    } catch (error) {
      helpers.setStatus(getErrorMessage(error));
    } finally {
      isSubmitting.current = false;
    }
  }

  return <Formik onSubmit={handleSubmit} {...props} />;
}

/** The submit button of a `Form`, below the reason that the last submit failed. */
export function SubmitButton({ label, ...props }) {
  const { status, submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {Boolean(status) && <Banner color="error" message={status} />}
      {submitCount > 0 && !isValid && (
        <AppText variant="secondary" color="error" align="center">
          Fix what’s marked above to continue.
        </AppText>
      )}
      <Button label={label} onPress={submitForm} isLoading={isSubmitting} {...props} />
    </>
  );
}
