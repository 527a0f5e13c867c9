import { useState } from 'react';

import { Avatar } from './Avatar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { TextBox } from '../../components/form/TextField';
import { getDriverName } from '../../domain/chat';
import { useMemberSearch } from '../../services/chat.service';

const MAX_SEARCH_LENGTH = 100;
const MAX_RESULT_COUNT = 30;

function MemberCard({ member, onPress }) {
  const name = getDriverName(member);
  return (
    <Card aria-label={`${name}, employee ID ${member.employee_id}`} onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary">Employee ID {member.employee_id}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** Lets an admin choose the driver to write to. */
export function NewThreadScreen({ navigation }) {
  const [text, setText] = useState('');
  const search = text.trim();
  const query = useMemberSearch(search);
  const openThread = (member) =>
    navigation.replace('Thread', { driverId: member.id, driverName: getDriverName(member) });

  return (
    <Screen title="New message" isScrollable={false}>
      <PagedList
        query={query}
        header={
          <TextBox
            label="Name or employee ID"
            placeholder="Search"
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            returnKeyType="search"
          />
        }
        renderItem={({ item }) => <MemberCard member={item} onPress={() => openThread(item)} />}
        ListFooterComponent={
          query.data?.length === MAX_RESULT_COUNT ? (
            <AppText variant="secondary" align="center">
              Showing the first {MAX_RESULT_COUNT}. Search to find anyone else.
            </AppText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={search ? 'No driver matches' : 'No drivers yet'}
            message={
              search
                ? 'Check the spelling, or try their employee ID.'
                : 'Drivers appear here once they choose your depot in their profile.'
            }
          />
        }
      />
    </Screen>
  );
}
