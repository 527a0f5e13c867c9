import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { StateField } from '../../components/form/DropdownField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { NEW_DEPOT_SCHEMA } from '../../domain/accountForms';
import { useCreateDepot } from '../../services/depot.service';

export function NewDepotSheet({ initialName, onCreated, onClose }) {
  const createDepot = useCreateDepot();
  const handleSubmit = async (values) =>
    onCreated(await createDepot.mutateAsync(NEW_DEPOT_SCHEMA.cast(values)));

  return (
    <Sheet title="Add a depot" onClose={onClose}>
      <AppText color="secondary">
        Use the name your workmates would search for, with the operator if there’s more than one in
        town.
      </AppText>
      <Form
        initialValues={{ name: initialName, suburb: '', state: '' }}
        validationSchema={NEW_DEPOT_SCHEMA}
        onSubmit={handleSubmit}
      >
        <>
          <TextField name="name" label="Depot name" autoCapitalize="words" />
          <TextField name="suburb" label="Suburb or town" autoCapitalize="words" />
          <StateField name="state" label="State" />
          <SubmitButton label="Add depot" />
        </>
      </Form>
    </Sheet>
  );
}
