import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NewDepotSheet } from './NewDepotSheet';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DropdownBox } from '../../components/form/DropdownField';
import { useFormField } from '../../components/form/useFormField';
import { formatCount } from '../../domain/format';
import { useDepotSearch } from '../../services/depot.service';
import { spacing } from '../../styles/theme';

const toOption = (depot) => ({
  value: depot.id,
  label: depot.name,
  description: `${depot.suburb} ${depot.state} · ${formatCount(depot.member_count, 'member')}`,
  depot,
});

const HiddenEmptyList = () => null;

/** Chooses the Formik field `depot`. It offers to add a depot only after a search. */
export function DepotField({ onChange }) {
  const { value: depot, error, setValue } = useFormField('depot');
  const [searchText, setSearchText] = useState('');
  const [newDepotName, setNewDepotName] = useState(null);
  const search = useDepotSearch(searchText.trim());
  const depots = uniqBy([...(depot && !searchText ? [depot] : []), ...(search.data ?? [])], 'id');

  function selectDepot(selectedDepot) {
    setSearchText('');
    setNewDepotName(null);
    (onChange ?? setValue)(selectedDepot);
  }

  return (
    <>
      <DropdownBox
        // A new key closes the list after the sheet has added a depot.
        key={depot?.id}
        label="Depot"
        options={depots.map(toOption)}
        value={depot?.id}
        error={error}
        hint={depot && toOption(depot).description}
        onChange={(option) => selectDepot(option.depot)}
        onClose={() => setSearchText('')}
        searchable
        disableLocalSearch
        searchPlaceholder="Search by name or suburb"
        searchTextInputProps={{
          'aria-label': 'Search depots',
          value: searchText,
          maxLength: 80,
          autoCorrect: false,
          keyboardAppearance: 'dark',
        }}
        onChangeSearchText={setSearchText}
        ListEmptyComponent={HiddenEmptyList}
        footer={
          <SearchFooter
            search={search}
            hasSearchText={Boolean(searchText.trim())}
            onAdd={() => setNewDepotName(searchText.trim())}
          />
        }
      />
      {newDepotName !== null && (
        <NewDepotSheet
          initialName={newDepotName}
          onCreated={selectDepot}
          onClose={() => setNewDepotName(null)}
        />
      )}
    </>
  );
}

function SearchFooter({ search, hasSearchText, onAdd }) {
  if (search.isError) {
    return (
      <Banner
        color="error"
        message={getErrorMessage(search.error)}
        actionLabel="Try again"
        onAction={() => search.refetch()}
      />
    );
  }
  if (search.isPending || search.isPlaceholderData) return <Note text="Searching…" />;
  if (!hasSearchText) return <Note text="Not listed? Search for it, then you can add it." />;
  return (
    <>
      {search.data.length === 0 && <Note text="No depot matches that." />}
      <Button variant="text" icon="add" label="Add a new depot" onPress={onAdd} />
    </>
  );
}

function Note({ text }) {
  return (
    <AppText variant="secondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.sm },
});
