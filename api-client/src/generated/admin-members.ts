/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminAccount,
  AdminCreate,
  AdminMember,
  ListAdminsParams,
  ListAllMembersParams,
  MemberCreate,
  MemberFields,
  PageAdminAccount,
  PageAdminMember
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Members
 */
export const listAllMembers = (
    params?: ListAllMembersParams,
 options?: SecondParameter<typeof sendRequest<PageAdminMember>>,) => {
      return sendRequest<PageAdminMember>(
      {url: `/admin/members`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Create a member without an application, and mail the invitation.
 * @summary Create Member
 */
export const createMember = (
    memberCreate: MemberCreate,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: memberCreate
    },
      options);
    }
  /**
 * @summary Get Member
 */
export const getMember = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}`, method: 'GET'
    },
      options);
    }
  /**
 * Replace the details. A new email voids mailed codes and receives a pending invitation.
 * @summary Update Member
 */
export const updateMember = (
    memberId: string,
    memberFields: MemberFields,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: memberFields
    },
      options);
    }
  /**
 * Suspend a member. The sessions remain, so that the next request gets 403 and not 401.
 * @summary Suspend Member
 */
export const suspendMember = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}/suspend`, method: 'POST'
    },
      options);
    }
  /**
 * Let a member sign in again. Earlier sessions and their push tokens do not resume.
 * @summary Reactivate Member
 */
export const reactivateMember = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}/reactivate`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Resend Member Invitation
 */
export const resendMemberInvitation = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${memberId}/invitation`, method: 'POST'
    },
      options);
    }
  /**
 * Record a request that the member made outside the app.
 * @summary Record Member Deletion Request
 */
export const recordMemberDeletionRequest = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}/deletion-request`, method: 'POST'
    },
      options);
    }
  /**
 * Erase the personal data of a member who requested it. Deals and payouts remain.
 * @summary Complete Member Deletion
 */
export const completeMemberDeletion = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminMember>>,) => {
      return sendRequest<AdminMember>(
      {url: `/admin/members/${memberId}/deletion`, method: 'POST'
    },
      options);
    }
  /**
 * @summary List Admins
 */
export const listAdmins = (
    params?: ListAdminsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminAccount>>,) => {
      return sendRequest<PageAdminAccount>(
      {url: `/admin/admins`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Create an admin, and mail the code with which they set their password.
 * @summary Create Admin
 */
export const createAdmin = (
    adminCreate: AdminCreate,
 options?: SecondParameter<typeof sendRequest<AdminAccount>>,) => {
      return sendRequest<AdminAccount>(
      {url: `/admin/admins`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: adminCreate
    },
      options);
    }
  /**
 * @summary Deactivate Admin
 */
export const deactivateAdmin = (
    adminId: string,
 options?: SecondParameter<typeof sendRequest<AdminAccount>>,) => {
      return sendRequest<AdminAccount>(
      {url: `/admin/admins/${adminId}/deactivate`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Reactivate Admin
 */
export const reactivateAdmin = (
    adminId: string,
 options?: SecondParameter<typeof sendRequest<AdminAccount>>,) => {
      return sendRequest<AdminAccount>(
      {url: `/admin/admins/${adminId}/reactivate`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Resend Admin Invitation
 */
export const resendAdminInvitation = (
    adminId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/admins/${adminId}/invitation`, method: 'POST'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllMembersResult = NonNullable<Awaited<ReturnType<typeof listAllMembers>>>
export type CreateMemberResult = NonNullable<Awaited<ReturnType<typeof createMember>>>
export type GetMemberResult = NonNullable<Awaited<ReturnType<typeof getMember>>>
export type UpdateMemberResult = NonNullable<Awaited<ReturnType<typeof updateMember>>>
export type SuspendMemberResult = NonNullable<Awaited<ReturnType<typeof suspendMember>>>
export type ReactivateMemberResult = NonNullable<Awaited<ReturnType<typeof reactivateMember>>>
export type ResendMemberInvitationResult = NonNullable<Awaited<ReturnType<typeof resendMemberInvitation>>>
export type RecordMemberDeletionRequestResult = NonNullable<Awaited<ReturnType<typeof recordMemberDeletionRequest>>>
export type CompleteMemberDeletionResult = NonNullable<Awaited<ReturnType<typeof completeMemberDeletion>>>
export type ListAdminsResult = NonNullable<Awaited<ReturnType<typeof listAdmins>>>
export type CreateAdminResult = NonNullable<Awaited<ReturnType<typeof createAdmin>>>
export type DeactivateAdminResult = NonNullable<Awaited<ReturnType<typeof deactivateAdmin>>>
export type ReactivateAdminResult = NonNullable<Awaited<ReturnType<typeof reactivateAdmin>>>
export type ResendAdminInvitationResult = NonNullable<Awaited<ReturnType<typeof resendAdminInvitation>>>
