/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminDeveloper,
  AdminProjectDetail,
  BodyUploadProjectPhoto,
  DeveloperInput,
  ListAllDevelopersParams,
  ListAllProjectsParams,
  PageAdminDeveloper,
  PageProjectSummary,
  PaymentPlanInput,
  PaymentSchedule,
  PlanSummary,
  ProjectCreation,
  ProjectPhotoOrder,
  ProjectUpdate,
  SampleScheduleRequest
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Developers
 */
export const listAllDevelopers = (
    params?: ListAllDevelopersParams,
 options?: SecondParameter<typeof sendRequest<PageAdminDeveloper>>,) => {
      return sendRequest<PageAdminDeveloper>(
      {url: `/admin/developers`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create Developer
 */
export const createDeveloper = (
    developerInput: DeveloperInput,
 options?: SecondParameter<typeof sendRequest<AdminDeveloper>>,) => {
      return sendRequest<AdminDeveloper>(
      {url: `/admin/developers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: developerInput
    },
      options);
    }
  /**
 * @summary Get Developer
 */
export const getDeveloper = (
    developerId: string,
 options?: SecondParameter<typeof sendRequest<AdminDeveloper>>,) => {
      return sendRequest<AdminDeveloper>(
      {url: `/admin/developers/${developerId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Developer
 */
export const updateDeveloper = (
    developerId: string,
    developerInput: DeveloperInput,
 options?: SecondParameter<typeof sendRequest<AdminDeveloper>>,) => {
      return sendRequest<AdminDeveloper>(
      {url: `/admin/developers/${developerId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: developerInput
    },
      options);
    }
  /**
 * @summary Delete Developer
 */
export const deleteDeveloper = (
    developerId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/developers/${developerId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary List All Projects
 */
export const listAllProjects = (
    params?: ListAllProjectsParams,
 options?: SecondParameter<typeof sendRequest<PageProjectSummary>>,) => {
      return sendRequest<PageProjectSummary>(
      {url: `/admin/projects`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create Project
 */
export const createProject = (
    projectCreation: ProjectCreation,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: projectCreation
    },
      options);
    }
  /**
 * @summary Get Admin Project
 */
export const getAdminProject = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Project
 */
export const updateProject = (
    projectId: string,
    projectUpdate: ProjectUpdate,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: projectUpdate
    },
      options);
    }
  /**
 * @summary Delete Project
 */
export const deleteProject = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/projects/${projectId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Publish Launch
 */
export const publishLaunch = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}/launch`, method: 'POST'
    },
      options);
    }
  /**
 * @summary End Launch
 */
export const endLaunch = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}/launch`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Reorder Project Photos
 */
export const reorderProjectPhotos = (
    projectId: string,
    projectPhotoOrder: ProjectPhotoOrder,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}/photos/order`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: projectPhotoOrder
    },
      options);
    }
  /**
 * @summary Remove Project Photo
 */
export const removeProjectPhoto = (
    projectId: string,
    photoId: string,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {
      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}/photos/${photoId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Upload Project Photo
 */
export const uploadProjectPhoto = (
    projectId: string,
    bodyUploadProjectPhoto: BodyUploadProjectPhoto,
 options?: SecondParameter<typeof sendRequest<AdminProjectDetail>>,) => {const formData = new FormData();
formData.append(`file`, bodyUploadProjectPhoto.file)

      return sendRequest<AdminProjectDetail>(
      {url: `/admin/projects/${projectId}/photos`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  /**
 * @summary Create Payment Plan
 */
export const createPaymentPlan = (
    projectId: string,
    paymentPlanInput: PaymentPlanInput,
 options?: SecondParameter<typeof sendRequest<PlanSummary>>,) => {
      return sendRequest<PlanSummary>(
      {url: `/admin/projects/${projectId}/payment-plans`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: paymentPlanInput
    },
      options);
    }
  /**
 * @summary Update Payment Plan
 */
export const updatePaymentPlan = (
    planId: string,
    paymentPlanInput: PaymentPlanInput,
 options?: SecondParameter<typeof sendRequest<PlanSummary>>,) => {
      return sendRequest<PlanSummary>(
      {url: `/admin/payment-plans/${planId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: paymentPlanInput
    },
      options);
    }
  /**
 * @summary Delete Payment Plan
 */
export const deletePaymentPlan = (
    planId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/payment-plans/${planId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * Return the schedule of unsaved terms for priceEgp, as if the contract were signed today.
 * @summary Calculate Sample Schedule
 */
export const calculateSampleSchedule = (
    sampleScheduleRequest: SampleScheduleRequest,
 options?: SecondParameter<typeof sendRequest<PaymentSchedule>>,) => {
      return sendRequest<PaymentSchedule>(
      {url: `/admin/sample-schedule`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sampleScheduleRequest
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllDevelopersResult = NonNullable<Awaited<ReturnType<typeof listAllDevelopers>>>
export type CreateDeveloperResult = NonNullable<Awaited<ReturnType<typeof createDeveloper>>>
export type GetDeveloperResult = NonNullable<Awaited<ReturnType<typeof getDeveloper>>>
export type UpdateDeveloperResult = NonNullable<Awaited<ReturnType<typeof updateDeveloper>>>
export type DeleteDeveloperResult = NonNullable<Awaited<ReturnType<typeof deleteDeveloper>>>
export type ListAllProjectsResult = NonNullable<Awaited<ReturnType<typeof listAllProjects>>>
export type CreateProjectResult = NonNullable<Awaited<ReturnType<typeof createProject>>>
export type GetAdminProjectResult = NonNullable<Awaited<ReturnType<typeof getAdminProject>>>
export type UpdateProjectResult = NonNullable<Awaited<ReturnType<typeof updateProject>>>
export type DeleteProjectResult = NonNullable<Awaited<ReturnType<typeof deleteProject>>>
export type PublishLaunchResult = NonNullable<Awaited<ReturnType<typeof publishLaunch>>>
export type EndLaunchResult = NonNullable<Awaited<ReturnType<typeof endLaunch>>>
export type ReorderProjectPhotosResult = NonNullable<Awaited<ReturnType<typeof reorderProjectPhotos>>>
export type RemoveProjectPhotoResult = NonNullable<Awaited<ReturnType<typeof removeProjectPhoto>>>
export type UploadProjectPhotoResult = NonNullable<Awaited<ReturnType<typeof uploadProjectPhoto>>>
export type CreatePaymentPlanResult = NonNullable<Awaited<ReturnType<typeof createPaymentPlan>>>
export type UpdatePaymentPlanResult = NonNullable<Awaited<ReturnType<typeof updatePaymentPlan>>>
export type DeletePaymentPlanResult = NonNullable<Awaited<ReturnType<typeof deletePaymentPlan>>>
export type CalculateSampleScheduleResult = NonNullable<Awaited<ReturnType<typeof calculateSampleSchedule>>>
