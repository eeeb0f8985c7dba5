/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
export interface AdminAccount {
  id: string;
  fullName: string;
  email: string;
  isActive: boolean;
  isInvitationPending: boolean;
  createdAt: string;
}

export type AdminApplicationRejectionReason = string | null;

export type AdminApplicationReviewedAt = string | null;

export type AdminApplicationFirmName = string | null;

export type AdminApplicationMemberId = string | null;

export interface AdminApplication {
  id: string;
  status: ApplicationStatus;
  type: MemberType;
  fullName: string;
  email: string;
  rejectionReason: AdminApplicationRejectionReason;
  submittedAt: string;
  reviewDueAt: string;
  reviewedAt: AdminApplicationReviewedAt;
  phone: string;
  licenseNo: string;
  firmName: AdminApplicationFirmName;
  language: Language;
  docUrl: string;
  memberId: AdminApplicationMemberId;
}

export type AdminCilSummaryDaysLeft = number | null;

export type AdminCilSummaryRejectionReason = string | null;

export type AdminCilSummaryDecidedAt = string | null;

export type AdminCilSummaryExpiresAt = string | null;

export type AdminCilSummaryWithdrawnAt = string | null;

export interface AdminCilSummary {
  id: string;
  number: number;
  leadId: string;
  isLeadReassigned: boolean;
  clientName: string;
  phone: string;
  projectId: string;
  project: ProjectReference;
  developerName: string;
  status: CilStatus;
  isActive: boolean;
  isExpiring: boolean;
  daysLeft: AdminCilSummaryDaysLeft;
  isLetterMailed: boolean;
  rejectionReason: AdminCilSummaryRejectionReason;
  submittedAt: string;
  decidedAt: AdminCilSummaryDecidedAt;
  expiresAt: AdminCilSummaryExpiresAt;
  withdrawnAt: AdminCilSummaryWithdrawnAt;
  member: MemberReference;
}

export interface AdminCreate {
  /**
   * @minLength 1
   * @maxLength 200
   */
  fullName: string;
  email: string;
}

export type AdminDealCancellationReason = string | null;

export type AdminDealPayoutStatus = PayoutStatus | null;

export type AdminDealReservedAt = string | null;

export type AdminDealInvoicedAt = string | null;

export type AdminDealPaidAt = string | null;

export type AdminDealPaymentReference = string | null;

export interface AdminDeal {
  stageHistory: StageChange[];
  priceHistory: SalePriceChange[];
  cancellationReason: AdminDealCancellationReason;
  salePriceEgp: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  payoutEgp: number;
  /** Owner first; the amounts sum to payoutEgp. */
  splits: MemberShare[];
  id: string;
  number: number;
  unit: DealUnit;
  lead: DealLead;
  owner: MemberReference;
  stage: DealStage;
  stageChangedAt: string;
  payoutStatus: AdminDealPayoutStatus;
  reservedAt: AdminDealReservedAt;
  invoicedAt: AdminDealInvoicedAt;
  paidAt: AdminDealPaidAt;
  paymentReference: AdminDealPaymentReference;
  createdAt: string;
  listPriceEgp: number;
  actions: AdminDealActions;
}

export interface AdminDealActions {
  canCancel: boolean;
  canEditShares: boolean;
  canMarkInvoiced: boolean;
  canRevertInvoice: boolean;
  canMarkPaid: boolean;
}

export type AdminDealCreateSalePriceEgp = number | null;

export interface AdminDealCreate {
  leadId: string;
  unitId: string;
  salePriceEgp?: AdminDealCreateSalePriceEgp;
  memberId: string;
}

export type AdminDeveloperLastSyncedAt = string | null;

export type AdminDeveloperCilEmail = string | null;

export interface AdminDeveloper {
  id: string;
  name: string;
  lastSyncedAt: AdminDeveloperLastSyncedAt;
  cilEmail: AdminDeveloperCilEmail;
  projectCount: number;
}

export type AdminLeadSummaryInterest = string | null;

export type AdminLeadSummaryBudgetEgp = number | null;

export type AdminLeadSummaryFollowUpAt = string | null;

export interface AdminLeadSummary {
  id: string;
  name: string;
  phone: string;
  interest: AdminLeadSummaryInterest;
  budgetEgp: AdminLeadSummaryBudgetEgp;
  status: LeadStatus;
  source: LeadSource;
  followUpAt: AdminLeadSummaryFollowUpAt;
  createdAt: string;
  owner: MemberReference;
  receivedAt: string;
  canReassign: boolean;
}

export type AdminMemberFirmName = string | null;

export type AdminMemberLogoUrl = string | null;

export type AdminMemberDeletionRequestedAt = string | null;

export type AdminMemberDeletedAt = string | null;

export interface AdminMember {
  id: string;
  type: MemberType;
  fullName: string;
  phone: string;
  email: string;
  licenseNo: string;
  firmName: AdminMemberFirmName;
  logoUrl: AdminMemberLogoUrl;
  status: MemberStatus;
  language: Language;
  pushOptIn: boolean;
  deletionRequestedAt: AdminMemberDeletionRequestedAt;
  createdAt: string;
  isInvitationPending: boolean;
  deletedAt: AdminMemberDeletedAt;
}

export type AdminOfferProject = ProjectReference | null;

export type AdminOfferTaker = MemberReference | null;

export type AdminOfferMatchedAt = string | null;

export type AdminOfferMatchStatus = MatchStatus | null;

export type AdminOfferDealId = string | null;

export interface AdminOffer {
  id: string;
  kind: OfferKind;
  project: AdminOfferProject;
  summary: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  splitPct: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  posterPct: number;
  poster: MemberReference;
  status: OfferStatus;
  createdAt: string;
  taker: AdminOfferTaker;
  matchedAt: AdminOfferMatchedAt;
  matchStatus: AdminOfferMatchStatus;
  dealId: AdminOfferDealId;
}

export interface AdminProfile {
  id: string;
  fullName: string;
  email: string;
}

export type AdminProjectDetailThumbnailUrl = string | null;

export type AdminProjectDetailLaunchedAt = string | null;

/**
 * The lowest price of an available unit, or else the launch price.
 */
export type AdminProjectDetailStartingPriceEgp = number | null;

export type AdminProjectDetailLaunchPriceEgp = number | null;

export interface AdminProjectDetail {
  id: string;
  name: string;
  city: string;
  thumbnailUrl: AdminProjectDetailThumbnailUrl;
  district: string;
  developer: DeveloperSummary;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  isHotLaunch: boolean;
  launchedAt: AdminProjectDetailLaunchedAt;
  /** The lowest price of an available unit, or else the launch price. */
  startingPriceEgp: AdminProjectDetailStartingPriceEgp;
  availableUnitCount: number;
  description: string;
  launchPriceEgp: AdminProjectDetailLaunchPriceEgp;
  photos: ProjectPhoto[];
  paymentPlans: PlanSummary[];
}

export interface AdminQueues {
  applications: QueueSummary;
  overdueApplications: QueueSummary;
  cils: QueueSummary;
  /** Invoiced and not yet paid. */
  payouts: QueueSummary;
  deletionRequests: QueueSummary;
  sheetReviews: QueueSummary;
  /** Sources that are failing, stale or need a decision. */
  sheets: QueueSummary;
}

export type AdminUnitSummaryType = UnitType | null;

export type AdminUnitSummaryTypeLabel = string | null;

export type AdminUnitSummaryBedroomCount = number | null;

export type AdminUnitSummaryFloor = number | null;

export type AdminUnitSummaryFloorLabel = string | null;

export type AdminUnitSummaryFinishing = string | null;

export type AdminUnitSummaryDeliveryDate = string | null;

export type AdminUnitSummaryDeliveryLabel = string | null;

export type AdminUnitSummaryHoldStatus = UnitStatus | null;

export interface AdminUnitSummary {
  id: string;
  projectId: string;
  code: string;
  type: AdminUnitSummaryType;
  typeLabel: AdminUnitSummaryTypeLabel;
  bedroomCount: AdminUnitSummaryBedroomCount;
  floor: AdminUnitSummaryFloor;
  floorLabel: AdminUnitSummaryFloorLabel;
  finishing: AdminUnitSummaryFinishing;
  areaM2: number;
  priceEgp: number;
  deliveryDate: AdminUnitSummaryDeliveryDate;
  deliveryLabel: AdminUnitSummaryDeliveryLabel;
  isReadyToMove: boolean;
  status: UnitStatus;
  projectName: string;
  developerName: string;
  isListed: boolean;
  sheetStatus: UnitStatus;
  holdStatus: AdminUnitSummaryHoldStatus;
  updatedAt: string;
}

export type AdminVisitSlotCancelledAt = string | null;

export interface AdminVisitSlot {
  id: string;
  projectId: string;
  startsAt: string;
  capacity: number;
  booked: number;
  freeSeatCount: number;
  meetingPoint: string;
  project: ProjectReference;
  cancelledAt: AdminVisitSlotCancelledAt;
}

export type ApplicationCreateFirmName = string | null;

export interface ApplicationCreate {
  type: MemberType;
  /**
   * @minLength 1
   * @maxLength 200
   */
  fullName: string;
  /** @maxLength 50 */
  phone: string;
  email: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  licenseNo: string;
  firmName?: ApplicationCreateFirmName;
  language?: Language;
  /** The id of an upload with purpose=application_document. */
  documentId: string;
}

export type ApplicationProgressRejectionReason = string | null;

export type ApplicationProgressReviewedAt = string | null;

/**
 * What the applicant sees.
 */
export interface ApplicationProgress {
  id: string;
  status: ApplicationStatus;
  type: MemberType;
  fullName: string;
  email: string;
  rejectionReason: ApplicationProgressRejectionReason;
  submittedAt: string;
  reviewDueAt: string;
  reviewedAt: ApplicationProgressReviewedAt;
}

export type ApplicationReceiptRejectionReason = string | null;

export type ApplicationReceiptReviewedAt = string | null;

export interface ApplicationReceipt {
  id: string;
  status: ApplicationStatus;
  type: MemberType;
  fullName: string;
  email: string;
  rejectionReason: ApplicationReceiptRejectionReason;
  submittedAt: string;
  reviewDueAt: string;
  reviewedAt: ApplicationReceiptReviewedAt;
  /** The bearer token of GET /applications/status. */
  statusToken: string;
}

