import { Stack } from '@/navigation/Stack';
import { CilDetailScreen } from '@/screens/Leads/CilDetailScreen';
import { EditLeadScreen } from '@/screens/Leads/EditLeadScreen';
import { LeadDetailScreen } from '@/screens/Leads/LeadDetailScreen';
import { LeadMatchesScreen } from '@/screens/Leads/LeadMatchesScreen';
import { LeadNoteScreen } from '@/screens/Leads/LeadNoteScreen';
import { MyCilsScreen } from '@/screens/Leads/MyCilsScreen';
import { NewLeadScreen } from '@/screens/Leads/NewLeadScreen';
import { RegisterCilScreen } from '@/screens/Leads/RegisterCilScreen';

export type LeadParamList = {
  /** queuedLeadId opens a lead that is pending sync or was refused, for editing. */
  NewLead: { queuedLeadId: string } | undefined;
  LeadDetail: { leadId: string };
  LeadMatches: { leadId: string };
  EditLead: { leadId: string };
  LeadNote: { leadId: string; note?: { id: string; text: string } };
  RegisterCil: { leadId: string; projectId?: string };
  CilDetail: { cilId: string };
  MyCils: undefined;
};

export const leadRoutes = (
  <>
    <Stack.Screen name="NewLead" component={NewLeadScreen} />
    <Stack.Screen
      name="LeadDetail"
      component={LeadDetailScreen}
      getId={({ params }) => params.leadId}
    />
    <Stack.Screen name="LeadMatches" component={LeadMatchesScreen} />
    <Stack.Screen name="EditLead" component={EditLeadScreen} />
    <Stack.Screen name="LeadNote" component={LeadNoteScreen} />
    <Stack.Screen name="RegisterCil" component={RegisterCilScreen} />
    <Stack.Screen
      name="CilDetail"
      component={CilDetailScreen}
      getId={({ params }) => params.cilId}
    />
    <Stack.Screen name="MyCils" component={MyCilsScreen} />
  </>
);
