import { ChoiceChip } from '../../../components/ChoiceChip';
import { Row } from '../../../components/Stack';
import { SearchBox } from '../SearchBox';

const FILTER_LABELS = { isFailed: 'Failed', isFlagged: 'Flagged', isAllDates: 'All dates' };

export const NO_FILTERS = { isFailed: false, isFlagged: false, isAllDates: false };

/** Returns the `filter` parameter of `GET /admin/checks`. */
export function getFilterParam({ isFailed, isFlagged }) {
  if (isFailed && isFlagged) return 'failed_or_flagged';
  if (isFailed) return 'failed';
  return isFlagged ? 'flagged' : 'all';
}

export function CheckSearch({ search, filters, onChange }) {
  return (
    <>
      <SearchBox label="Bus or driver" search={search} />
      <Row isWrapping>
        {Object.entries(FILTER_LABELS).map(([name, label]) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={label}
            isSelected={filters[name]}
            onPress={() => onChange({ [name]: !filters[name] })}
          />
        ))}
      </Row>
    </>
  );
}
