import type { DealLead } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ContactButtons } from '@/components/ContactButtons';
import { ClientRow } from '@/components/leads/ClientRow';
import { spacing } from '@/theme';

export function DealClientCard({ lead, phone }: { lead: DealLead; phone: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ClientRow
        name={lead.name}
        phone={phone}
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
