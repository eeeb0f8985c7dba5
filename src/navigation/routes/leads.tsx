export type LeadParamList = {
  NewLead: undefined;
  LeadDetail: { leadId: string };
  RegisterCil: { leadId: string; projectId?: string };
  CilDetail: { cilId: string };
  MyCils: undefined;
};

export const leadRoutes = <></>;
