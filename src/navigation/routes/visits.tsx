export type VisitParamList = {
  BookVisit: { projectId?: string; slotId?: string; leadId?: string };
  VisitDetail: { visitId: string };
  MyVisits: undefined;
};

export const visitRoutes = <></>;
