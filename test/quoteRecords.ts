import type { TestServer } from './TestServer';

export type QuoteRecordFields = Partial<
  Record<'member' | 'developer' | 'project' | 'unit' | 'plan' | 'lead', Record<string, unknown>>
>;

/** Creates a signed-in member, a lead, and a unit of EGP 4,000,000 with one quarterly plan. */
export async function createQuoteRecords(server: TestServer, fields: QuoteRecordFields = {}) {
  const session = await server.createMemberSession({
    fullName: 'Nour Salem',
    firmName: 'Keystone Realty',
    ...fields.member,
  });
  const developer = await server.callFactory('catalog/create_developer', {
    name: 'Orbit',
    ...fields.developer,
  });
  const project = await server.callFactory('catalog/create_project', {
    developerId: developer.id,
    name: 'Lotus Park',
    ...fields.project,
  });
  const unit = await server.callFactory('inventory/create_unit', {
    projectId: project.id,
    code: 'A-112',
    priceEgp: 4_000_000,
    ...fields.unit,
  });
  const plan = await server.callFactory('catalog/create_payment_plan', {
    projectId: project.id,
    downPaymentPct: 10,
    years: 8,
    frequency: 'quarterly',
    ...fields.plan,
  });
  const lead = await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Mona Adel',
    phone: '+201000000001',
    ...fields.lead,
  });
  return {
    session,
    projectId: project.id,
    ids: { unitId: unit.id, planId: plan.id, leadId: lead.id },
  };
}