export interface ApplicationRejection {
  /**
   * @minLength 1
   * @maxLength 5000
   */
  reason: string;
}

export type ApplicationStatus = typeof ApplicationStatus[keyof typeof ApplicationStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApplicationStatus = {
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export type AuditEntryTargetName = string | null;

export type AuditEntryDetails = { [key: string]: unknown };

export interface AuditEntry {
  id: string;
  adminId: string;
  adminName: string;
  action: string;
  targetId: string;
  targetName: AuditEntryTargetName;
  details: AuditEntryDetails;
  createdAt: string;
}

export interface BodyUploadProjectPhoto {
  file: Blob;
}

export interface BodyUploadSheetFile {
  file: Blob;
}

export type CilConflictCheckOwnCilId = string | null;

/**
 * hasConflict is true if another member holds the active CIL; ownCilId is the caller's.
 */
export interface CilConflictCheck {
  projectName: string;
  hasConflict: boolean;
  ownCilId: CilConflictCheckOwnCilId;
}

export interface CilCreate {
  leadId: string;
  projectId: string;
}

export interface CilRejection {
  /**
   * @minLength 1
   * @maxLength 5000
   */
  reason: string;
}

export type CilStatus = typeof CilStatus[keyof typeof CilStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CilStatus = {
  submitted: 'submitted',
  approved: 'approved',
  rejected: 'rejected',
  expired: 'expired',
  withdrawn: 'withdrawn',
} as const;

export type CilSummaryDaysLeft = number | null;

export type CilSummaryRejectionReason = string | null;

export type CilSummaryDecidedAt = string | null;

export type CilSummaryExpiresAt = string | null;

export type CilSummaryWithdrawnAt = string | null;

export interface CilSummary {
  id: string;
  number: number;
  leadId: string;
  isLeadReassigned: boolean;
  clientName: string;
  phone: string;
  projectId: string;
  project: ProjectReference;
  developerName: string;
  status: CilStatus;
  isActive: boolean;
  isExpiring: boolean;
  daysLeft: CilSummaryDaysLeft;
  isLetterMailed: boolean;
  rejectionReason: CilSummaryRejectionReason;
  submittedAt: string;
  decidedAt: CilSummaryDecidedAt;
  expiresAt: CilSummaryExpiresAt;
  withdrawnAt: CilSummaryWithdrawnAt;
}

export interface CodeRedemption {
  /** @maxLength 320 */
  email: string;
  /** @maxLength 50 */
  code: string;
  /**
   * @minLength 8
   * @maxLength 200
   */
  password: string;
}

export interface Credentials {
  /** @maxLength 320 */
  email: string;
  /** @maxLength 200 */
  password: string;
}

export type DealActionsNextStage = DealStage | null;

export type DealActionsUnitConflict = UnitConflict | null;

/**
 * What the viewer may do now. The defaults are a partner's read-only view.
 */
export interface DealActions {
  nextStage: DealActionsNextStage;
  unitConflict: DealActionsUnitConflict;
  canCancel: boolean;
  canEditPrice: boolean;
  canMarkInvoiced: boolean;
  canEditShares: boolean;
  /** The partners whose share the viewer may also lower or remove. */
  removablePartnerIds: string[];
}

export interface DealCancellation {
  /**
   * @minLength 1
   * @maxLength 5000
   */
  reason: string;
}

export interface DealCounts {
  active: number;
  eoi: number;
  reservation: number;
  contract: number;
  closed: number;
  cancelled: number;
}

export type DealCreateSalePriceEgp = number | null;

export interface DealCreate {
  leadId: string;
  unitId: string;
  salePriceEgp?: DealCreateSalePriceEgp;
}

export type DealDetailCancellationReason = string | null;

export type DealDetailPayoutStatus = PayoutStatus | null;

export type DealDetailReservedAt = string | null;

export type DealDetailInvoicedAt = string | null;

export type DealDetailPaidAt = string | null;

export type DealDetailPaymentReference = string | null;

/**
 * Null for a partner, and once the lead belongs to another member.
 */
export type DealDetailClientPhone = string | null;

export interface DealDetail {
  stageHistory: StageChange[];
  priceHistory: SalePriceChange[];
  cancellationReason: DealDetailCancellationReason;
  salePriceEgp: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  payoutEgp: number;
  /** Owner first; the amounts sum to payoutEgp. */
  splits: MemberShare[];
  id: string;
  number: number;
  unit: DealUnit;
  lead: DealLead;
  owner: MemberReference;
  stage: DealStage;
  stageChangedAt: string;
  payoutStatus: DealDetailPayoutStatus;
  reservedAt: DealDetailReservedAt;
  invoicedAt: DealDetailInvoicedAt;
  paidAt: DealDetailPaidAt;
  paymentReference: DealDetailPaymentReference;
  createdAt: string;
  ownShareEgp: number;
  isOwner: boolean;
  /** Null for a partner, and once the lead belongs to another member. */
  clientPhone: DealDetailClientPhone;
  actions: DealActions;
}

export interface DealLead {
  id: string;
  name: string;
}

export type DealStage = typeof DealStage[keyof typeof DealStage];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DealStage = {
  eoi: 'eoi',
  reservation: 'reservation',
  contract: 'contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export type DealSummaryPayoutStatus = PayoutStatus | null;

export type DealSummaryReservedAt = string | null;

export type DealSummaryInvoicedAt = string | null;

export type DealSummaryPaidAt = string | null;

export type DealSummaryPaymentReference = string | null;

export interface DealSummary {
  salePriceEgp: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  payoutEgp: number;
  /** Owner first; the amounts sum to payoutEgp. */
  splits: MemberShare[];
  id: string;
  number: number;
  unit: DealUnit;
  lead: DealLead;
  owner: MemberReference;
  stage: DealStage;
  stageChangedAt: string;
  payoutStatus: DealSummaryPayoutStatus;
  reservedAt: DealSummaryReservedAt;
  invoicedAt: DealSummaryInvoicedAt;
  paidAt: DealSummaryPaidAt;
  paymentReference: DealSummaryPaymentReference;
  createdAt: string;
  ownShareEgp: number;
  isOwner: boolean;
}

export interface DealUnit {
  id: string;
  code: string;
  areaM2: number;
  project: ProjectReference;
}

export type DeveloperInputCilEmail = string | null;

export interface DeveloperInput {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  cilEmail?: DeveloperInputCilEmail;
}

export type DeveloperSummaryLastSyncedAt = string | null;

export interface DeveloperSummary {
  id: string;
  name: string;
  lastSyncedAt: DeveloperSummaryLastSyncedAt;
}

export type DevicePlatform = typeof DevicePlatform[keyof typeof DevicePlatform];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DevicePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface Earnings {
  expectedEgp: number;
  invoicedEgp: number;
  paidEgp: number;
  paidByMonth: MonthlyEarnings[];
}

export type ErrorResponseFieldErrors = FieldError[] | null;

export interface ErrorResponse {
  code: string;
  detail: string;
  fieldErrors?: ErrorResponseFieldErrors;
}

export type ExtraPaymentAfterMonths = number | null;

/**
 * pct percent of the price, due after_months after signing, or on delivery if that is null.
 */
export interface ExtraPayment {
  /**
   * @minimum 0
   * @maximum 100
   */
  pct: number;
  afterMonths: ExtraPaymentAfterMonths;
}

export interface FieldError {
  field: string;
  code: string;
  detail: string;
}

export interface Health {
  status: string;
}

export interface HomeFollowUp {
  leadId: string;
  leadName: string;
  leadPhone: string;
  dueAt: string;
}

/**
 * invoicedPayoutEgp is part of pendingPayoutEgp; followUps is part of dueFollowUpCount.
 */
export interface HomeSummary {
  hotLaunches: ProjectSummary[];
  openLeadCount: number;
  activeDealCount: number;
  pendingPayoutEgp: number;
  invoicedPayoutEgp: number;
  visits: HomeVisit[];
  followUps: HomeFollowUp[];
  dueFollowUpCount: number;
  recentUpdates: NotificationSummary[];
  milestones: MemberMilestones;
}

export interface HomeVisit {
  id: string;
  startsAt: string;
  projectName: string;
  leadName: string;
  leadPhone: string;
}

export type Language = typeof Language[keyof typeof Language];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Language = {
  en: 'en',
  ar: 'ar',
} as const;

export interface LanguageUpdate {
  language: Language;
}

export type LeadAssignmentInterest = string | null;

export type LeadAssignmentBudgetEgp = number | null;

export interface LeadAssignment {
  id: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** @maxLength 50 */
  phone: string;
  interest?: LeadAssignmentInterest;
  budgetEgp?: LeadAssignmentBudgetEgp;
  ownerId: string;
}

export interface LeadCounts {
  total: number;
  followUpDue: number;
  new: number;
  contacted: number;
  qualified: number;
  lost: number;
  converted: number;
}

export type LeadCreateInterest = string | null;

export type LeadCreateBudgetEgp = number | null;

/**
 * The client generates id, so that a repeated request creates one lead.
 */
export interface LeadCreate {
  id: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** @maxLength 50 */
  phone: string;
  interest?: LeadCreateInterest;
  budgetEgp?: LeadCreateBudgetEgp;
}

export type LeadDetailInterest = string | null;

export type LeadDetailBudgetEgp = number | null;

export type LeadDetailFollowUpAt = string | null;

export interface LeadDetail {
  id: string;
  name: string;
  phone: string;
  interest: LeadDetailInterest;
  budgetEgp: LeadDetailBudgetEgp;
  status: LeadStatus;
  source: LeadSource;
  followUpAt: LeadDetailFollowUpAt;
  createdAt: string;
  isPhoneLocked: boolean;
  isStatusLocked: boolean;
}

export type LeadListItemInterest = string | null;

export type LeadListItemBudgetEgp = number | null;

export type LeadListItemFollowUpAt = string | null;

/**
 * isProtected is true while the lead has an approved CIL that has not expired.
 */
export interface LeadListItem {
  id: string;
  name: string;
  phone: string;
  interest: LeadListItemInterest;
  budgetEgp: LeadListItemBudgetEgp;
  status: LeadStatus;
  source: LeadSource;
  followUpAt: LeadListItemFollowUpAt;
  createdAt: string;
  isProtected: boolean;
}

/**
 * The project that filters names.
 */
export type LeadMatchSummaryProject = ProjectReference | null;

export interface LeadMatchSummary {
  basis: MatchBasis;
  filters: UnitFilters;
  /** The project that filters names. */
  project: LeadMatchSummaryProject;
  /** 10001 stands for more than 10,000. */
  totalCount: number;
  recentCount: number;
  /** The first matches: recent ones, then the rest. */
  units: UnitSummary[];
  /** The developers of units. */
  developers: DeveloperSummary[];
}

export interface LeadNoteSave {
  /**
   * @minLength 1
   * @maxLength 5000
   */
  text: string;
}

/**
 * currentOwnerId is the owner that the admin saw. The answer is 409 if it has changed.
 */
export interface LeadReassignment {
  ownerId: string;
  currentOwnerId: string;
}

export type LeadSource = typeof LeadSource[keyof typeof LeadSource];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LeadSource = {
  self: 'self',
  assigned: 'assigned',
} as const;

export type LeadStatus = typeof LeadStatus[keyof typeof LeadStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LeadStatus = {
  new: 'new',
  contacted: 'contacted',
  qualified: 'qualified',
  lost: 'lost',
  converted: 'converted',
} as const;

export type LeadSummaryInterest = string | null;

export type LeadSummaryBudgetEgp = number | null;

export type LeadSummaryFollowUpAt = string | null;

export interface LeadSummary {
  id: string;
  name: string;
  phone: string;
  interest: LeadSummaryInterest;
  budgetEgp: LeadSummaryBudgetEgp;
  status: LeadStatus;
  source: LeadSource;
  followUpAt: LeadSummaryFollowUpAt;
  createdAt: string;
}

export type LeadUpdateName = string | null;

export type LeadUpdatePhone = string | null;

export type LeadUpdateInterest = string | null;

export type LeadUpdateBudgetEgp = number | null;

export type LeadUpdateStatus = 'new' | 'contacted' | 'qualified' | 'lost' | null;

export type LeadUpdateFollowUpAt = string | null;

/**
 * An omitted field keeps its value. Null clears interest, budgetEgp or followUpAt.
 */
export interface LeadUpdate {
  name?: LeadUpdateName;
  phone?: LeadUpdatePhone;
  interest?: LeadUpdateInterest;
  budgetEgp?: LeadUpdateBudgetEgp;
  status?: LeadUpdateStatus;
  followUpAt?: LeadUpdateFollowUpAt;
}

export interface LoginResponse {
  token: string;
  member: MemberProfile;
}

export type LogoUpdateLogoId = string | null;

export interface LogoUpdate {
  logoId: LogoUpdateLogoId;
}

export type MatchBasis = typeof MatchBasis[keyof typeof MatchBasis];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MatchBasis = {
  saved_search: 'saved_search',
  budget: 'budget',
} as const;

export type MatchStatus = typeof MatchStatus[keyof typeof MatchStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MatchStatus = {
  waiting: 'waiting',
  attached: 'attached',
  released: 'released',
} as const;

/**
 * What a client pays for one unit on one plan, in the terms of the payment filters.
 */
export interface MatchingPlan {
  id: string;
  name: string;
  years: number;
  totalEgp: number;
  downPaymentEgp: number;
  /** Rounded up to whole EGP. */
  monthlyInstalmentEgp: number;
  /** The extra payments outside downPaymentEgp. */
  laterExtrasEgp: number;
}

export type MediaUploadPurpose = typeof MediaUploadPurpose[keyof typeof MediaUploadPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaUploadPurpose = {
  application_document: 'application_document',
  firm_logo: 'firm_logo',
  quote_pdf: 'quote_pdf',
} as const;

export interface MediaUpload {
  file: Blob;
  purpose: MediaUploadPurpose;
}

export type MemberCreateFirmName = string | null;

export interface MemberCreate {
  type: MemberType;
  /**
   * @minLength 1
   * @maxLength 200
   */
  fullName: string;
  /** @maxLength 50 */
  phone: string;
  email: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  licenseNo: string;
  firmName?: MemberCreateFirmName;
  language?: Language;
}

export type MemberFieldsFirmName = string | null;

/**
 * What an applicant or an admin enters about a member.
 */
export interface MemberFields {
  type: MemberType;
  /**
   * @minLength 1
   * @maxLength 200
   */
  fullName: string;
  /** @maxLength 50 */
  phone: string;
  email: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  licenseNo: string;
  firmName?: MemberFieldsFirmName;
}

/**
 * Which kinds of record the member has. Home derives a new member's first steps from it.
 */
export interface MemberMilestones {
  hasLead: boolean;
  hasCil: boolean;
  hasQuote: boolean;
  hasDeal: boolean;
}

export type MemberProfileFirmName = string | null;

export type MemberProfileLogoUrl = string | null;

export type MemberProfileDeletionRequestedAt = string | null;

export interface MemberProfile {
  id: string;
  type: MemberType;
  fullName: string;
  phone: string;
  email: string;
  licenseNo: string;
  firmName: MemberProfileFirmName;
  logoUrl: MemberProfileLogoUrl;
  status: MemberStatus;
  language: Language;
  pushOptIn: boolean;
  deletionRequestedAt: MemberProfileDeletionRequestedAt;
  createdAt: string;
}

export type MemberReferenceFirmName = string | null;

/**
 * What one member may know about another.
 */
export interface MemberReference {
  id: string;
  fullName: string;
  firmName: MemberReferenceFirmName;
  type: MemberType;
}

export interface MemberShare {
  member: MemberReference;
  isOwner: boolean;
  isFromBoard: boolean;
  /**
   * @minimum 0
   * @maximum 100
   */
  sharePct: number;
  amountEgp: number;
}

export type MemberStatus = typeof MemberStatus[keyof typeof MemberStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MemberStatus = {
  active: 'active',
  suspended: 'suspended',
} as const;

export type MemberType = typeof MemberType[keyof typeof MemberType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MemberType = {
  broker: 'broker',
  individual: 'individual',
} as const;

export interface MonthlyEarnings {
  /** The first day of a month in Cairo. */
  month: string;
  paidEgp: number;
}

/**
 * A payout counts once: under its current status, in the Cairo month that it reached it.
 */
export interface MonthlyPayouts {
  /** The first day of the month. */
  month: string;
  expectedEgp: number;
  invoicedEgp: number;
  paidEgp: number;
  totalEgp: number;
}

export interface NetworkTotals {
  pipeline: StageTotals[];
  monthlyPayouts: MonthlyPayouts[];
}

export type NotificationKind = typeof NotificationKind[keyof typeof NotificationKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationKind = {
  lead_assigned: 'lead_assigned',
  lead_follow_up_due: 'lead_follow_up_due',
  lead_matches_found: 'lead_matches_found',
  lead_unassigned: 'lead_unassigned',
  cil_approved: 'cil_approved',
  cil_rejected: 'cil_rejected',
  cil_expiring: 'cil_expiring',
  cil_expired: 'cil_expired',
  deal_stage_changed: 'deal_stage_changed',
  deal_price_changed: 'deal_price_changed',
  deal_split_changed: 'deal_split_changed',
  payout_status_changed: 'payout_status_changed',
  cobroke_requested: 'cobroke_requested',
  cobroke_accepted: 'cobroke_accepted',
  cobroke_declined: 'cobroke_declined',
  cobroke_released: 'cobroke_released',
  visit_reminder: 'visit_reminder',
  visit_cancelled: 'visit_cancelled',
  launch_published: 'launch_published',
  unit_repriced: 'unit_repriced',
  unit_unlisted: 'unit_unlisted',
} as const;

export type NotificationSummaryRefId = string | null;

export type NotificationSummaryReadAt = string | null;

export interface NotificationSummary {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  refId: NotificationSummaryRefId;
  readAt: NotificationSummaryReadAt;
  createdAt: string;
}

/**
 * Required on a have_client offer.
 */
export type OfferAcceptanceLeadId = string | null;

export interface OfferAcceptance {
  /** Required on a have_client offer. */
  leadId?: OfferAcceptanceLeadId;
}

export interface OfferActions {
  canPickUp: boolean;
  canWithdraw: boolean;
  canClose: boolean;
  canRelease: boolean;
}

export type OfferCreateProjectId = string | null;

export interface OfferCreate {
  kind: OfferKind;
  projectId?: OfferCreateProjectId;
  /**
   * @minLength 1
   * @maxLength 5000
   */
  summary: string;
  /**
   * The taker's share of the payout.
   */
  splitPct: number;
}

export type OfferDetailProject = ProjectReference | null;

export type OfferDetailOwnRequest = OfferRequest | null;

/**
 * Null unless the viewer is a party.
 */
export type OfferDetailMatchStatus = MatchStatus | null;

export type OfferDetailMatch = OfferMatch | null;

export interface OfferDetail {
  id: string;
  kind: OfferKind;
  project: OfferDetailProject;
  summary: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  splitPct: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  posterPct: number;
  poster: MemberReference;
  status: OfferStatus;
  createdAt: string;
  isPoster: boolean;
  /** Whether the viewer's side names the lead and owns the deal. */
  isClientSide: boolean;
  /**
   * @minimum 0
   * @maximum 100
   */
  ownPct: number;
  ownRequest: OfferDetailOwnRequest;
  /** Zero unless the viewer is the poster. */
  pendingRequestCount: number;
  /** Null unless the viewer is a party. */
  matchStatus: OfferDetailMatchStatus;
  actions: OfferActions;
  /** The oldest 100, for the poster. */
  pendingRequests: OfferRequest[];
  match: OfferDetailMatch;
}

export type OfferKind = typeof OfferKind[keyof typeof OfferKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferKind = {
  have_client: 'have_client',
  have_unit: 'have_unit',
} as const;

/**
 * Null unless the viewer owns the lead.
 */
export type OfferMatchLead = DealLead | null;

export type OfferMatchDeal = DealSummary | null;

export interface OfferMatch {
  counterpart: MemberReference;
  counterpartPhone: string;
  /** Null unless the viewer owns the lead. */
  lead: OfferMatchLead;
  deal: OfferMatchDeal;
}

export type OfferRequestMessage = string | null;

export interface OfferRequest {
  id: string;
  requester: MemberReference;
  message: OfferRequestMessage;
  status: OfferRequestStatus;
  createdAt: string;
}

export type OfferRequestCreateMessage = string | null;

/**
 * Required on a have_unit offer.
 */
export type OfferRequestCreateLeadId = string | null;

export interface OfferRequestCreate {
  message?: OfferRequestCreateMessage;
  /** Required on a have_unit offer. */
  leadId?: OfferRequestCreateLeadId;
}

export type OfferRequestStatus = typeof OfferRequestStatus[keyof typeof OfferRequestStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferRequestStatus = {
  pending: 'pending',
  accepted: 'accepted',
  declined: 'declined',
  withdrawn: 'withdrawn',
} as const;

/**
 * `mine` covers the offers, in any status, that the member posted or requested.
 */
export type OfferScope = typeof OfferScope[keyof typeof OfferScope];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferScope = {
  open: 'open',
  mine: 'mine',
} as const;

export type OfferStatus = typeof OfferStatus[keyof typeof OfferStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferStatus = {
  open: 'open',
  matched: 'matched',
  closed: 'closed',
} as const;

export type OfferSummaryProject = ProjectReference | null;

export type OfferSummaryOwnRequest = OfferRequest | null;

/**
 * Null unless the viewer is a party.
 */
export type OfferSummaryMatchStatus = MatchStatus | null;

export interface OfferSummary {
  id: string;
  kind: OfferKind;
  project: OfferSummaryProject;
  summary: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  splitPct: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  posterPct: number;
  poster: MemberReference;
  status: OfferStatus;
  createdAt: string;
  isPoster: boolean;
  /** Whether the viewer's side names the lead and owns the deal. */
  isClientSide: boolean;
  /**
   * @minimum 0
   * @maximum 100
   */
  ownPct: number;
  ownRequest: OfferSummaryOwnRequest;
  /** Zero unless the viewer is the poster. */
  pendingRequestCount: number;
  /** Null unless the viewer is a party. */
  matchStatus: OfferSummaryMatchStatus;
  actions: OfferActions;
}

export type PageAdminAccountNextCursor = string | null;

export interface PageAdminAccount {
  items: AdminAccount[];
  nextCursor: PageAdminAccountNextCursor;
}

export type PageAdminApplicationNextCursor = string | null;

export interface PageAdminApplication {
  items: AdminApplication[];
  nextCursor: PageAdminApplicationNextCursor;
}

export type PageAdminCilSummaryNextCursor = string | null;

export interface PageAdminCilSummary {
  items: AdminCilSummary[];
  nextCursor: PageAdminCilSummaryNextCursor;
}

export type PageAdminDealNextCursor = string | null;

export interface PageAdminDeal {
  items: AdminDeal[];
  nextCursor: PageAdminDealNextCursor;
}

export type PageAdminDeveloperNextCursor = string | null;

export interface PageAdminDeveloper {
  items: AdminDeveloper[];
  nextCursor: PageAdminDeveloperNextCursor;
}

export type PageAdminLeadSummaryNextCursor = string | null;

export interface PageAdminLeadSummary {
  items: AdminLeadSummary[];
  nextCursor: PageAdminLeadSummaryNextCursor;
}

export type PageAdminMemberNextCursor = string | null;

export interface PageAdminMember {
  items: AdminMember[];
  nextCursor: PageAdminMemberNextCursor;
}

export type PageAdminOfferNextCursor = string | null;

export interface PageAdminOffer {
  items: AdminOffer[];
  nextCursor: PageAdminOfferNextCursor;
}

export type PageAdminUnitSummaryNextCursor = string | null;

export interface PageAdminUnitSummary {
  items: AdminUnitSummary[];
  nextCursor: PageAdminUnitSummaryNextCursor;
}

export type PageAdminVisitSlotNextCursor = string | null;

export interface PageAdminVisitSlot {
  items: AdminVisitSlot[];
  nextCursor: PageAdminVisitSlotNextCursor;
}

export type PageAuditEntryNextCursor = string | null;

export interface PageAuditEntry {
  items: AuditEntry[];
  nextCursor: PageAuditEntryNextCursor;
}

export type PageCilSummaryNextCursor = string | null;

export interface PageCilSummary {
  items: CilSummary[];
  nextCursor: PageCilSummaryNextCursor;
}

export type PageDealSummaryNextCursor = string | null;

export interface PageDealSummary {
  items: DealSummary[];
  nextCursor: PageDealSummaryNextCursor;
}

export type PageLeadListItemNextCursor = string | null;

export interface PageLeadListItem {
  items: LeadListItem[];
  nextCursor: PageLeadListItemNextCursor;
}

export type PageMemberReferenceNextCursor = string | null;

export interface PageMemberReference {
  items: MemberReference[];
  nextCursor: PageMemberReferenceNextCursor;
}

export type PageNotificationSummaryNextCursor = string | null;

export interface PageNotificationSummary {
  items: NotificationSummary[];
  nextCursor: PageNotificationSummaryNextCursor;
}

export type PageOfferSummaryNextCursor = string | null;

export interface PageOfferSummary {
  items: OfferSummary[];
  nextCursor: PageOfferSummaryNextCursor;
}

export type PageProjectSummaryNextCursor = string | null;

export interface PageProjectSummary {
  items: ProjectSummary[];
  nextCursor: PageProjectSummaryNextCursor;
}

export type PageQuoteSummaryNextCursor = string | null;

export interface PageQuoteSummary {
  items: QuoteSummary[];
  nextCursor: PageQuoteSummaryNextCursor;
}

export type PageSheetRunSummaryNextCursor = string | null;

export interface PageSheetRunSummary {
  items: SheetRunSummary[];
  nextCursor: PageSheetRunSummaryNextCursor;
}

export type PageSheetSourceSummaryNextCursor = string | null;

export interface PageSheetSourceSummary {
  items: SheetSourceSummary[];
  nextCursor: PageSheetSourceSummaryNextCursor;
}

export type PageTimelineEntryNextCursor = string | null;

export interface PageTimelineEntry {
  items: TimelineEntry[];
  nextCursor: PageTimelineEntryNextCursor;
}

export type PageVisitAttendeeNextCursor = string | null;

export interface PageVisitAttendee {
  items: VisitAttendee[];
  nextCursor: PageVisitAttendeeNextCursor;
}

export type PageVisitSlotSummaryNextCursor = string | null;

export interface PageVisitSlotSummary {
  items: VisitSlotSummary[];
  nextCursor: PageVisitSlotSummaryNextCursor;
}

export type PageVisitSummaryNextCursor = string | null;

export interface PageVisitSummary {
  items: VisitSummary[];
  nextCursor: PageVisitSummaryNextCursor;
}

export interface PasswordChange {
  /** @maxLength 200 */
  currentPassword: string;
  /**
   * @minLength 8
   * @maxLength 200
   */
  newPassword: string;
}

export type PaymentDueDate = string | null;

export interface Payment {
  kind: PaymentKind;
  dueDate: PaymentDueDate;
  amountEgp: number;
}

export type PaymentFrequency = typeof PaymentFrequency[keyof typeof PaymentFrequency];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentFrequency = {
  monthly: 'monthly',
  quarterly: 'quarterly',
  semiannual: 'semiannual',
  annual: 'annual',
} as const;

export type PaymentKind = typeof PaymentKind[keyof typeof PaymentKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentKind = {
  down_payment: 'down_payment',
  extra: 'extra',
  on_delivery: 'on_delivery',
  instalment: 'instalment',
} as const;

export interface PaymentPlanInput {
  /**
   * @minimum 0
   * @maximum 100
   */
  downPaymentPct: number;
  /**
   * @minimum 0
   * @maximum 20
   */
  years: number;
  frequency: PaymentFrequency;
  /**
   * @minimum 0
   * @maximum 100
   */
  discountPct?: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  maintenancePct?: number;
  /** @maxItems 20 */
  extraPayments?: ExtraPayment[];
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
}

export interface PaymentSchedule {
  totalEgp: number;
  discountEgp: number;
  downPaymentEgp: number;
  instalmentEgp: number;
  instalmentCount: number;
  maintenanceEgp: number;
  payments: Payment[];
}

export interface PayoutCalculation {
  salePriceEgp: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  payoutEgp: number;
  /** Owner first; the amounts sum to payoutEgp. */
  splits: MemberShare[];
}

export interface PayoutPayment {
  /**
   * The amount on the admin's screen.
   * @minimum 0
   * @maximum 100000000000
   */
  payoutEgp: number;
  paidOn: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  reference: string;
}

export type PayoutStatus = typeof PayoutStatus[keyof typeof PayoutStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PayoutStatus = {
  expected: 'expected',
  invoiced: 'invoiced',
  paid: 'paid',
} as const;

export interface PlanSummary {
  /**
   * @minimum 0
   * @maximum 100
   */
  downPaymentPct: number;
  /**
   * @minimum 0
   * @maximum 20
   */
  years: number;
  frequency: PaymentFrequency;
  /**
   * @minimum 0
   * @maximum 100
   */
  discountPct: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  maintenancePct: number;
  /** @maxItems 20 */
  extraPayments: ExtraPayment[];
  id: string;
  name: string;
}

/**
 * A plan with its amounts for one unit.
 */
export interface PricedPlan {
  totalEgp: number;
  discountEgp: number;
  downPaymentEgp: number;
  instalmentEgp: number;
  instalmentCount: number;
  maintenanceEgp: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  downPaymentPct: number;
  /**
   * @minimum 0
   * @maximum 20
   */
  years: number;
  frequency: PaymentFrequency;
  /**
   * @minimum 0
   * @maximum 100
   */
  discountPct: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  maintenancePct: number;
  /** @maxItems 20 */
  extraPayments: ExtraPayment[];
  id: string;
  name: string;
}

export type ProfileDetailsUpdateFirmName = string | null;

/**
 * The details that members edit themselves. Admins edit those that the network verified.
 */
export interface ProfileDetailsUpdate {
  /** @maxLength 50 */
  phone: string;
  firmName: ProfileDetailsUpdateFirmName;
}

export type ProjectCreationLaunchPriceEgp = number | null;

export interface ProjectCreation {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  city: string;
  /** @maxLength 200 */
  district?: string;
  /** @maxLength 5000 */
  description?: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  launchPriceEgp?: ProjectCreationLaunchPriceEgp;
  developerId: string;
}

export type ProjectDetailThumbnailUrl = string | null;

export type ProjectDetailLaunchedAt = string | null;

/**
 * The lowest price of an available unit, or else the launch price.
 */
export type ProjectDetailStartingPriceEgp = number | null;

export interface ProjectDetail {
  id: string;
  name: string;
  city: string;
  thumbnailUrl: ProjectDetailThumbnailUrl;
  district: string;
  developer: DeveloperSummary;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  isHotLaunch: boolean;
  launchedAt: ProjectDetailLaunchedAt;
  /** The lowest price of an available unit, or else the launch price. */
  startingPriceEgp: ProjectDetailStartingPriceEgp;
  availableUnitCount: number;
  description: string;
  photos: string[];
  unitTypes: UnitTypeAvailability[];
  paymentPlans: PlanSummary[];
}

export interface ProjectPhoto {
  id: string;
  url: string;
  thumbnailUrl: string;
}

export interface ProjectPhotoOrder {
  /**
   * Every photo of the project, the cover first.
   * @maxItems 30
   */
  photoIds: string[];
}

export type ProjectReferenceThumbnailUrl = string | null;

/**
 * A project as other records show it.
 */
export interface ProjectReference {
  id: string;
  name: string;
  city: string;
  thumbnailUrl: ProjectReferenceThumbnailUrl;
}

export type ProjectSummaryThumbnailUrl = string | null;

export type ProjectSummaryLaunchedAt = string | null;

/**
 * The lowest price of an available unit, or else the launch price.
 */
export type ProjectSummaryStartingPriceEgp = number | null;

export interface ProjectSummary {
  id: string;
  name: string;
  city: string;
  thumbnailUrl: ProjectSummaryThumbnailUrl;
  district: string;
  developer: DeveloperSummary;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  isHotLaunch: boolean;
  launchedAt: ProjectSummaryLaunchedAt;
  /** The lowest price of an available unit, or else the launch price. */
  startingPriceEgp: ProjectSummaryStartingPriceEgp;
  availableUnitCount: number;
}

export type ProjectUpdateLaunchPriceEgp = number | null;

export interface ProjectUpdate {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  city: string;
  /** @maxLength 200 */
  district?: string;
  /** @maxLength 5000 */
  description?: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  launchPriceEgp?: ProjectUpdateLaunchPriceEgp;
}

export interface PushDeviceRegistration {
  platform: DevicePlatform;
  /**
   * @maxLength 2000
   * @pattern ^[!-~]+$
   */
  token: string;
}

export interface PushPreference {
  pushOptIn: boolean;
}

export type QueueSummaryOldestItemAt = string | null;

export interface QueueSummary {
  itemCount: number;
  oldestItemAt: QueueSummaryOldestItemAt;
}

export interface QuoteCreate {
  leadId: string;
  unitId: string;
  planId: string;
}

export type QuoteDetailPlanId = string | null;

export type QuoteDetailPdfUrl = string | null;

export type QuoteDetailThumbnailUrl = string | null;

/**
 * How the live unit differs from the snapshot, if it does.
 */
export type QuoteDetailUnitChange = QuotedUnitChange | null;

export type QuoteDetailSyncedAt = string | null;

export type QuoteDetailPhotoUrl = string | null;

/**
 * Null once the lead belongs to another member.
 */
export type QuoteDetailClientPhone = string | null;

export interface QuoteDetail {
  clientName: string;
  unit: QuotedUnit;
  plan: PricedPlan;
  id: string;
  number: number;
  leadId: string;
  unitId: string;
  planId: QuoteDetailPlanId;
  pdfUrl: QuoteDetailPdfUrl;
  thumbnailUrl: QuoteDetailThumbnailUrl;
  /** How the live unit differs from the snapshot, if it does. */
  unitChange: QuoteDetailUnitChange;
  createdAt: string;
  schedule: PaymentSchedule;
  syncedAt: QuoteDetailSyncedAt;
  photoUrl: QuoteDetailPhotoUrl;
  /** Null once the lead belongs to another member. */
  clientPhone: QuoteDetailClientPhone;
}

export interface QuotePdfUpdate {
  /** The id of an upload with purpose=quote_pdf. */
  mediaId: string;
}

export type QuoteSummaryPlanId = string | null;

export type QuoteSummaryPdfUrl = string | null;

export type QuoteSummaryThumbnailUrl = string | null;

/**
 * How the live unit differs from the snapshot, if it does.
 */
export type QuoteSummaryUnitChange = QuotedUnitChange | null;

export interface QuoteSummary {
  clientName: string;
  unit: QuotedUnit;
  plan: PricedPlan;
  id: string;
  number: number;
  leadId: string;
  unitId: string;
  planId: QuoteSummaryPlanId;
  pdfUrl: QuoteSummaryPdfUrl;
  thumbnailUrl: QuoteSummaryThumbnailUrl;
  /** How the live unit differs from the snapshot, if it does. */
  unitChange: QuoteSummaryUnitChange;
  createdAt: string;
}

export type QuotedUnitType = UnitType | null;

export type QuotedUnitTypeLabel = string | null;

export type QuotedUnitBedroomCount = number | null;

export type QuotedUnitFloor = number | null;

export type QuotedUnitFloorLabel = string | null;

export type QuotedUnitFinishing = string | null;

export type QuotedUnitDeliveryDate = string | null;

export type QuotedUnitDeliveryLabel = string | null;

export interface QuotedUnit {
  id: string;
  projectId: string;
  code: string;
  type: QuotedUnitType;
  typeLabel: QuotedUnitTypeLabel;
  bedroomCount: QuotedUnitBedroomCount;
  floor: QuotedUnitFloor;
  floorLabel: QuotedUnitFloorLabel;
  finishing: QuotedUnitFinishing;
  areaM2: number;
  priceEgp: number;
  deliveryDate: QuotedUnitDeliveryDate;
  deliveryLabel: QuotedUnitDeliveryLabel;
  isReadyToMove: boolean;
  status: UnitStatus;
  projectName: string;
  developerName: string;
  city: string;
}

export type QuotedUnitChange = typeof QuotedUnitChange[keyof typeof QuotedUnitChange];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuotedUnitChange = {
  repriced: 'repriced',
  unavailable: 'unavailable',
} as const;

/**
 * Null for a notification to all members, which has one id per member.
 */
export type RealtimeEventRefId = string | null;

/**
 * The NotificationKind of a notification.created event.
 */
export type RealtimeEventNotificationKind = string | null;

/**
 * A message to clients that names a changed record; clients refetch the record.
 */
export interface RealtimeEvent {
  type: RealtimeEventType;
  /** Null for a notification to all members, which has one id per member. */
  refId: RealtimeEventRefId;
  /** The NotificationKind of a notification.created event. */
  notificationKind: RealtimeEventNotificationKind;
}

export type RealtimeEventType = typeof RealtimeEventType[keyof typeof RealtimeEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RealtimeEventType = {
  launchcreated: 'launch.created',
  launchended: 'launch.ended',
  notificationcreated: 'notification.created',
  dealupdated: 'deal.updated',
} as const;

export type RealtimeStatusType = typeof RealtimeStatusType[keyof typeof RealtimeStatusType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RealtimeStatusType = {
  ready: 'ready',
  heartbeat: 'heartbeat',
} as const;

/**
 * `ready` confirms the token; `heartbeat` confirms that events are still being delivered.
 */
export interface RealtimeStatus {
  type: RealtimeStatusType;
}

export interface ResetRequest {
  /** @maxLength 320 */
  email: string;
}

export interface SalePriceChange {
  previousPriceEgp: number;
  priceEgp: number;
  changedAt: string;
}

export interface SalePriceUpdate {
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  salePriceEgp: number;
}

export interface SampleScheduleRequest {
  /**
   * @minimum 0
   * @maximum 100
   */
  downPaymentPct: number;
  /**
   * @minimum 0
   * @maximum 20
   */
  years: number;
  frequency: PaymentFrequency;
  /**
   * @minimum 0
   * @maximum 100
   */
  discountPct?: number;
  /**
   * @minimum 0
   * @maximum 100
   */
  maintenancePct?: number;
  /** @maxItems 20 */
  extraPayments?: ExtraPayment[];
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceEgp: number;
}

export type SavedSearchInputSearchQuery = string | null;

export type SavedSearchInputProject = string | null;

export type SavedSearchInputPriceMin = number | null;

export type SavedSearchInputPriceMax = number | null;

/**
 * Extra payments due within 3 months count as down payment.
 */
export type SavedSearchInputDownPaymentMax = number | null;

/**
 * An instalment divided by the months in its period.
 */
export type SavedSearchInputMonthlyInstalmentMax = number | null;

export type SavedSearchInputAreaMin = number | null;

export type SavedSearchInputAreaMax = number | null;

export type SavedSearchInputBedroomCount = number | null;

export type SavedSearchInputBedroomCountMin = number | null;

export type SavedSearchInputDeliveryYear = number | null;

export type SavedSearchInputDeliveryYearMin = number | null;

/**
 * `status` is ignored: only available units match a lead.
 */
export interface SavedSearchInput {
  searchQuery?: SavedSearchInputSearchQuery;
  /** @maxItems 100 */
  developer?: string[];
  project?: SavedSearchInputProject;
  /** @maxItems 100 */
  city?: string[];
  /** @maxItems 100 */
  type?: UnitType[];
  priceMin?: SavedSearchInputPriceMin;
  priceMax?: SavedSearchInputPriceMax;
  /** Extra payments due within 3 months count as down payment. */
  downPaymentMax?: SavedSearchInputDownPaymentMax;
  /** An instalment divided by the months in its period. */
  monthlyInstalmentMax?: SavedSearchInputMonthlyInstalmentMax;
  areaMin?: SavedSearchInputAreaMin;
  areaMax?: SavedSearchInputAreaMax;
  bedroomCount?: SavedSearchInputBedroomCount;
  bedroomCountMin?: SavedSearchInputBedroomCountMin;
  deliveryYear?: SavedSearchInputDeliveryYear;
  deliveryYearMin?: SavedSearchInputDeliveryYearMin;
  /** Only units that are marked ready or whose delivery is past. */
  isReadyToMove?: boolean;
  /** @maxItems 100 */
  status?: UnitStatus[];
}

export interface ShareUpdate {
  /**
   */
  sharePct: number;
}

export type SheetChangePreviousPriceEgp = number | null;

export type SheetChangePriceEgp = number | null;

export type SheetChangePriceChangePct = number | null;

export interface SheetChange {
  kind: SheetChangeKind;
  code: string;
  projectName: string;
  previousPriceEgp: SheetChangePreviousPriceEgp;
  priceEgp: SheetChangePriceEgp;
  priceChangePct: SheetChangePriceChangePct;
}

export type SheetChangeKind = typeof SheetChangeKind[keyof typeof SheetChangeKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetChangeKind = {
  new: 'new',
  repriced: 'repriced',
  updated: 'updated',
  unlisted: 'unlisted',
} as const;

export type SheetColumnHeader = string | null;

export type SheetColumnProblem = string | null;

export interface SheetColumn {
  field: SheetField;
  isRequired: boolean;
  header: SheetColumnHeader;
  candidates: string[];
  problem: SheetColumnProblem;
}

export type SheetErrorCode = typeof SheetErrorCode[keyof typeof SheetErrorCode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetErrorCode = {
  fetch_failed: 'fetch_failed',
  address_refused: 'address_refused',
  too_large: 'too_large',
  unreadable_file: 'unreadable_file',
  unresolved_columns: 'unresolved_columns',
  internal_error: 'internal_error',
} as const;

export type SheetField = typeof SheetField[keyof typeof SheetField];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetField = {
  project: 'project',
  code: 'code',
  price: 'price',
  area: 'area',
  type: 'type',
  bedrooms: 'bedrooms',
  floor: 'floor',
  delivery: 'delivery',
  status: 'status',
  finishing: 'finishing',
  ready: 'ready',
  currency: 'currency',
} as const;

/**
 * A header row, and the column that each field is read from.
 */
export interface SheetLayout {
  sheetName: string;
  headerRowNumber: number;
  headers: string[];
  columns: SheetColumn[];
}

/**
 * Headers in order of preference. An empty list leaves the field unread.
 */
export type SheetMappingColumns = {[key: string]: string[]};

export type SheetMappingTypes = {[key: string]: UnitType};

export type SheetMappingStatuses = {[key: string]: UnitStatus};

/**
 * The units of a name that maps to null are not imported.
 */
export type SheetMappingProjects = {[key: string]: string | null};

/**
 * The choices saved for one source. Keys and headers are the sheet's own text.
 */
export interface SheetMapping {
  /** Headers in order of preference. An empty list leaves the field unread. */
  columns: SheetMappingColumns;
  types: SheetMappingTypes;
  statuses: SheetMappingStatuses;
  /** The units of a name that maps to null are not imported. */
  projects: SheetMappingProjects;
  ignoredTabs: string[];
}

/**
 * Field to header. Null leaves an optional field unread.
 */
export type SheetMappingUpdateColumns = {[key: string]: string | null};

/**
 * Null removes a choice.
 */
export type SheetMappingUpdateTypes = {[key: string]: UnitType | null};

/**
 * Null removes a choice.
 */
export type SheetMappingUpdateStatuses = {[key: string]: UnitStatus | null};

/**
 * Null skips the units with that project name.
 */
export type SheetMappingUpdateProjects = {[key: string]: string | null};

/**
 * Replaces the saved list.
 */
export type SheetMappingUpdateIgnoredTabs = string[] | null;

/**
 * Choices to merge into the saved mapping.
 */
export interface SheetMappingUpdate {
  /** Field to header. Null leaves an optional field unread. */
  columns?: SheetMappingUpdateColumns;
  /** Null removes a choice. */
  types?: SheetMappingUpdateTypes;
  /** Null removes a choice. */
  statuses?: SheetMappingUpdateStatuses;
  /** Null skips the units with that project name. */
  projects?: SheetMappingUpdateProjects;
  /** Replaces the saved list. */
  ignoredTabs?: SheetMappingUpdateIgnoredTabs;
}

export interface SheetProjectCreate {
  /**
   * The project's name as the sheet spells it.
   * @maxLength 5000
   */
  sheetValue: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  city: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
}

/**
 * Each list holds at most 500 items; changes holds at most 500 of each kind.
 */
export interface SheetReport {
  layouts: SheetLayout[];
  skippedTabs: string[];
  rowErrors: SheetRowError[];
  unknownProjects: SheetUnknownValue[];
  unknownTypes: SheetUnknownValue[];
  unknownStatuses: SheetUnknownValue[];
  changes: SheetChange[];
}

export type SheetReviewReason = typeof SheetReviewReason[keyof typeof SheetReviewReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetReviewReason = {
  preview: 'preview',
  unresolved_columns: 'unresolved_columns',
  no_units: 'no_units',
  most_units_unlisted: 'most_units_unlisted',
  median_price_moved: 'median_price_moved',
} as const;

export interface SheetRowError {
  sheetName: string;
  rowNumber: number;
  cell: string;
  field: SheetField;
  value: string;
  message: string;
}

export type SheetRunDetailFileName = string | null;

export type SheetRunDetailErrorCode = SheetErrorCode | null;

export type SheetRunDetailErrorMessage = string | null;

export type SheetRunDetailConfirmedAt = string | null;

export type SheetRunDetailFinishedAt = string | null;

export interface SheetRunDetail {
  id: string;
  sourceId: string;
  trigger: SheetRunTrigger;
  status: SheetRunStatus;
  fileName: SheetRunDetailFileName;
  unitCount: number;
  newCount: number;
  repricedCount: number;
  updatedCount: number;
  unlistedCount: number;
  unchangedCount: number;
  rowErrorCount: number;
  unknownValueCount: number;
  reviewReasons: SheetReviewReason[];
  canConfirm: boolean;
  errorCode: SheetRunDetailErrorCode;
  errorMessage: SheetRunDetailErrorMessage;
  createdAt: string;
  confirmedAt: SheetRunDetailConfirmedAt;
  finishedAt: SheetRunDetailFinishedAt;
  report: SheetReport;
}

export type SheetRunStatus = typeof SheetRunStatus[keyof typeof SheetRunStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetRunStatus = {
  queued: 'queued',
  running: 'running',
  needs_review: 'needs_review',
  applied: 'applied',
  failed: 'failed',
  discarded: 'discarded',
  superseded: 'superseded',
} as const;

export type SheetRunSummaryFileName = string | null;

export type SheetRunSummaryErrorCode = SheetErrorCode | null;

export type SheetRunSummaryErrorMessage = string | null;

export type SheetRunSummaryConfirmedAt = string | null;

export type SheetRunSummaryFinishedAt = string | null;

export interface SheetRunSummary {
  id: string;
  sourceId: string;
  trigger: SheetRunTrigger;
  status: SheetRunStatus;
  fileName: SheetRunSummaryFileName;
  unitCount: number;
  newCount: number;
  repricedCount: number;
  updatedCount: number;
  unlistedCount: number;
  unchangedCount: number;
  rowErrorCount: number;
  unknownValueCount: number;
  reviewReasons: SheetReviewReason[];
  canConfirm: boolean;
  errorCode: SheetRunSummaryErrorCode;
  errorMessage: SheetRunSummaryErrorMessage;
  createdAt: string;
  confirmedAt: SheetRunSummaryConfirmedAt;
  finishedAt: SheetRunSummaryFinishedAt;
}

export type SheetRunTrigger = typeof SheetRunTrigger[keyof typeof SheetRunTrigger];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetRunTrigger = {
  schedule: 'schedule',
  manual: 'manual',
  upload: 'upload',
  mapping: 'mapping',
} as const;

/**
 * Null for a source of uploads.
 */
export type SheetSourceCreateUrl = string | null;

export type SheetSourceCreateProjectId = string | null;

export interface SheetSourceCreate {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** Null for a source of uploads. */
  url?: SheetSourceCreateUrl;
  projectId?: SheetSourceCreateProjectId;
  developerId: string;
}

export type SheetSourceDetailProjectId = string | null;

export type SheetSourceDetailProjectName = string | null;

export type SheetSourceDetailUrl = string | null;

export type SheetSourceDetailFileName = string | null;

export type SheetSourceDetailLastSyncedAt = string | null;

export type SheetSourceDetailContentChangedAt = string | null;

export type SheetSourceDetailNextSyncAt = string | null;

export type SheetSourceDetailLatestRun = SheetRunSummary | null;

export interface SheetSourceDetail {
  id: string;
  name: string;
  developerId: string;
  developerName: string;
  projectId: SheetSourceDetailProjectId;
  projectName: SheetSourceDetailProjectName;
  url: SheetSourceDetailUrl;
  fileName: SheetSourceDetailFileName;
  health: SheetSourceHealth;
  listedUnitCount: number;
  lastSyncedAt: SheetSourceDetailLastSyncedAt;
  contentChangedAt: SheetSourceDetailContentChangedAt;
  nextSyncAt: SheetSourceDetailNextSyncAt;
  latestRun: SheetSourceDetailLatestRun;
  mapping: SheetMapping;
}

export type SheetSourceHealth = typeof SheetSourceHealth[keyof typeof SheetSourceHealth];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SheetSourceHealth = {
  healthy: 'healthy',
  syncing: 'syncing',
  needs_review: 'needs_review',
  needs_mapping: 'needs_mapping',
  failing: 'failing',
  stale: 'stale',
  never_synced: 'never_synced',
  retired: 'retired',
} as const;

export type SheetSourceSummaryProjectId = string | null;

export type SheetSourceSummaryProjectName = string | null;

export type SheetSourceSummaryUrl = string | null;

export type SheetSourceSummaryFileName = string | null;

export type SheetSourceSummaryLastSyncedAt = string | null;

export type SheetSourceSummaryContentChangedAt = string | null;

export type SheetSourceSummaryNextSyncAt = string | null;

export type SheetSourceSummaryLatestRun = SheetRunSummary | null;

export interface SheetSourceSummary {
  id: string;
  name: string;
  developerId: string;
  developerName: string;
  projectId: SheetSourceSummaryProjectId;
  projectName: SheetSourceSummaryProjectName;
  url: SheetSourceSummaryUrl;
  fileName: SheetSourceSummaryFileName;
  health: SheetSourceHealth;
  listedUnitCount: number;
  lastSyncedAt: SheetSourceSummaryLastSyncedAt;
  contentChangedAt: SheetSourceSummaryContentChangedAt;
  nextSyncAt: SheetSourceSummaryNextSyncAt;
  latestRun: SheetSourceSummaryLatestRun;
}

/**
 * Null for a source of uploads.
 */
export type SheetSourceUpdateUrl = string | null;

export type SheetSourceUpdateProjectId = string | null;

export interface SheetSourceUpdate {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** Null for a source of uploads. */
  url?: SheetSourceUpdateUrl;
  projectId?: SheetSourceUpdateProjectId;
}

export interface SheetUnknownValue {
  value: string;
  rowCount: number;
}

export interface StageChange {
  stage: DealStage;
  changedAt: string;
  isByAdmin: boolean;
}

export interface StageTotals {
  stage: DealStage;
  dealCount: number;
  salesEgp: number;
  payoutEgp: number;
}

/**
 * Stored if stage is cancelled.
 */
export type StageUpdateReason = string | null;

export interface StageUpdate {
  stage: DealStage;
  /** Stored if stage is cancelled. */
  reason?: StageUpdateReason;
  /** Reserves a unit that its sheet no longer offers. */
  isSheetChangeConfirmed?: boolean;
}

export type SupportContactPhone = string | null;

export type SupportContactEmail = string | null;

export interface SupportContact {
  phone: SupportContactPhone;
  email: SupportContactEmail;
}

export type TimelineDealKind = typeof TimelineDealKind[keyof typeof TimelineDealKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineDealKind = {
  deal: 'deal',
} as const;

export interface TimelineDeal {
  id: string;
  occurredAt: string;
  kind: TimelineDealKind;
  number: number;
  projectName: string;
  unitCode: string;
  stage: DealStage;
}

/**
 * A record in a lead's timeline.
 */
export type TimelineEntry = TimelineLead | TimelineNote | TimelineQuote | TimelineVisit | TimelineDeal;

export type TimelineLeadKind = typeof TimelineLeadKind[keyof typeof TimelineLeadKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineLeadKind = {
  lead: 'lead',
} as const;

export interface TimelineLead {
  id: string;
  occurredAt: string;
  kind: TimelineLeadKind;
  source: LeadSource;
}

export type TimelineNoteKind = typeof TimelineNoteKind[keyof typeof TimelineNoteKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineNoteKind = {
  note: 'note',
} as const;

export interface TimelineNote {
  id: string;
  occurredAt: string;
  kind: TimelineNoteKind;
  text: string;
}

export type TimelineQuoteKind = typeof TimelineQuoteKind[keyof typeof TimelineQuoteKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineQuoteKind = {
  quote: 'quote',
} as const;

export interface TimelineQuote {
  id: string;
  occurredAt: string;
  kind: TimelineQuoteKind;
  number: number;
  projectName: string;
  unitCode: string;
  /**
   * @minimum 0
   * @maximum 100
   */
  downPaymentPct: number;
  years: number;
}

export type TimelineVisitKind = typeof TimelineVisitKind[keyof typeof TimelineVisitKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineVisitKind = {
  visit: 'visit',
} as const;

export interface TimelineVisit {
  id: string;
  occurredAt: string;
  kind: TimelineVisitKind;
  projectName: string;
  startsAt: string;
  status: VisitStatus;
}

/**
 * Why a deal cannot simply reserve its unit. Only `held` is final.
 */
export type UnitConflict = typeof UnitConflict[keyof typeof UnitConflict];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UnitConflict = {
  held: 'held',
  sheet_changed: 'sheet_changed',
} as const;

export interface UnitCount {
  /** 10001 stands for more than 10,000. */
  totalCount: number;
}

/**
 * How far the price fell in the last 7 days.
 */
export type UnitDetailPriceDropEgp = number | null;

export type UnitDetailType = UnitType | null;

export type UnitDetailTypeLabel = string | null;

export type UnitDetailBedroomCount = number | null;

export type UnitDetailFloor = number | null;

export type UnitDetailFloorLabel = string | null;

export type UnitDetailFinishing = string | null;

export type UnitDetailDeliveryDate = string | null;

export type UnitDetailDeliveryLabel = string | null;

export type UnitDetailThumbnailUrl = string | null;

export interface UnitDetail {
  /** Whether a sync added the unit in the last 7 days. */
  isNew: boolean;
  /** How far the price fell in the last 7 days. */
  priceDropEgp: UnitDetailPriceDropEgp;
  id: string;
  projectId: string;
  code: string;
  type: UnitDetailType;
  typeLabel: UnitDetailTypeLabel;
  bedroomCount: UnitDetailBedroomCount;
  floor: UnitDetailFloor;
  floorLabel: UnitDetailFloorLabel;
  finishing: UnitDetailFinishing;
  areaM2: number;
  priceEgp: number;
  deliveryDate: UnitDetailDeliveryDate;
  deliveryLabel: UnitDetailDeliveryLabel;
  isReadyToMove: boolean;
  status: UnitStatus;
  isListed: boolean;
  pricePerM2Egp: number;
  /** The latest changes first. */
  priceHistory: UnitPriceHistoryEntry[];
  projectName: string;
  city: string;
  district: string;
  photos: string[];
  thumbnailUrl: UnitDetailThumbnailUrl;
  developer: DeveloperSummary;
  /**
   * @minimum 0
   * @maximum 100
   */
  commissionRate: number;
  estimatedPayoutEgp: number;
  paymentPlans: PricedPlan[];
}

export interface UnitFilterOptions {
  cities: string[];
  developers: DeveloperSummary[];
}

export type UnitFiltersSearchQuery = string | null;

export type UnitFiltersProject = string | null;

export type UnitFiltersPriceMin = number | null;

export type UnitFiltersPriceMax = number | null;

/**
 * Extra payments due within 3 months count as down payment.
 */
export type UnitFiltersDownPaymentMax = number | null;

/**
 * An instalment divided by the months in its period.
 */
export type UnitFiltersMonthlyInstalmentMax = number | null;

export type UnitFiltersAreaMin = number | null;

export type UnitFiltersAreaMax = number | null;

export type UnitFiltersBedroomCount = number | null;

export type UnitFiltersBedroomCountMin = number | null;

export type UnitFiltersDeliveryYear = number | null;

export type UnitFiltersDeliveryYearMin = number | null;

/**
 * A unit must meet every filter. A list-valued filter matches any of its values.
 */
export interface UnitFilters {
  searchQuery: UnitFiltersSearchQuery;
  /** @maxItems 100 */
  developer: string[];
  project: UnitFiltersProject;
  /** @maxItems 100 */
  city: string[];
  /** @maxItems 100 */
  type: UnitType[];
  priceMin: UnitFiltersPriceMin;
  priceMax: UnitFiltersPriceMax;
  /** Extra payments due within 3 months count as down payment. */
  downPaymentMax: UnitFiltersDownPaymentMax;
  /** An instalment divided by the months in its period. */
  monthlyInstalmentMax: UnitFiltersMonthlyInstalmentMax;
  areaMin: UnitFiltersAreaMin;
  areaMax: UnitFiltersAreaMax;
  bedroomCount: UnitFiltersBedroomCount;
  bedroomCountMin: UnitFiltersBedroomCountMin;
  deliveryYear: UnitFiltersDeliveryYear;
  deliveryYearMin: UnitFiltersDeliveryYearMin;
  /** Only units that are marked ready or whose delivery is past. */
  isReadyToMove: boolean;
  /** @maxItems 100 */
  status: UnitStatus[];
}

export type UnitPageNextCursor = string | null;

/**
 * Set on the first page. 10001 stands for more than 10,000.
 */
export type UnitPageTotalCount = number | null;

export interface UnitPage {
  items: UnitSummary[];
  nextCursor: UnitPageNextCursor;
  /** On the first page, the developers of all matching units; later, of the page. */
  developers: DeveloperSummary[];
  /** Set on the first page. 10001 stands for more than 10,000. */
  totalCount: UnitPageTotalCount;
}

export interface UnitPriceHistoryEntry {
  previousPriceEgp: number;
  priceEgp: number;
  changedAt: string;
}

export type UnitSort = typeof UnitSort[keyof typeof UnitSort];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UnitSort = {
  price_asc: 'price_asc',
  price_desc: 'price_desc',
  area_asc: 'area_asc',
  area_desc: 'area_desc',
  price_per_m2_asc: 'price_per_m2_asc',
  delivery_asc: 'delivery_asc',
} as const;

export type UnitStatus = typeof UnitStatus[keyof typeof UnitStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UnitStatus = {
  available: 'available',
  reserved: 'reserved',
  sold: 'sold',
} as const;

/**
 * How far the price fell in the last 7 days.
 */
export type UnitSummaryPriceDropEgp = number | null;

export type UnitSummaryType = UnitType | null;

export type UnitSummaryTypeLabel = string | null;

export type UnitSummaryBedroomCount = number | null;

export type UnitSummaryFloor = number | null;

export type UnitSummaryFloorLabel = string | null;

export type UnitSummaryFinishing = string | null;

export type UnitSummaryDeliveryDate = string | null;

export type UnitSummaryDeliveryLabel = string | null;

export type UnitSummaryThumbnailUrl = string | null;

/**
 * With a payment filter, the cheapest plan that meets it.
 */
export type UnitSummaryMatchingPlan = MatchingPlan | null;

export interface UnitSummary {
  /** Whether a sync added the unit in the last 7 days. */
  isNew: boolean;
  /** How far the price fell in the last 7 days. */
  priceDropEgp: UnitSummaryPriceDropEgp;
  id: string;
  projectId: string;
  code: string;
  type: UnitSummaryType;
  typeLabel: UnitSummaryTypeLabel;
  bedroomCount: UnitSummaryBedroomCount;
  floor: UnitSummaryFloor;
  floorLabel: UnitSummaryFloorLabel;
  finishing: UnitSummaryFinishing;
  areaM2: number;
  priceEgp: number;
  deliveryDate: UnitSummaryDeliveryDate;
  deliveryLabel: UnitSummaryDeliveryLabel;
  isReadyToMove: boolean;
  status: UnitStatus;
  projectName: string;
  city: string;
  developerId: string;
  isHotLaunch: boolean;
  thumbnailUrl: UnitSummaryThumbnailUrl;
  estimatedPayoutEgp: number;
  /** With a payment filter, the cheapest plan that meets it. */
  matchingPlan: UnitSummaryMatchingPlan;
}

export type UnitType = typeof UnitType[keyof typeof UnitType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UnitType = {
  apartment: 'apartment',
  villa: 'villa',
  townhouse: 'townhouse',
  duplex: 'duplex',
  chalet: 'chalet',
  office: 'office',
  retail: 'retail',
} as const;

/**
 * The available units of one type in a project.
 */
export interface UnitTypeAvailability {
  type: UnitType;
  availableUnitCount: number;
  startingPriceEgp: number;
  areaMin: number;
  areaMax: number;
}

export type UnreadNotificationsNewest = NotificationSummary | null;

export interface UnreadNotifications {
  /** Counted up to 100. */
  unreadCount: number;
  newest: UnreadNotificationsNewest;
}

export type UpdatePlatform = typeof UpdatePlatform[keyof typeof UpdatePlatform];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UpdatePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface UploadedMedia {
  id: string;
  url: string;
}

export type VisitAttendeeFirmName = string | null;

export interface VisitAttendee {
  id: string;
  status: VisitStatus;
  clientName: string;
  clientPhone: string;
  memberId: string;
  memberName: string;
  memberPhone: string;
  firmName: VisitAttendeeFirmName;
  createdAt: string;
}

export interface VisitCreate {
  slotId: string;
  leadId: string;
}

export type VisitPeriod = typeof VisitPeriod[keyof typeof VisitPeriod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VisitPeriod = {
  upcoming: 'upcoming',
  past: 'past',
} as const;

export interface VisitSlotCreate {
  /**
   * @minimum 1
   * @maximum 500
   */
  capacity: number;
  /**
   * @minLength 1
   * @maxLength 200
   */
  meetingPoint: string;
  projectId: string;
  startDate: string;
  /**
   * HH:MM in Africa/Cairo.
   * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$
   */
  startTime: string;
  /**
   * The number of weekly slots to create.
   * @minimum 1
   * @maximum 52
   */
  weekCount?: number;
}

export interface VisitSlotSummary {
  id: string;
  projectId: string;
  startsAt: string;
  capacity: number;
  booked: number;
  freeSeatCount: number;
  meetingPoint: string;
}

export interface VisitSlotUpdate {
  /**
   * @minimum 1
   * @maximum 500
   */
  capacity: number;
  /**
   * @minLength 1
   * @maxLength 200
   */
  meetingPoint: string;
}

export type VisitStatus = typeof VisitStatus[keyof typeof VisitStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VisitStatus = {
  booked: 'booked',
  cancelled: 'cancelled',
  done: 'done',
} as const;

export type VisitSummaryPhotoUrl = string | null;

/**
 * Null once the lead belongs to another member.
 */
export type VisitSummaryClientPhone = string | null;

export type VisitSummaryReminderDueAt = string | null;

export interface VisitSummary {
  id: string;
  slotId: string;
  leadId: string;
  status: VisitStatus;
  startsAt: string;
  meetingPoint: string;
  project: ProjectReference;
  photoUrl: VisitSummaryPhotoUrl;
  clientName: string;
  /** Null once the lead belongs to another member. */
  clientPhone: VisitSummaryClientPhone;
  isUpcoming: boolean;
  isCancellable: boolean;
  isSlotCancelled: boolean;
  cancellableUntil: string;
  reminderDueAt: VisitSummaryReminderDueAt;
}

export type RequireSocketUpgrade200 = RealtimeEvent | RealtimeStatus;

export type ListMembersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
};

export type ListNotificationsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
isUnread?: boolean;
};

export type ListProjectsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
developerId?: string | null;
city?: string | null;
isHotLaunch?: boolean | null;
};

export type ListUnitsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
/**
 * @maxItems 100
 */
developer?: string[];
project?: string | null;
/**
 * @maxItems 100
 */
city?: string[];
/**
 * @maxItems 100
 */
type?: UnitType[];
priceMin?: number | null;
priceMax?: number | null;
/**
 * Extra payments due within 3 months count as down payment.
 */
downPaymentMax?: number | null;
/**
 * An instalment divided by the months in its period.
 */
monthlyInstalmentMax?: number | null;
areaMin?: number | null;
areaMax?: number | null;
bedroomCount?: number | null;
bedroomCountMin?: number | null;
deliveryYear?: number | null;
deliveryYearMin?: number | null;
/**
 * Only units that are marked ready or whose delivery is past.
 */
isReadyToMove?: boolean;
/**
 * @maxItems 100
 */
status?: UnitStatus[];
sort?: UnitSort;
};

export type GetUnitCountParams = {
searchQuery?: string | null;
/**
 * @maxItems 100
 */
developer?: string[];
project?: string | null;
/**
 * @maxItems 100
 */
city?: string[];
/**
 * @maxItems 100
 */
type?: UnitType[];
priceMin?: number | null;
priceMax?: number | null;
/**
 * Extra payments due within 3 months count as down payment.
 */
downPaymentMax?: number | null;
/**
 * An instalment divided by the months in its period.
 */
monthlyInstalmentMax?: number | null;
areaMin?: number | null;
areaMax?: number | null;
bedroomCount?: number | null;
bedroomCountMin?: number | null;
deliveryYear?: number | null;
deliveryYearMin?: number | null;
/**
 * Only units that are marked ready or whose delivery is past.
 */
isReadyToMove?: boolean;
/**
 * @maxItems 100
 */
status?: UnitStatus[];
};

export type ListLeadsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: LeadStatus | null;
isFollowUpDue?: boolean;
phone?: string | null;
};

export type ListLeadTimelineParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
};

export type ListCilsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
leadId?: string | null;
isActive?: boolean | null;
};

export type CheckCilConflictParams = {
leadId: string;
projectId: string;
};

export type ListQuotesParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
};

export type ListOpenVisitSlotsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
};

export type ListVisitsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
period?: VisitPeriod;
};

export type ListDealsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
stage?: DealStage | null;
/**
 * Omits closed and cancelled deals.
 */
isActive?: boolean;
};

export type PreviewDealParams = {
leadId: string;
unitId: string;
salePriceEgp?: number | null;
};

export type PreviewSalePriceParams = {
/**
 * @minimum 1
 * @maximum 100000000000
 */
salePriceEgp: number;
};

export type PreviewDealShareParams = {
/**
 */
sharePct: number;
};

export type ListPayoutsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
status?: PayoutStatus | null;
};

export type ListOffersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
kind?: OfferKind | null;
projectId?: string | null;
/**
 * Part of the poster's name, the project's name or the summary.
 */
searchQuery?: string | null;
scope?: OfferScope;
};

export type GetLeadMatchSummary200 = LeadMatchSummary | null;

export type ListLeadMatchesParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
/**
 * Only units released or made cheaper in the last 7 days.
 */
isRecent?: boolean;
};

export type ListAuditRecordsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
/**
 * Part of a name or an action.
 */
searchQuery?: string | null;
adminId?: string | null;
/**
 * The part of `action` before the dot.
 */
targetType?: string | null;
targetId?: string | null;
};

export type ListAllMembersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: MemberStatus | null;
type?: MemberType | null;
hasDeletionRequest?: boolean | null;
};

export type ListAdminsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
};

export type ListApplicationsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: ApplicationStatus | null;
};

export type ListAllDevelopersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
};

export type ListAllProjectsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
developerId?: string | null;
city?: string | null;
isHotLaunch?: boolean | null;
};

export type ListAllUnitsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
projectId?: string | null;
status?: UnitStatus | null;
isListed?: boolean | null;
};

export type ListSheetSourcesParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
developerId?: string | null;
/**
 * Without it, all sources that are not retired.
 */
health?: SheetSourceHealth | null;
};

export type ListSheetRunsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
status?: SheetRunStatus | null;
};

export type ListAllLeadsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: LeadStatus | null;
isFollowUpDue?: boolean;
phone?: string | null;
ownerId?: string | null;
source?: LeadSource | null;
};

export type ListAllCilsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: CilStatus | null;
memberId?: string | null;
projectId?: string | null;
};

export type ListAllVisitSlotsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
period?: VisitPeriod;
projectId?: string | null;
searchQuery?: string | null;
};

export type ListVisitAttendeesParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
};

export type ListAllDealsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
stage?: DealStage | null;
/**
 * Omits closed and cancelled deals.
 */
isActive?: boolean;
/**
 * A deal number, or part of an owner, client, project or unit.
 */
searchQuery?: string | null;
/**
 * An owner or a partner.
 */
memberId?: string | null;
};

export type PreviewMemberShareParams = {
/**
 */
sharePct: number;
};

export type ListAllPayoutsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
status?: PayoutStatus | null;
/**
 * A deal number, or part of an owner, client, project or unit.
 */
searchQuery?: string | null;
/**
 * An owner or a partner.
 */
memberId?: string | null;
};

export type ListAllOffersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
kind?: OfferKind | null;
projectId?: string | null;
/**
 * Part of the poster's name, the project's name or the summary.
 */
searchQuery?: string | null;
status?: OfferStatus | null;
/**
 * Only matches that wait for a deal.
 */
isWaiting?: boolean;
};

export type ExportMembersParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
searchQuery?: string | null;
status?: MemberStatus | null;
type?: MemberType | null;
hasDeletionRequest?: boolean | null;
};

export type ExportDealsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
stage?: DealStage | null;
/**
 * Omits closed and cancelled deals.
 */
isActive?: boolean;
/**
 * A deal number, or part of an owner, client, project or unit.
 */
searchQuery?: string | null;
/**
 * An owner or a partner.
 */
memberId?: string | null;
};

export type ExportPayoutsParams = {
cursor?: string | null;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
status?: PayoutStatus | null;
/**
 * A deal number, or part of an owner, client, project or unit.
 */
searchQuery?: string | null;
/**
 * An owner or a partner.
 */
memberId?: string | null;
};

