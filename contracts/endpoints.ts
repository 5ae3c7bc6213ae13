import * as z from 'zod';
import { accountSchema } from './account';
import { aiResponseSchema, reportRequestSchema, summaryRequestSchema, turnRequestSchema } from './ai';
import { codeRequestSchema, sessionChangeSchema, sessionResponseSchema, signInRequestSchema } from './auth';
import {
  backupPageQuerySchema,
  backupPageSchema,
  backupReceiptSchema,
  backupStatusSchema,
  backupUploadSchema,
} from './backup';
import type { ErrorCode } from './errors';
import { MAX_BACKUP_BATCH_BYTES } from './limits';
import { purchaseRequestSchema, purchaseResponseSchema } from './purchases';
import { ratesSchema } from './rates';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  /** `device` needs any session token, `account` a signed-in one, and `premium` also a paid plan. */
  access: 'public' | 'device' | 'account' | 'premium';
  /** The query string of a GET request; otherwise the JSON body. */
  request?: z.ZodObject;
  response: z.ZodType;
  maxBodyBytes?: number;
  /** Error codes beyond those that follow from `access` and `request`. */
  errors?: readonly ErrorCode[];
}

const okResponseSchema = z.object({ status: z.literal('ok') });

/** The HTTP API. The server's routes and the OpenAPI document are both derived from it. */
export const ENDPOINTS = {
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'Get the plan and the remaining AI turns',
    access: 'device',
    response: accountSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with its sessions, plan and backup, and continue anonymously',
    access: 'account',
    response: sessionChangeSchema,
  },
  registerDevice: {
    method: 'post',
    path: '/auth/device',
    summary: 'Create an anonymous session',
    access: 'public',
    response: sessionResponseSchema,
    errors: ['rate_limited'],
  },
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Email a one-time code that is valid for the calling session',
    access: 'device',
    request: codeRequestSchema,
    response: okResponseSchema,
    errors: ['rate_limited', 'mail_unavailable'],
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Exchange the calling session and its one-time code for a signed-in session',
    access: 'device',
    request: signInRequestSchema,
    response: sessionChangeSchema,
    errors: ['invalid_code', 'code_expired', 'rate_limited'],
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the calling session and continue anonymously',
    access: 'account',
    response: sessionChangeSchema,
  },
  answerTurn: {
    method: 'post',
    path: '/ai/turn',
    summary: 'Answer a question',
    access: 'device',
    request: turnRequestSchema,
    response: aiResponseSchema,
    maxBodyBytes: 512 * 1024,
    errors: ['quota_exceeded', 'rate_limited', 'ai_unavailable'],
  },
  summarizeText: {
    method: 'post',
    path: '/ai/summarize',
    summary: 'Summarize document or screen text, which counts as one turn',
    access: 'device',
    request: summaryRequestSchema,
    response: aiResponseSchema,
    errors: ['quota_exceeded', 'rate_limited', 'ai_unavailable'],
  },
  reportAnswer: {
    method: 'post',
    path: '/ai/report',
    summary: 'Report an AI answer to the operator',
    access: 'device',
    request: reportRequestSchema,
    response: okResponseSchema,
    errors: ['rate_limited'],
  },
  verifyPurchase: {
    method: 'post',
    path: '/purchases',
    summary: 'Verify a Google Play purchase and set the plan',
    access: 'account',
    request: purchaseRequestSchema,
    response: purchaseResponseSchema,
    errors: ['invalid_purchase', 'purchase_owned', 'rate_limited', 'store_unavailable'],
  },
  getBackupStatus: {
    method: 'get',
    path: '/backup/status',
    summary: 'Get the generation, size and time of the backup',
    access: 'account',
    response: backupStatusSchema,
    errors: ['rate_limited'],
  },
  uploadBackup: {
    method: 'put',
    path: '/backup',
    summary: 'Merge a batch of records in one transaction; the newest updatedAt wins',
    access: 'premium',
    request: backupUploadSchema,
    response: backupReceiptSchema,
    maxBodyBytes: MAX_BACKUP_BATCH_BYTES,
    errors: ['backup_deleted', 'backup_full', 'rate_limited'],
  },
  downloadBackup: {
    method: 'get',
    path: '/backup',
    summary: 'Get one page of the backup',
    access: 'premium',
    request: backupPageQuerySchema,
    response: backupPageSchema,
    errors: ['rate_limited'],
  },
  deleteBackup: {
    method: 'delete',
    path: '/backup',
    summary: 'Delete the backup and increment its generation',
    access: 'account',
    response: okResponseSchema,
    errors: ['rate_limited'],
  },
  getRates: {
    method: 'get',
    path: '/rates',
    summary: 'Get the latest currency rates',
    access: 'public',
    response: ratesSchema,
    errors: ['rates_unavailable'],
  },
  checkHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the instance can reach its database',
    access: 'public',
    response: okResponseSchema,
    errors: ['service_unavailable'],
  },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;

const ACCESS_ERRORS: Record<Endpoint['access'], ErrorCode[]> = {
  public: [],
  device: ['unauthorized'],
  account: ['unauthorized', 'sign_in_required'],
  premium: ['unauthorized', 'sign_in_required', 'premium_required'],
};

export function listErrorCodes({ method, access, request, errors = [] }: Endpoint): ErrorCode[] {
  const inputErrors: ErrorCode[] = method === 'get' ? ['invalid_request'] : ['invalid_request', 'payload_too_large'];
  return [...ACCESS_ERRORS[access], ...(request ? inputErrors : []), ...errors, 'internal_error'];
}
