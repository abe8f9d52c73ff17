// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
      providesTags: ['ServerData'],
    }),
    getSync: build.query<GetSyncApiResponse, GetSyncApiArg>({
      query: (queryArg) => ({
        url: `/sync`,
        params: {
          since_version: queryArg.sinceVersion,
        },
      }),
      providesTags: ['ServerData'],
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg.signOutRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type CheckHealthApiResponse = /** status 200 Successful Response */ {
  [key: string]: string;
};
export type CheckHealthApiArg = void;
export type GetSyncApiResponse = /** status 200 Successful Response */ SyncResponse;
export type GetSyncApiArg = {
  sinceVersion?: number | null;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Successful Response */ VerifyResponse;
export type VerifyCodeApiArg = {
  verifyRequest: VerifyRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  signOutRequest: SignOutRequest;
};
export type FieldError = {
  field: string;
  code: string;
  detail: string;
};
export type ErrorResponse = {
  code: string;
  detail: string;
  field_errors: FieldError[];
};
export type Role = 'viewer' | 'operator' | 'owner';
export type Tier = 'none' | 'starter' | 'all_inclusive';
export type AccountState = {
  user_id: string;
  email: string;
  name: string | null;
  organization_id: number;
  organization_name: string;
  role: Role;
  tier: Tier;
  tier_expires_at: string | null;
};
export type Region = 'na' | 'eu' | 'fe';
export type StoreStatus = 'pending' | 'active' | 'revoked' | 'error' | 'uploaded';
export type StoreState = {
  id: number;
  region: Region;
  status: StoreStatus;
  last_sync_at: string | null;
  backfill_percent: number | null;
};
export type MarketplaceState = {
  id: string;
  store_id: number;
  country_code: string;
  currency: string;
  time_zone: string;
  utc_offset_minutes: number;
  today: string;
  history_start_date: string | null;
  history_end_date: string | null;
  missing_cost_count: number;
};
export type Channel = 'FBA' | 'FBM';
export type Totals = {
  date: string;
  marketplace_id: string;
  currency: string;
  channel: Channel;
  sales_amount: number;
  revenue_amount: number;
  unit_count: number;
  order_count: number;
  refund_amount: number;
  fee_amount: number;
  cost_amount: number;
  profit_amount: number;
  covered_revenue_amount: number;
  covered_refund_amount: number;
  covered_fee_amount: number;
  costed_revenue_amount: number;
  known_fee_revenue_amount: number;
  estimated_fee_amount: number;
  estimated_price_line_count: number;
};
export type HourlyTotals = {
  date: string;
  marketplace_id: string;
  currency: string;
  channel: Channel;
  sales_amount: number;
  revenue_amount: number;
  unit_count: number;
  order_count: number;
  refund_amount: number;
  fee_amount: number;
  cost_amount: number;
  profit_amount: number;
  covered_revenue_amount: number;
  covered_refund_amount: number;
  covered_fee_amount: number;
  costed_revenue_amount: number;
  known_fee_revenue_amount: number;
  estimated_fee_amount: number;
  estimated_price_line_count: number;
  hour: number;
};
export type SyncResponse = {
  server_time: string;
  version: number;
  is_incremental: boolean;
  account: AccountState;
  stores: StoreState[];
  marketplaces: MarketplaceState[];
  missing_cost_count: number;
  daily_totals: Totals[];
  partial_day_totals: Totals[];
  hourly_totals: HourlyTotals[];
};
export type CodeRequest = {
  email: string;
};
export type VerifyResponse = {
  token: string;
};
export type VerifyRequest = {
  email: string;
  code: string;
};
export type SignOutRequest = {
  is_everywhere?: boolean;
};
export const {
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useGetSyncQuery,
  useLazyGetSyncQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
} = injectedRtkApi;
