import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormDraft } from './useFormDraft';
import { useFormatInstant } from './useFormatInstant';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { NoAdminBanner } from '../../components/NoAdminBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Form, SubmitButton } from '../../components/form/Form';
import { PhotoField } from '../../components/photos/PhotoField';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { useFeedback } from '../../context/FeedbackContext';
import { MAX_PHOTO_COUNT } from '../../domain/photos';

/**
 * The frame of the check and incident forms, with their draft and photos. `query.data` has
 * `draftKey`, `blankValues` and `draft`. `onSubmit(values)` resolves with the message to show.
 */
export function ReportFormScreen({ query, validationSchema, onSubmit, children, ...bodyProps }) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const isFocused = useIsFocused();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);

  const form = query.data;
  if (!form) {
    return (
      <Screen title={bodyProps.title}>
        <QueryState query={query} />
      </Screen>
    );
  }

  async function handleSubmit(values) {
    showToast(await onSubmit(values));
    setIsSaved(true);
  }

  return (
    <Form
      initialValues={form.draft?.values ?? form.blankValues}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      <ReportFormBody form={form} isSaved={isSaved} {...bodyProps}>
        {children(form)}
      </ReportFormBody>
    </Form>
  );
}

function ReportFormBody({ form, isSaved, title, subject, footnote, getSubmitLabel, children }) {
  const formik = useFormikContext();
  const formatInstant = useFormatInstant();
  const confirmReset = useFormDraft(form, isSaved);
  const [isRestored, setIsRestored] = useState(Boolean(form.draft));

  const { photos } = formik.values;
  const setPhotos = (list) => formik.setFieldValue('photos', list.slice(0, MAX_PHOTO_COUNT));
  const picker = usePhotoPicker({
    target: form.draftKey,
    onPicked: (pickedPhotos) => setPhotos([...photos, ...pickedPhotos]),
  });

  return (
    <Screen
      title={title}
      footer={<SubmitButton label={getSubmitLabel(formik)} disabled={picker.isBusy || isSaved} />}
    >
      {isRestored && (
        <Banner
          color="accent"
          icon="time-outline"
          message={`Unfinished from ${formatInstant(form.draft.saved_at)}`}
          actionLabel="Start again"
          onAction={async () => setIsRestored(!(await confirmReset()))}
        />
      )}
      <Column style={formik.isSubmitting && styles.locked}>
        {children}
        <PhotoField photos={photos} picker={picker} onChange={setPhotos} />
      </Column>
      <Row>
        <Icon name={footnote.icon} size={16} color="secondary" />
        <AppText variant="secondary">{footnote.text}</AppText>
      </Row>
      <OfflineBanner message="It will be saved on this phone and upload when you reconnect." />
      <NoAdminBanner subject={subject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
