import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { ChangeList } from './ChangeList';
import { ConflictCard } from './ConflictCard';
import { FirstWeeks } from './FirstWeeks';
import { ProposalSummary } from './ProposalSummary';
import { AppText } from '../../../components/AppText';
import { QueryState } from '../../../components/QueryState';
import { Screen, screenContentStyle } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { Form, SubmitButton } from '../../../components/form/Form';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatCount } from '../../../domain/format';
import { isShiftKept } from '../../../domain/rosterImportPlan';
import { previewProposal } from '../../../domain/rosterImportPreview';
import { useToday } from '../../../hooks/useNow';
import { useProposal, useSaveRoster } from '../../../services/rostersDraft.service';
import { MissingRoster } from '../MissingRoster';

const TITLE = 'Before you save';

/** Shows what saving the stored draft would do, and saves it. */
export function RosterReviewScreen({ navigation }) {
  const query = useProposal();
  if (query.data) return <ProposalReview proposal={query.data} navigation={navigation} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>{() => <MissingRoster />}</QueryState>
    </Screen>
  );
}

function ProposalReview({ proposal, navigation }) {
  const { showToast } = useFeedback();
  const today = useToday();
  const saveRoster = useSaveRoster();
  const [choices, setChoices] = useState({});
  const { conflicts } = proposal.plan;
  const { firstDays, changes } = useMemo(
    () => previewProposal(proposal, { choices, today }),
    [proposal, choices, today],
  );

  async function save() {
    await saveRoster.mutateAsync({ draft: proposal.draft, choices });
    showToast('Roster saved');
    navigation.popTo('Home', { screen: 'DriverTabs', params: { screen: 'Roster' } });
  }

  const header = (
    <Column>
      <ProposalSummary proposal={proposal} today={today} />
      {conflicts.length > 0 && (
        <Section
          title={`${formatCount(conflicts.length, 'shift differs', 'shifts differ')} from this roster`}
        >
          <AppText variant="secondary">Choose which to keep.</AppText>
        </Section>
      )}
    </Column>
  );

  return (
    <Form initialValues={{}} onSubmit={save}>
      <Screen title={TITLE} isScrollable={false} footer={<SubmitButton label="Save roster" />}>
        <FlatList
          data={conflicts}
          extraData={choices}
          keyExtractor={(conflict) => conflict.storedShift.id}
          contentContainerStyle={screenContentStyle}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <ConflictCard
              conflict={item}
              isKept={isShiftKept(item, choices)}
              onChoose={(isKept) => setChoices({ ...choices, [item.storedShift.id]: isKept })}
            />
          )}
          ListFooterComponent={
            <Column gap="lg">
              {(proposal.patterns.length > 0 || changes.length > 0) && (
                <ChangeList changes={changes} />
              )}
              <FirstWeeks days={firstDays} proposal={proposal} />
            </Column>
          }
        />
      </Screen>
    </Form>
  );
}
