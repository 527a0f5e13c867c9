import { TextBox } from '../../components/form/TextField';

const MAX_SEARCH_LENGTH = 80;

/** `search` is the result of `useSearch`. */
export function SearchBox({ label, search }) {
  return (
    <TextBox
      label={label}
      placeholder="Search"
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
