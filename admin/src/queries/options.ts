import {
  getAdminProject,
  getDeveloper,
  getMember,
  listAllDevelopers,
  listAllLeads,
  listAllMembers,
  listAllProjects,
  listAllUnits,
  type MemberStatus,
} from '@moftah/api-client';

import type { OptionSource } from '../components/forms/RemoteSelect';
import { getUnitStatusLabel, MEMBER_TYPE_LABELS } from '../lib/labels';
import { formatEgp } from '../lib/numbers';
import { formatPhone } from '../lib/phone';
import { joinPhrases } from '../lib/text';

export const developerOptions: OptionSource = {
  queryKey: ['developers'],
  async searchOptions(searchQuery) {
    const { items } = await listAllDevelopers({ searchQuery });
    return items.map(({ id, name }) => ({ value: id, label: name }));
  },
  getLabel: async (id) => (await getDeveloper(id)).name,
};

export function buildProjectOptions(developerId?: string | null): OptionSource {
  return {
    queryKey: ['projects', { developerId }],
    async searchOptions(searchQuery) {
      const { items } = await listAllProjects({ searchQuery, developerId });
      return items.map(({ id, name, developer, city }) => ({
        value: id,
        label: name,
        description: joinPhrases(developer.name, city),
      }));
    },
    getLabel: async (id) => (await getAdminProject(id)).name,
  };
}

export const projectOptions = buildProjectOptions();

function buildMemberOptions(status?: MemberStatus): OptionSource {
  return {
    queryKey: ['members', { status }],
    async searchOptions(searchQuery) {
      const { items } = await listAllMembers({ searchQuery, status });
      return items.map(({ id, fullName, firmName, type }) => ({
        value: id,
        label: fullName,
        description: firmName ?? MEMBER_TYPE_LABELS[type].text,
      }));
    },
    getLabel: async (id) => (await getMember(id)).fullName,
  };
}

export const memberOptions = buildMemberOptions();
export const activeMemberOptions = buildMemberOptions('active');

export function buildLeadOptions(ownerId: string | null): OptionSource {
  return {
    queryKey: ['leads', { ownerId }],
    async searchOptions(searchQuery) {
      const { items } = await listAllLeads({ searchQuery, ownerId });
      return items.map(({ id, name, phone }) => ({
        value: id,
        label: name,
        description: formatPhone(phone),
      }));
    },
  };
}

export function buildUnitOptions(projectId: string | null): OptionSource {
  return {
    queryKey: ['units', { projectId }],
    async searchOptions(searchQuery) {
      const { items } = await listAllUnits({ searchQuery, projectId });
      return items.map((unit) => ({
        value: unit.id,
        label: unit.code,
        description: joinPhrases(formatEgp(unit.priceEgp), getUnitStatusLabel(unit).text),
      }));
    },
  };
}
