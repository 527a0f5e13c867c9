import { DepotButton } from './DepotButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';

/** A console tab that holds one list. Its header opens and closes `search`, from `useSearch`. */
export function AdminTabScreen({ title, search, onCloseSearch = search.close, children }) {
  const searchButton = search.isOpen ? (
    <IconButton icon="close" color="accent" label="Close search" onPress={onCloseSearch} />
  ) : (
    <IconButton icon="search-outline" label="Search and filter" onPress={search.open} />
  );
  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        <>
          {searchButton}
          <DepotButton />
        </>
      }
    >
      {children}
    </Screen>
  );
}
