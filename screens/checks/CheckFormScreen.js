import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { ChecklistField } from './ChecklistField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { toOptions } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../context/AccountContext';
import {
  CHECK_KIND_LABELS,
  LOCATION_FAILURE_LABELS,
  MAX_NOTE_LENGTH,
  checkFormSchema,
  listFailedItems,
} from '../../domain/checks';
import { formatCount } from '../../domain/format';
import { submitCheck, useCheckForm } from '../../services/checks.service';
import { spacing } from '../../styles/theme';
import { BusNumberField, RecentBusChips } from '../log/BusNumberFields';
import { ReportFormScreen } from '../log/ReportFormScreen';

const FOOTNOTE = {
  icon: 'location-outline',
  text: 'Your approximate location goes to your depot admin.',
};

function getSubmitLabel({ values, isSubmitting, isValidating }) {
  if (isSubmitting && !isValidating) return 'Finding your location…';
  const faultCount = listFailedItems(values.items).length;
  return faultCount > 0 ? `Submit check · ${formatCount(faultCount, 'fault')}` : 'Submit check';
}

export function CheckFormScreen({ route }) {
  const account = useAccount();

  async function handleSubmit(values) {
    const { location_failure: failure } = await submitCheck(account, values);
    return failure
      ? `Check saved with no location. ${LOCATION_FAILURE_LABELS[failure]}.`
      : 'Check saved';
  }

  return (
    <ReportFormScreen
      title="Bus check"
      subject="this check"
      footnote={FOOTNOTE}
      query={useCheckForm(route.params ?? {})}
      validationSchema={checkFormSchema}
      getSubmitLabel={getSubmitLabel}
      onSubmit={handleSubmit}
    >
      {({ recentBusNumbers, preTripCheck }) => (
        <>
          <Row align="flex-start" isWrapping>
            <KindControl preTripCheck={preTripCheck} />
            <BusNumberField label="Fleet number" style={styles.busNumber} />
          </Row>
          <RecentBusChips busNumbers={recentBusNumbers} />
          <ChecklistField />
          <TextField
            name="note"
            label="Note"
            placeholder="Optional"
            multiline
            isCompact
            maxLength={MAX_NOTE_LENGTH}
          />
        </>
      )}
    </ReportFormScreen>
  );
}

function KindControl({ preTripCheck }) {
  const { values, setValues } = useFormikContext();

  function handleChange(kind) {
    const rememberedBusNumber = (kind === 'post' && preTripCheck?.bus_no) || '';
    setValues({ ...values, kind, bus_no: values.bus_no || rememberedBusNumber });
  }

  return (
    <SegmentedControl
      options={toOptions(CHECK_KIND_LABELS)}
      value={values.kind}
      onChange={handleChange}
      style={styles.kind}
    />
  );
}

const styles = StyleSheet.create({
  kind: { flexGrow: 2, marginTop: spacing.xs },
  busNumber: { flexGrow: 1, flexBasis: 120 },
});
