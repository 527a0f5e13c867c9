import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DepotOverview } from './DepotOverview';
import { MemberList } from './MemberList';
import { RemovedMemberList } from './RemovedMemberList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../styles/theme';

const SECTION_OPTIONS = [
  { value: 'details', label: 'Details' },
  { value: 'members', label: 'Members' },
  { value: 'removed', label: 'Removed' },
];

export function DepotScreen() {
  const [section, setSection] = useState('details');
  return (
    <Screen title="Depot" isScrollable={false}>
      <SegmentedControl
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === 'details' && <DepotOverview />}
      {section === 'members' && <MemberList />}
      {section === 'removed' && <RemovedMemberList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
