import type { DealLead } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { ContactButtons } from '@/components/ContactButtons';
import { ListRow } from '@/components/ListRow';
import { formatPhone } from '@/lib/phone';
import { spacing } from '@/theme';

export function DealClientCard({ lead, phone }: { lead: DealLead; phone: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={lead.name}
        subtitle={formatPhone(phone)}
        leading={<Avatar name={lead.name} />}
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
      />
      <View style={styles.actions}>
        <ContactButtons phone={phone} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.md },
});
