import { z } from 'zod';
import { barcodeSchema, calendarDateSchema, idSchema, prefectureCodeSchema } from '../fields';
import { labelReadingSchema } from '../label-reading';
import { localeSchema } from '../locale';
import { picksSchema } from '../picks';
import { barSchema, shopSchema } from '../places';
import { quotaSchema } from '../quota';
import { readinessRequestSchema, readinessSchema } from '../readiness';
import { COMMUNITY_REVIEW_COUNT, reviewSchema } from '../review';
import { sakeSchema } from '../sake';
import { displayNameSchema, emailSchema, signInCodeSchema, userSchema } from '../user';
import { catalogChangesSchema, syncRequestSchema, syncResponseSchema } from './sync';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** Sign-in is required unless `allowGuests` is set. */
  config?: { allowGuests: boolean };
  schema: {
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response?: { 200: z.ZodType };
  };
}

const GUEST_ACCESS = { allowGuests: true };
const idParamsSchema = z.object({ id: idSchema });
const queryNumberSchema = z.coerce.number<number>().int();
const prefectureQuerySchema = queryNumberSchema.pipe(prefectureCodeSchema).optional();

export const scanResponseSchema = labelReadingSchema.extend({ quota: quotaSchema.optional() });

/** The HTTP API, in the shape of Fastify route options. The client derives its types from it. */
export const ENDPOINTS = {
  getHealth: {
    method: 'GET',
    url: '/health',
    config: GUEST_ACCESS,
    schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
  },
  requestSignInCode: {
    method: 'POST',
    url: '/auth/code',
    config: GUEST_ACCESS,
    schema: { body: z.object({ email: emailSchema, locale: localeSchema.default('en') }) },
  },
  createSession: {
    method: 'POST',
    url: '/auth/session',
    config: GUEST_ACCESS,
    schema: {
      body: z.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: z.object({ token: z.string(), user: userSchema }) },
    },
  },
  deleteSession: { method: 'DELETE', url: '/auth/session', schema: {} },
  updateAccount: {
    method: 'PATCH',
    url: '/account',
    schema: {
      body: z.object({ displayName: displayNameSchema, locale: localeSchema }).partial(),
      response: { 200: userSchema },
    },
  },
  deleteAccount: { method: 'DELETE', url: '/account', schema: {} },
  getQuota: { method: 'GET', url: '/quota', schema: { response: { 200: quotaSchema } } },
  /** The request body is the image. */
  scanLabel: {
    method: 'POST',
    url: '/scan',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({ scanId: idSchema, backOf: idSchema.optional() }),
      response: { 200: scanResponseSchema },
    },
  },
  syncRecords: {
    method: 'POST',
    url: '/sync',
    schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
  },
  /** The request body is the image. */
  uploadPhoto: { method: 'PUT', url: '/photos/:id', schema: { params: idParamsSchema } },
  downloadPhoto: { method: 'GET', url: '/photos/:id', schema: { params: idParamsSchema } },
  getCatalogChanges: {
    method: 'GET',
    url: '/catalog',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({ cursor: queryNumberSchema.min(0).default(0) }),
      response: { 200: catalogChangesSchema },
    },
  },
  findSakeByBarcode: {
    method: 'GET',
    url: '/sake',
    config: GUEST_ACCESS,
    schema: { querystring: z.object({ barcode: barcodeSchema }), response: { 200: sakeSchema } },
  },
  getCatalogPhoto: {
    method: 'GET',
    url: '/catalog/photos/:id',
    config: GUEST_ACCESS,
    schema: { params: idParamsSchema },
  },
  getPicks: {
    method: 'GET',
    url: '/picks',
    config: GUEST_ACCESS,
    schema: { response: { 200: picksSchema } },
  },
  getDailyPick: {
    method: 'GET',
    url: '/daily-pick',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({ date: calendarDateSchema }),
      response: { 200: z.object({ date: calendarDateSchema, sake: sakeSchema.nullable() }) },
    },
  },
  listReviews: {
    method: 'GET',
    url: '/reviews',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({
        limit: queryNumberSchema.min(1).max(50).default(COMMUNITY_REVIEW_COUNT),
        sakeId: idSchema.optional(),
      }),
      response: { 200: z.array(reviewSchema) },
    },
  },
  reportReview: {
    method: 'POST',
    url: '/reviews/:id/reports',
    config: GUEST_ACCESS,
    schema: { params: idParamsSchema },
  },
  listShops: {
    method: 'GET',
    url: '/shops',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({ sakeId: idSchema.optional(), prefecture: prefectureQuerySchema }),
      response: { 200: z.array(shopSchema) },
    },
  },
  listBars: {
    method: 'GET',
    url: '/bars',
    config: GUEST_ACCESS,
    schema: {
      querystring: z.object({ prefecture: prefectureQuerySchema, rare: z.stringbool().optional() }),
      response: { 200: z.array(barSchema) },
    },
  },
  getReadiness: {
    method: 'POST',
    url: '/readiness',
    config: GUEST_ACCESS,
    schema: { body: readinessRequestSchema, response: { 200: readinessSchema } },
  },
} as const satisfies Record<string, Endpoint>;
