import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { ChoiceField, toOptions } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { useFormField } from '../../components/form/useFormField';
import { useAccount } from '../../context/AccountContext';
import { getDatePart } from '../../domain/calendar';
import { formatCount } from '../../domain/format';
import {
  INCIDENT_TYPE_LABELS,
  MAX_ROUTE_LENGTH,
  countCharacters,
  createIncidentFormSchema,
} from '../../domain/incidents';
import { useNow } from '../../hooks/useNow';
import { submitIncident, useIncidentForm } from '../../services/incidents.service';
import { BusNumberField, RecentBusChips } from '../log/BusNumberFields';
import { ReportFormScreen } from '../log/ReportFormScreen';

const FOOTNOTE = {
  icon: 'lock-closed-outline',
  text: 'Only you and your depot admin see this. It can’t be changed once it’s saved.',
};

export function IncidentFormScreen({ route }) {
  const account = useAccount();
  const now = useNow();
  const params = route.params ?? {};

  async function handleSubmit(values) {
    await submitIncident(account, values, params.refusedIncidentId);
    return 'Incident saved';
  }

  return (
    <ReportFormScreen
      title="Log an incident"
      subject="this incident"
      footnote={FOOTNOTE}
      query={useIncidentForm(params)}
      validationSchema={createIncidentFormSchema(now)}
      getSubmitLabel={() => 'Save incident'}
      onSubmit={handleSubmit}
    >
      {({ recentBusNumbers }) => (
        <>
          <Row align="flex-start">
            <DateField
              name="date"
              label="Date"
              maximumDate={getDatePart(now)}
              style={styles.wideField}
            />
            <TimeField name="time" label="Time" style={styles.field} />
          </Row>
          <ChoiceField name="type" label="Type" options={toOptions(INCIDENT_TYPE_LABELS)} />
          <DescriptionField />
          <Row align="flex-start">
            <BusNumberField label="Bus number" placeholder="Optional" style={styles.field} />
            <TextField
              name="route"
              label="Route"
              placeholder="Optional"
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_ROUTE_LENGTH}
              style={styles.field}
            />
          </Row>
          <RecentBusChips busNumbers={recentBusNumbers} />
        </>
      )}
    </ReportFormScreen>
  );
}

function DescriptionField() {
  const characterCount = countCharacters(useFormField('description').value);
  return (
    <TextField
      name="description"
      label="Description"
      placeholder="What happened, where, and who was involved"
      hint={`${formatCount(characterCount, 'character')} of 2,000`}
      multiline
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  wideField: { flex: 2 },
});
