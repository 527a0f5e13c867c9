import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MemberSheet } from './MemberSheet';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { getDriverName } from '../../../domain/chat';
import { useMembers } from '../../../services/admin.service';
import { Avatar } from '../../chat/Avatar';
import { AdminList } from '../AdminList';
import { SearchBox } from '../SearchBox';
import { useSearch } from '../useSearch';

export function MemberList() {
  const navigation = useNavigation();
  const search = useSearch();
  const query = useMembers(search.term);
  const [openMember, setOpenMember] = useState(null);

  function openThread() {
    setOpenMember(null);
    navigation.navigate('Thread', {
      driverId: openMember.id,
      driverName: getDriverName(openMember),
    });
  }

  return (
    <>
      <AdminList
        query={query}
        header={<SearchBox label="Name or employee ID" search={search} />}
        renderItem={({ item }) => <MemberCard member={item} onPress={() => setOpenMember(item)} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No member matches"
            message="Check the spelling, or try their employee ID."
          />
        }
      />
      {openMember && (
        <MemberSheet
          member={openMember}
          onMessage={openThread}
          onClose={() => setOpenMember(null)}
        />
      )}
    </>
  );
}

function MemberCard({ member, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{getDriverName(member)}</AppText>
          <AppText variant="secondary">
            {[member.employee_id, member.phone].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {member.role === 'admin' && <Chip label="Admin" />}
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
