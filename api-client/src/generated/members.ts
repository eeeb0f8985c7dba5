/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  LanguageUpdate,
  ListMembersParams,
  LogoUpdate,
  MemberProfile,
  PageMemberReference,
  ProfileDetailsUpdate,
  SupportContact
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get Profile
 */
export const getProfile = (
    
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Profile Details
 */
export const updateProfileDetails = (
    profileDetailsUpdate: ProfileDetailsUpdate,
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me/details`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: profileDetailsUpdate
    },
      options);
    }
  /**
 * Set the language of the member's mail and notifications.
 * @summary Update Language
 */
export const updateLanguage = (
    languageUpdate: LanguageUpdate,
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me/language`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: languageUpdate
    },
      options);
    }
  /**
 * Use an upload as the firm logo, or remove the logo with logoId=null.
 * @summary Update Logo
 */
export const updateLogo = (
    logoUpdate: LogoUpdate,
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me/logo`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: logoUpdate
    },
      options);
    }
  /**
 * @summary Request Account Deletion
 */
export const requestAccountDeletion = (
    
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me/deletion-request`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Cancel Account Deletion
 */
export const cancelAccountDeletion = (
    
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me/deletion-request`, method: 'DELETE'
    },
      options);
    }
  /**
 * List the other active members by name.
 * @summary List Members
 */
export const listMembers = (
    params?: ListMembersParams,
 options?: SecondParameter<typeof sendRequest<PageMemberReference>>,) => {
      return sendRequest<PageMemberReference>(
      {url: `/members`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Public, because those who cannot sign in need it most.
 * @summary Get Support Contact
 */
export const getSupportContact = (
    
 options?: SecondParameter<typeof sendRequest<SupportContact>>,) => {
      return sendRequest<SupportContact>(
      {url: `/support`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
export type UpdateProfileDetailsResult = NonNullable<Awaited<ReturnType<typeof updateProfileDetails>>>
export type UpdateLanguageResult = NonNullable<Awaited<ReturnType<typeof updateLanguage>>>
export type UpdateLogoResult = NonNullable<Awaited<ReturnType<typeof updateLogo>>>
export type RequestAccountDeletionResult = NonNullable<Awaited<ReturnType<typeof requestAccountDeletion>>>
export type CancelAccountDeletionResult = NonNullable<Awaited<ReturnType<typeof cancelAccountDeletion>>>
export type ListMembersResult = NonNullable<Awaited<ReturnType<typeof listMembers>>>
export type GetSupportContactResult = NonNullable<Awaited<ReturnType<typeof getSupportContact>>>
