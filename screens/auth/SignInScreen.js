import { AuthLayout } from './AuthLayout';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { useCredentials, useRuntime } from '../../context/RuntimeContext';
import { SIGN_IN_SCHEMA } from '../../domain/accountForms';
import { requestCode } from '../../services/auth.service';

export function SignInScreen({ cancelledSignIn }) {
  const runtime = useRuntime();
  const credentials = useCredentials();
  const isEndedByServer = Boolean(credentials.user_id) && !credentials.sign_out_reason;
  const { email = '', employee_id = '' } = cancelledSignIn ?? (isEndedByServer ? credentials : {});

  return (
    <AuthLayout title="Sign in" message="New here? This also creates your account.">
      {isEndedByServer && (
        <Banner
          color="accent"
          message="Your sign-in has ended. Your records are safe on this phone: sign in again to carry on."
        />
      )}
      {credentials.sign_out_reason === 'deleted' && (
        <Banner color="success" message="Your account is deleted and erased from this phone." />
      )}
      <Form
        initialValues={{ employee_id, email }}
        validationSchema={SIGN_IN_SCHEMA}
        onSubmit={(values) => requestCode(runtime, SIGN_IN_SCHEMA.cast(values))}
      >
        {({ submitForm }) => (
          <>
            <TextField
              name="employee_id"
              label="Employee ID"
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
            />
            <TextField
              name="email"
              label="Email"
              hint="We’ll email you a 6-digit code."
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="email"
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            <SubmitButton label="Send code" />
          </>
        )}
      </Form>
      <AppText variant="secondary" align="center">
        Dutyline is independent. It isn’t run by or tied to any bus operator or transport authority,
        and it has no ads or tracking.
      </AppText>
    </AuthLayout>
  );
}
