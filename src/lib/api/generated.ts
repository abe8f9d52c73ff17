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
    listBillingPlans: build.query<ListBillingPlansApiResponse, ListBillingPlansApiArg>({
      query: () => ({ url: `/billing/plans` }),
      providesTags: ['ServerData'],
    }),
    getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
      query: () => ({ url: `/billing/entitlement` }),
      providesTags: ['ServerData'],
    }),
    getPurchasePage: build.query<GetPurchasePageApiResponse, GetPurchasePageApiArg>({
      query: (queryArg) => ({
        url: `/billing/purchase-page`,
        params: {
          tier: queryArg.tier,
          platform: queryArg.platform,
        },
      }),
      providesTags: ['ServerData'],
    }),
    restorePurchases: build.mutation<RestorePurchasesApiResponse, RestorePurchasesApiArg>({
      query: (queryArg) => ({
        url: `/billing/restore`,
        method: 'POST',
        body: queryArg.restoreRequest,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/account` }),
      providesTags: ['ServerData'],
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/account`,
        method: 'PUT',
        body: queryArg.profileUpdate,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/account/deletion`,
        method: 'POST',
        body: queryArg.accountDeletionRequest,
      }),
    }),
    acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
      query: (queryArg) => ({
        url: `/account/invitations/${encodeURIComponent(String(queryArg.invitationId))}/accept`,
        method: 'POST',
      }),
    }),
    declineInvitation: build.mutation<DeclineInvitationApiResponse, DeclineInvitationApiArg>({
      query: (queryArg) => ({
        url: `/account/invitations/${encodeURIComponent(String(queryArg.invitationId))}/decline`,
        method: 'POST',
      }),
    }),
    updateOrganization: build.mutation<UpdateOrganizationApiResponse, UpdateOrganizationApiArg>({
      query: (queryArg) => ({
        url: `/organization`,
        method: 'PUT',
        body: queryArg.organizationUpdate,
      }),
    }),
    leaveOrganization: build.mutation<LeaveOrganizationApiResponse, LeaveOrganizationApiArg>({
      query: () => ({ url: `/organization/leave`, method: 'POST' }),
    }),
    exportOrganization: build.query<ExportOrganizationApiResponse, ExportOrganizationApiArg>({
      query: () => ({ url: `/organization/export` }),
      providesTags: ['ServerData'],
    }),
    getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
      query: () => ({ url: `/team` }),
      providesTags: ['ServerData'],
    }),
    inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
      query: (queryArg) => ({
        url: `/team/invitations`,
        method: 'POST',
        body: queryArg.invitationRequest,
      }),
    }),
    resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
      query: (queryArg) => ({
        url: `/team/invitations/${encodeURIComponent(String(queryArg.invitationId))}/resend`,
        method: 'POST',
      }),
    }),
    revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
      query: (queryArg) => ({
        url: `/team/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
        method: 'DELETE',
      }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({
        url: `/team/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
        body: queryArg.memberUpdate,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/team/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    connectStore: build.mutation<ConnectStoreApiResponse, ConnectStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/connect`,
        method: 'POST',
        body: queryArg.connectStoreRequest,
      }),
    }),
    confirmStore: build.mutation<ConfirmStoreApiResponse, ConfirmStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/confirm`,
        method: 'POST',
        body: queryArg.confirmStoreRequest,
      }),
    }),
    listStores: build.query<ListStoresApiResponse, ListStoresApiArg>({
      query: () => ({ url: `/stores` }),
      providesTags: ['ServerData'],
    }),
    getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    disconnectStore: build.mutation<DisconnectStoreApiResponse, DisconnectStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}`,
        method: 'DELETE',
        params: {
          delete_data: queryArg.deleteData,
        },
      }),
    }),
    syncStore: build.mutation<SyncStoreApiResponse, SyncStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/sync`,
        method: 'POST',
      }),
    }),
    listSuppliers: build.query<ListSuppliersApiResponse, ListSuppliersApiArg>({
      query: () => ({ url: `/suppliers` }),
      providesTags: ['ServerData'],
    }),
    createSupplier: build.mutation<CreateSupplierApiResponse, CreateSupplierApiArg>({
      query: (queryArg) => ({
        url: `/suppliers`,
        method: 'POST',
        body: queryArg.supplierCreation,
      }),
    }),
    updateSupplier: build.mutation<UpdateSupplierApiResponse, UpdateSupplierApiArg>({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.supplierId))}`,
        method: 'PUT',
        body: queryArg.supplierUpdate,
      }),
    }),
    deleteSupplier: build.mutation<DeleteSupplierApiResponse, DeleteSupplierApiArg>({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.supplierId))}`,
        method: 'DELETE',
      }),
    }),
    getRestockSuggestions: build.query<
      GetRestockSuggestionsApiResponse,
      GetRestockSuggestionsApiArg
    >({
      query: (queryArg) => ({
        url: `/restock-suggestions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          supplier_id: queryArg.supplierId,
          currency: queryArg.currency,
          budget_amount: queryArg.budgetAmount,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listPurchasePlans: build.query<ListPurchasePlansApiResponse, ListPurchasePlansApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          is_open: queryArg.isOpen,
          supplier_id: queryArg.supplierId,
          product_id: queryArg.productId,
          pool: queryArg.pool,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createPurchasePlans: build.mutation<CreatePurchasePlansApiResponse, CreatePurchasePlansApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans`,
        method: 'POST',
        body: queryArg.planBatchCreation,
      }),
    }),
    createSuggestedPlans: build.mutation<
      CreateSuggestedPlansApiResponse,
      CreateSuggestedPlansApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-plans/from-suggestions`,
        method: 'POST',
        body: queryArg.suggestedPlansCreation,
      }),
    }),
    getPurchasePlan: build.query<GetPurchasePlanApiResponse, GetPurchasePlanApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updatePurchasePlan: build.mutation<UpdatePurchasePlanApiResponse, UpdatePurchasePlanApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'PUT',
        body: queryArg.planUpdate,
      }),
    }),
    deletePurchasePlan: build.mutation<DeletePurchasePlanApiResponse, DeletePurchasePlanApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'DELETE',
      }),
    }),
    receivePurchasePlan: build.mutation<ReceivePurchasePlanApiResponse, ReceivePurchasePlanApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}/receipt`,
        method: 'POST',
        body: queryArg.planReceipt,
      }),
    }),
    addPlanLine: build.mutation<AddPlanLineApiResponse, AddPlanLineApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}/lines`,
        method: 'POST',
        body: queryArg.planLineCreation,
      }),
    }),
    updatePlanLine: build.mutation<UpdatePlanLineApiResponse, UpdatePlanLineApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}/lines/${encodeURIComponent(String(queryArg.productId))}/${encodeURIComponent(String(queryArg.pool))}`,
        method: 'PUT',
        body: queryArg.planLineUpdate,
      }),
    }),
    deletePlanLine: build.mutation<DeletePlanLineApiResponse, DeletePlanLineApiArg>({
      query: (queryArg) => ({
        url: `/purchase-plans/${encodeURIComponent(String(queryArg.planId))}/lines/${encodeURIComponent(String(queryArg.productId))}/${encodeURIComponent(String(queryArg.pool))}`,
        method: 'DELETE',
      }),
    }),
    exportPurchasePlan: build.query<ExportPurchasePlanApiResponse, ExportPurchasePlanApiArg>({
      query: (queryArg) => ({
        url: `/exports/purchase-plans/${encodeURIComponent(String(queryArg.planId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    getDeliveryRecord: build.query<GetDeliveryRecordApiResponse, GetDeliveryRecordApiArg>({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.supplierId))}/delivery-record`,
      }),
      providesTags: ['ServerData'],
    }),
    uploadProductFile: build.mutation<UploadProductFileApiResponse, UploadProductFileApiArg>({
      query: (queryArg) => ({
        url: `/imports/products`,
        method: 'POST',
        body: queryArg.productUploadFields,
      }),
    }),
    listProductImports: build.query<ListProductImportsApiResponse, ListProductImportsApiArg>({
      query: () => ({ url: `/product-imports` }),
      providesTags: ['ServerData'],
    }),
    applyProductImport: build.mutation<ApplyProductImportApiResponse, ApplyProductImportApiArg>({
      query: (queryArg) => ({
        url: `/product-imports/${encodeURIComponent(String(queryArg.productImportId))}/apply`,
        method: 'POST',
        body: queryArg.productImportApplication,
      }),
    }),
    undoProductImport: build.mutation<UndoProductImportApiResponse, UndoProductImportApiArg>({
      query: (queryArg) => ({
        url: `/product-imports/${encodeURIComponent(String(queryArg.productImportId))}/undo`,
        method: 'POST',
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: (queryArg) => ({
        url: `/products`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          supplier_id: queryArg.supplierId,
          is_cost_missing: queryArg.isCostMissing,
          sort: queryArg.sort,
          direction: queryArg.direction,
          currency: queryArg.currency,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listMissingCosts: build.query<ListMissingCostsApiResponse, ListMissingCostsApiArg>({
      query: (queryArg) => ({
        url: `/missing-costs`,
        params: {
          currency: queryArg.currency,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.productId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.productId))}`,
        method: 'PUT',
        body: queryArg.productUpdate,
      }),
    }),
    getProductSales: build.query<GetProductSalesApiResponse, GetProductSalesApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.productId))}/sales`,
      }),
      providesTags: ['ServerData'],
    }),
    exportProducts: build.query<ExportProductsApiResponse, ExportProductsApiArg>({
      query: () => ({ url: `/exports/products` }),
      providesTags: ['ServerData'],
    }),
    exportOrders: build.query<ExportOrdersApiResponse, ExportOrdersApiArg>({
      query: (queryArg) => ({
        url: `/exports/orders`,
        params: {
          marketplace_id: queryArg.marketplaceId,
          currency: queryArg.currency,
          channel: queryArg.channel,
          status: queryArg.status,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          product_id: queryArg.productId,
          buyer_key: queryArg.buyerKey,
          has_buyer_key: queryArg.hasBuyerKey,
          search: queryArg.search,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listFeedbackCampaigns: build.query<
      ListFeedbackCampaignsApiResponse,
      ListFeedbackCampaignsApiArg
    >({
      query: () => ({ url: `/feedback-campaigns` }),
      providesTags: ['ServerData'],
    }),
    createFeedbackCampaign: build.mutation<
      CreateFeedbackCampaignApiResponse,
      CreateFeedbackCampaignApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback-campaigns`,
        method: 'POST',
        body: queryArg.feedbackCampaignCreation,
      }),
    }),
    sendFeedbackTestMail: build.mutation<
      SendFeedbackTestMailApiResponse,
      SendFeedbackTestMailApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback-campaigns/test-mails`,
        method: 'POST',
        body: queryArg.feedbackTemplate,
      }),
    }),
    updateFeedbackCampaign: build.mutation<
      UpdateFeedbackCampaignApiResponse,
      UpdateFeedbackCampaignApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback-campaigns/${encodeURIComponent(String(queryArg.campaignId))}`,
        method: 'PUT',
        body: queryArg.feedbackCampaignUpdate,
      }),
    }),
    deleteFeedbackCampaign: build.mutation<
      DeleteFeedbackCampaignApiResponse,
      DeleteFeedbackCampaignApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback-campaigns/${encodeURIComponent(String(queryArg.campaignId))}`,
        method: 'DELETE',
      }),
    }),
    getFeedbackCoverage: build.query<GetFeedbackCoverageApiResponse, GetFeedbackCoverageApiArg>({
      query: (queryArg) => ({
        url: `/feedback-campaigns/${encodeURIComponent(String(queryArg.campaignId))}/coverage`,
      }),
      providesTags: ['ServerData'],
    }),
    setFeedbackActivation: build.mutation<
      SetFeedbackActivationApiResponse,
      SetFeedbackActivationApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback-campaigns/${encodeURIComponent(String(queryArg.campaignId))}/activation`,
        method: 'PUT',
        body: queryArg.feedbackActivation,
      }),
    }),
    listFeedbackSends: build.query<ListFeedbackSendsApiResponse, ListFeedbackSendsApiArg>({
      query: (queryArg) => ({
        url: `/feedback-campaigns/${encodeURIComponent(String(queryArg.campaignId))}/sends`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listStock: build.query<ListStockApiResponse, ListStockApiArg>({
      query: (queryArg) => ({
        url: `/inventory`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          search: queryArg.search,
          channel: queryArg.channel,
          supplier_id: queryArg.supplierId,
          brand: queryArg.brand,
          urgency: queryArg.urgency,
          is_at_risk: queryArg.isAtRisk,
          is_lead_time_set: queryArg.isLeadTimeSet,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getInventorySummary: build.query<GetInventorySummaryApiResponse, GetInventorySummaryApiArg>({
      query: (queryArg) => ({
        url: `/inventory/summary`,
        params: {
          marketplace_id: queryArg.marketplaceId,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listRunOuts: build.query<ListRunOutsApiResponse, ListRunOutsApiArg>({
      query: (queryArg) => ({
        url: `/inventory/timeline`,
        params: {
          sales_percent: queryArg.salesPercent,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          search: queryArg.search,
          channel: queryArg.channel,
          supplier_id: queryArg.supplierId,
          brand: queryArg.brand,
          urgency: queryArg.urgency,
          is_at_risk: queryArg.isAtRisk,
          is_lead_time_set: queryArg.isLeadTimeSet,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listLostSales: build.query<ListLostSalesApiResponse, ListLostSalesApiArg>({
      query: (queryArg) => ({
        url: `/inventory/lost-sales`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          day_count: queryArg.dayCount,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getInventoryValue: build.query<GetInventoryValueApiResponse, GetInventoryValueApiArg>({
      query: (queryArg) => ({
        url: `/inventory/value`,
        params: {
          marketplace_id: queryArg.marketplaceId,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getProductForecast: build.query<GetProductForecastApiResponse, GetProductForecastApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.productId))}/forecast`,
        params: {
          sales_percent: queryArg.salesPercent,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportInventory: build.query<ExportInventoryApiResponse, ExportInventoryApiArg>({
      query: (queryArg) => ({
        url: `/exports/inventory`,
        params: {
          marketplace_id: queryArg.marketplaceId,
          search: queryArg.search,
          channel: queryArg.channel,
          supplier_id: queryArg.supplierId,
          brand: queryArg.brand,
          urgency: queryArg.urgency,
          is_at_risk: queryArg.isAtRisk,
          is_lead_time_set: queryArg.isLeadTimeSet,
        },
      }),
      providesTags: ['ServerData'],
    }),
    uploadReport: build.mutation<UploadReportApiResponse, UploadReportApiArg>({
      query: (queryArg) => ({
        url: `/imports/reports`,
        method: 'POST',
        body: queryArg.reportUploadFields,
      }),
    }),
    listReportImports: build.query<ListReportImportsApiResponse, ListReportImportsApiArg>({
      query: () => ({ url: `/imports` }),
      providesTags: ['ServerData'],
    }),
    getReportImport: build.query<GetReportImportApiResponse, GetReportImportApiArg>({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    listMarketplaces: build.query<ListMarketplacesApiResponse, ListMarketplacesApiArg>({
      query: () => ({ url: `/marketplaces` }),
      providesTags: ['ServerData'],
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          currency: queryArg.currency,
          channel: queryArg.channel,
          status: queryArg.status,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          product_id: queryArg.productId,
          buyer_key: queryArg.buyerKey,
          has_buyer_key: queryArg.hasBuyerKey,
          search: queryArg.search,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({ url: `/notifications/settings` }),
      providesTags: ['ServerData'],
    }),
    updateNotificationSettings: build.mutation<
      UpdateNotificationSettingsApiResponse,
      UpdateNotificationSettingsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/settings`,
        method: 'PUT',
        body: queryArg.notificationSettingsUpdate,
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/notifications/device`,
        method: 'PUT',
        body: queryArg.deviceRegistration,
      }),
    }),
    listRanking: build.query<ListRankingApiResponse, ListRankingApiArg>({
      query: (queryArg) => ({
        url: `/analytics/rankings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
          dimension: queryArg.dimension,
          sort: queryArg.sort,
          direction: queryArg.direction,
          parent_dimension: queryArg.parentDimension,
          parent_key: queryArg.parentKey,
          search: queryArg.search,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getRankingDetail: build.query<GetRankingDetailApiResponse, GetRankingDetailApiArg>({
      query: (queryArg) => ({
        url: `/analytics/ranking-detail`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
          dimension: queryArg.dimension,
          key: queryArg.key,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listTopProducts: build.query<ListTopProductsApiResponse, ListTopProductsApiArg>({
      query: (queryArg) => ({
        url: `/analytics/top-products`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listRefundRates: build.query<ListRefundRatesApiResponse, ListRefundRatesApiArg>({
      query: (queryArg) => ({
        url: `/analytics/refunds`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getProfitChange: build.query<GetProfitChangeApiResponse, GetProfitChangeApiArg>({
      query: (queryArg) => ({
        url: `/analytics/profit-change`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
          part: queryArg.part,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportRanking: build.query<ExportRankingApiResponse, ExportRankingApiArg>({
      query: (queryArg) => ({
        url: `/exports/rankings`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
          dimension: queryArg.dimension,
          sort: queryArg.sort,
          direction: queryArg.direction,
          parent_dimension: queryArg.parentDimension,
          parent_key: queryArg.parentKey,
          search: queryArg.search,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportRefundRates: build.query<ExportRefundRatesApiResponse, ExportRefundRatesApiArg>({
      query: (queryArg) => ({
        url: `/exports/refunds`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
          channel: queryArg.channel,
          is_comparison_partial: queryArg.isComparisonPartial,
        },
      }),
      providesTags: ['ServerData'],
    }),
    connectAds: build.mutation<ConnectAdsApiResponse, ConnectAdsApiArg>({
      query: (queryArg) => ({
        url: `/ads/connect`,
        method: 'POST',
        body: queryArg.connectAdsRequest,
      }),
    }),
    confirmAds: build.mutation<ConfirmAdsApiResponse, ConfirmAdsApiArg>({
      query: (queryArg) => ({
        url: `/ads/confirm`,
        method: 'POST',
        body: queryArg.confirmStoreRequest,
      }),
    }),
    listAdConnections: build.query<ListAdConnectionsApiResponse, ListAdConnectionsApiArg>({
      query: () => ({ url: `/ads/connections` }),
      providesTags: ['ServerData'],
    }),
    disconnectAds: build.mutation<DisconnectAdsApiResponse, DisconnectAdsApiArg>({
      query: (queryArg) => ({
        url: `/ads/connections/${encodeURIComponent(String(queryArg.storeId))}`,
        method: 'DELETE',
      }),
    }),
    getAdSummary: build.query<GetAdSummaryApiResponse, GetAdSummaryApiArg>({
      query: (queryArg) => ({
        url: `/ads/summary`,
        params: {
          campaign_id: queryArg.campaignId,
          keyword_id: queryArg.keywordId,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          comparison_start_date: queryArg.comparisonStartDate,
          comparison_end_date: queryArg.comparisonEndDate,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listAdRows: build.query<ListAdRowsApiResponse, ListAdRowsApiArg>({
      query: (queryArg) => ({
        url: `/ads/rows`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          campaign_id: queryArg.campaignId,
          keyword_id: queryArg.keywordId,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          level: queryArg.level,
          is_wasted: queryArg.isWasted,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportAdRows: build.query<ExportAdRowsApiResponse, ExportAdRowsApiArg>({
      query: (queryArg) => ({
        url: `/exports/ads`,
        params: {
          campaign_id: queryArg.campaignId,
          keyword_id: queryArg.keywordId,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          level: queryArg.level,
          is_wasted: queryArg.isWasted,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listAttentionItems: build.query<ListAttentionItemsApiResponse, ListAttentionItemsApiArg>({
      query: (queryArg) => ({
        url: `/attention`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          is_snoozed: queryArg.isSnoozed,
        },
      }),
      providesTags: ['ServerData'],
    }),
    snoozeAttentionItem: build.mutation<SnoozeAttentionItemApiResponse, SnoozeAttentionItemApiArg>({
      query: (queryArg) => ({
        url: `/attention/snoozes/${encodeURIComponent(String(queryArg.itemKey))}`,
        method: 'PUT',
        body: queryArg.snoozeRequest,
      }),
    }),
    restoreAttentionItem: build.mutation<
      RestoreAttentionItemApiResponse,
      RestoreAttentionItemApiArg
    >({
      query: (queryArg) => ({
        url: `/attention/snoozes/${encodeURIComponent(String(queryArg.itemKey))}`,
        method: 'DELETE',
      }),
    }),
    listStrategies: build.query<ListStrategiesApiResponse, ListStrategiesApiArg>({
      query: () => ({ url: `/strategies` }),
      providesTags: ['ServerData'],
    }),
    createStrategy: build.mutation<CreateStrategyApiResponse, CreateStrategyApiArg>({
      query: (queryArg) => ({
        url: `/strategies`,
        method: 'POST',
        body: queryArg.strategyCreation,
      }),
    }),
    updateStrategy: build.mutation<UpdateStrategyApiResponse, UpdateStrategyApiArg>({
      query: (queryArg) => ({
        url: `/strategies/${encodeURIComponent(String(queryArg.strategyId))}`,
        method: 'PUT',
        body: queryArg.strategyUpdate,
      }),
    }),
    deleteStrategy: build.mutation<DeleteStrategyApiResponse, DeleteStrategyApiArg>({
      query: (queryArg) => ({
        url: `/strategies/${encodeURIComponent(String(queryArg.strategyId))}`,
        method: 'DELETE',
      }),
    }),
    getRepricerOverview: build.query<GetRepricerOverviewApiResponse, GetRepricerOverviewApiArg>({
      query: () => ({ url: `/repricer` }),
      providesTags: ['ServerData'],
    }),
    setRepricerPause: build.mutation<SetRepricerPauseApiResponse, SetRepricerPauseApiArg>({
      query: (queryArg) => ({
        url: `/repricer/pause`,
        method: 'PUT',
        body: queryArg.repricerPause,
      }),
    }),
    toggleRepricing: build.mutation<ToggleRepricingApiResponse, ToggleRepricingApiArg>({
      query: (queryArg) => ({
        url: `/repricer/toggles`,
        method: 'PUT',
        body: queryArg.repricingToggle,
      }),
    }),
    keepBestSellers: build.mutation<KeepBestSellersApiResponse, KeepBestSellersApiArg>({
      query: () => ({ url: `/repricer/keep-best-sellers`, method: 'POST' }),
    }),
    assignStrategy: build.mutation<AssignStrategyApiResponse, AssignStrategyApiArg>({
      query: (queryArg) => ({
        url: `/repricer/assignments`,
        method: 'PUT',
        body: queryArg.strategyAssignment,
      }),
    }),
    previewPriceLimits: build.query<PreviewPriceLimitsApiResponse, PreviewPriceLimitsApiArg>({
      query: (queryArg) => ({
        url: `/repricer/limits/preview`,
        method: 'POST',
        body: queryArg.limitPreviewQuery,
      }),
      providesTags: ['ServerData'],
    }),
    setPriceLimits: build.mutation<SetPriceLimitsApiResponse, SetPriceLimitsApiArg>({
      query: (queryArg) => ({
        url: `/repricer/limits`,
        method: 'PUT',
        body: queryArg.limitAssignment,
      }),
    }),
    listPriceChanges: build.query<ListPriceChangesApiResponse, ListPriceChangesApiArg>({
      query: (queryArg) => ({
        url: `/repricer/changes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          result: queryArg.result,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listRepricerListings: build.query<ListRepricerListingsApiResponse, ListRepricerListingsApiArg>({
      query: (queryArg) => ({
        url: `/repricer/listings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          marketplace_id: queryArg.marketplaceId,
          search: queryArg.search,
          status: queryArg.status,
          sort: queryArg.sort,
          direction: queryArg.direction,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getListingPricing: build.query<GetListingPricingApiResponse, GetListingPricingApiArg>({
      query: (queryArg) => ({
        url: `/repricer/listings/${encodeURIComponent(String(queryArg.productId))}/${encodeURIComponent(String(queryArg.marketplaceId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updateListingPricing: build.mutation<
      UpdateListingPricingApiResponse,
      UpdateListingPricingApiArg
    >({
      query: (queryArg) => ({
        url: `/repricer/listings/${encodeURIComponent(String(queryArg.productId))}/${encodeURIComponent(String(queryArg.marketplaceId))}`,
        method: 'PUT',
        body: queryArg.listingPricingUpdate,
      }),
    }),
    getPricePreview: build.query<GetPricePreviewApiResponse, GetPricePreviewApiArg>({
      query: (queryArg) => ({
        url: `/repricer/listings/${encodeURIComponent(String(queryArg.productId))}/${encodeURIComponent(String(queryArg.marketplaceId))}/preview`,
        params: {
          strategy_id: queryArg.strategyId,
          min_price: queryArg.minPrice,
          max_price: queryArg.maxPrice,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getProfitAndLoss: build.query<GetProfitAndLossApiResponse, GetProfitAndLossApiArg>({
      query: (queryArg) => ({
        url: `/profit-and-loss`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportProfitAndLoss: build.query<ExportProfitAndLossApiResponse, ExportProfitAndLossApiArg>({
      query: (queryArg) => ({
        url: `/exports/profit-and-loss`,
        params: {
          currency: queryArg.currency,
          marketplace_id: queryArg.marketplaceId,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listExpenses: build.query<ListExpensesApiResponse, ListExpensesApiArg>({
      query: () => ({ url: `/expenses` }),
      providesTags: ['ServerData'],
    }),
    createExpense: build.mutation<CreateExpenseApiResponse, CreateExpenseApiArg>({
      query: (queryArg) => ({
        url: `/expenses`,
        method: 'POST',
        body: queryArg.expenseCreation,
      }),
    }),
    updateExpense: build.mutation<UpdateExpenseApiResponse, UpdateExpenseApiArg>({
      query: (queryArg) => ({
        url: `/expenses/${encodeURIComponent(String(queryArg.expenseId))}`,
        method: 'PUT',
        body: queryArg.expenseUpdate,
      }),
    }),
    deleteExpense: build.mutation<DeleteExpenseApiResponse, DeleteExpenseApiArg>({
      query: (queryArg) => ({
        url: `/expenses/${encodeURIComponent(String(queryArg.expenseId))}`,
        method: 'DELETE',
      }),
    }),
    scanCode: build.mutation<ScanCodeApiResponse, ScanCodeApiArg>({
      query: (queryArg) => ({
        url: `/scout/lookup`,
        method: 'GET',
        params: {
          code: queryArg.code,
          symbology: queryArg.symbology,
          marketplace_id: queryArg.marketplaceId,
        },
      }),
    }),
    getScoutAllowance: build.query<GetScoutAllowanceApiResponse, GetScoutAllowanceApiArg>({
      query: () => ({ url: `/scout/allowance` }),
      providesTags: ['ServerData'],
    }),
    getScoutProduct: build.query<GetScoutProductApiResponse, GetScoutProductApiArg>({
      query: (queryArg) => ({
        url: `/scout/products/${encodeURIComponent(String(queryArg.scoutProductId))}`,
      }),
      providesTags: ['ServerData'],
    }),
    listScoutItems: build.query<ListScoutItemsApiResponse, ListScoutItemsApiArg>({
      query: (queryArg) => ({
        url: `/scout/items`,
        params: {
          is_favourite: queryArg.isFavourite,
        },
      }),
      providesTags: ['ServerData'],
    }),
    saveScoutItem: build.mutation<SaveScoutItemApiResponse, SaveScoutItemApiArg>({
      query: (queryArg) => ({
        url: `/scout/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'PUT',
        body: queryArg.scoutItemUpdate,
      }),
    }),
    saveScoutAssumptions: build.mutation<
      SaveScoutAssumptionsApiResponse,
      SaveScoutAssumptionsApiArg
    >({
      query: (queryArg) => ({
        url: `/scout/assumptions/${encodeURIComponent(String(queryArg.marketplaceId))}`,
        method: 'PUT',
        body: queryArg.scoutAssumptionsUpdate,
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
export type ListBillingPlansApiResponse = /** status 200 Successful Response */ BillingPlans;
export type ListBillingPlansApiArg = void;
export type GetEntitlementApiResponse = /** status 200 Successful Response */ Entitlement;
export type GetEntitlementApiArg = void;
export type GetPurchasePageApiResponse = /** status 200 Successful Response */ PurchasePage;
export type GetPurchasePageApiArg = {
  tier: PaidTier;
  platform: PurchasePlatform;
};
export type RestorePurchasesApiResponse = /** status 200 Successful Response */ Entitlement;
export type RestorePurchasesApiArg = {
  restoreRequest: RestoreRequest;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = unknown;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletionRequest: AccountDeletionRequest;
};
export type AcceptInvitationApiResponse = /** status 200 Successful Response */ AcceptedInvitation;
export type AcceptInvitationApiArg = {
  invitationId: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  invitationId: string;
};
export type UpdateOrganizationApiResponse = unknown;
export type UpdateOrganizationApiArg = {
  organizationUpdate: OrganizationUpdate;
};
export type LeaveOrganizationApiResponse = unknown;
export type LeaveOrganizationApiArg = void;
export type ExportOrganizationApiResponse = unknown;
export type ExportOrganizationApiArg = void;
export type GetTeamApiResponse = /** status 200 Successful Response */ Team;
export type GetTeamApiArg = void;
export type InviteMemberApiResponse = unknown;
export type InviteMemberApiArg = {
  invitationRequest: InvitationRequest;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  invitationId: string;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  invitationId: string;
};
export type UpdateMemberApiResponse = unknown;
export type UpdateMemberApiArg = {
  userId: string;
  memberUpdate: MemberUpdate;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  userId: string;
};
export type ConnectStoreApiResponse = /** status 200 Successful Response */ ConnectStoreResponse;
export type ConnectStoreApiArg = {
  connectStoreRequest: ConnectStoreRequest;
};
export type ConfirmStoreApiResponse = /** status 200 Successful Response */ StoreResponse;
export type ConfirmStoreApiArg = {
  confirmStoreRequest: ConfirmStoreRequest;
};
export type ListStoresApiResponse = /** status 200 Successful Response */ StoreListResponse;
export type ListStoresApiArg = void;
export type GetStoreApiResponse = /** status 200 Successful Response */ StoreResponse;
export type GetStoreApiArg = {
  storeId: number;
};
export type DisconnectStoreApiResponse = unknown;
export type DisconnectStoreApiArg = {
  storeId: number;
  deleteData?: boolean;
};
export type SyncStoreApiResponse = /** status 202 Successful Response */ StoreResponse;
export type SyncStoreApiArg = {
  storeId: number;
};
export type ListSuppliersApiResponse = /** status 200 Successful Response */ SupplierList;
export type ListSuppliersApiArg = void;
export type CreateSupplierApiResponse = /** status 201 Successful Response */ SupplierDetail;
export type CreateSupplierApiArg = {
  supplierCreation: SupplierCreation;
};
export type UpdateSupplierApiResponse = /** status 200 Successful Response */ SupplierDetail;
export type UpdateSupplierApiArg = {
  supplierId: string;
  supplierUpdate: SupplierUpdate;
};
export type DeleteSupplierApiResponse = unknown;
export type DeleteSupplierApiArg = {
  supplierId: string;
};
export type GetRestockSuggestionsApiResponse =
  /** status 200 Successful Response */ RestockSuggestions;
export type GetRestockSuggestionsApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  supplierId?: string | null;
  /** Default: the first of `currencies`. */
  currency?: string | null;
  budgetAmount?: number | null;
  /** The order within each plan. */
  sort?: RestockSort;
  direction?: 'asc' | 'desc';
};
export type ListPurchasePlansApiResponse = /** status 200 Successful Response */ PlanPage;
export type ListPurchasePlansApiArg = {
  cursor?: string | null;
  limit?: number;
  isOpen?: boolean;
  supplierId?: string | null;
  productId?: number | null;
  /** Narrows `product_id` to one pool. */
  pool?: string | null;
  sort?: PlanSort;
  direction?: 'asc' | 'desc';
};
export type CreatePurchasePlansApiResponse = /** status 201 Successful Response */ CreatedPlans;
export type CreatePurchasePlansApiArg = {
  planBatchCreation: PlanBatchCreation;
};
export type CreateSuggestedPlansApiResponse = /** status 201 Successful Response */ CreatedPlans;
export type CreateSuggestedPlansApiArg = {
  suggestedPlansCreation: SuggestedPlansCreation;
};
export type GetPurchasePlanApiResponse = /** status 200 Successful Response */ PlanDetail;
export type GetPurchasePlanApiArg = {
  planId: string;
};
export type UpdatePurchasePlanApiResponse = unknown;
export type UpdatePurchasePlanApiArg = {
  planId: string;
  planUpdate: PlanUpdate;
};
export type DeletePurchasePlanApiResponse = unknown;
export type DeletePurchasePlanApiArg = {
  planId: string;
};
export type ReceivePurchasePlanApiResponse = unknown;
export type ReceivePurchasePlanApiArg = {
  planId: string;
  planReceipt: PlanReceipt;
};
export type AddPlanLineApiResponse = unknown;
export type AddPlanLineApiArg = {
  planId: string;
  planLineCreation: PlanLineCreation;
};
export type UpdatePlanLineApiResponse = unknown;
export type UpdatePlanLineApiArg = {
  planId: string;
  productId: number;
  pool: string;
  planLineUpdate: PlanLineUpdate;
};
export type DeletePlanLineApiResponse = unknown;
export type DeletePlanLineApiArg = {
  planId: string;
  productId: number;
  pool: string;
};
export type ExportPurchasePlanApiResponse = unknown;
export type ExportPurchasePlanApiArg = {
  planId: string;
};
export type GetDeliveryRecordApiResponse = /** status 200 Successful Response */ DeliveryRecord;
export type GetDeliveryRecordApiArg = {
  supplierId: string;
};
export type UploadProductFileApiResponse =
  /** status 200 Successful Response */ ProductImportPreview;
export type UploadProductFileApiArg = {
  productUploadFields: {
    currency: string;
    column_mapping?: string | null;
    file: Blob;
  };
};
export type ListProductImportsApiResponse = /** status 200 Successful Response */ ProductImportList;
export type ListProductImportsApiArg = void;
export type ApplyProductImportApiResponse =
  /** status 200 Successful Response */ ProductImportSummary;
export type ApplyProductImportApiArg = {
  productImportId: string;
  productImportApplication: ProductImportApplication;
};
export type UndoProductImportApiResponse =
  /** status 200 Successful Response */ ProductImportSummary;
export type UndoProductImportApiArg = {
  productImportId: string;
};
export type ListProductsApiResponse = /** status 200 Successful Response */ ProductPage;
export type ListProductsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
  supplierId?: string | null;
  isCostMissing?: boolean;
  sort?: ProductSort;
  direction?: 'asc' | 'desc';
  /** Of the cost that `unit_cost` sorts by. */
  currency?: string | null;
};
export type ListMissingCostsApiResponse = /** status 200 Successful Response */ MissingCosts;
export type ListMissingCostsApiArg = {
  currency: string;
  limit?: number;
};
export type GetProductApiResponse = /** status 200 Successful Response */ ProductDetail;
export type GetProductApiArg = {
  productId: number;
};
export type UpdateProductApiResponse = /** status 200 Successful Response */ ProductDetail;
export type UpdateProductApiArg = {
  productId: number;
  productUpdate: ProductUpdate;
};
export type GetProductSalesApiResponse = /** status 200 Successful Response */ ProductSalesHistory;
export type GetProductSalesApiArg = {
  productId: number;
};
export type ExportProductsApiResponse = unknown;
export type ExportProductsApiArg = void;
export type ExportOrdersApiResponse = unknown;
export type ExportOrdersApiArg = {
  marketplaceId?: string | null;
  currency?: string | null;
  channel?: Channel | null;
  status?: OrderStatus | null;
  startDate?: string | null;
  endDate?: string | null;
  productId?: number | null;
  buyerKey?: string | null;
  hasBuyerKey?: boolean | null;
  search?: string | null;
};
export type ListFeedbackCampaignsApiResponse =
  /** status 200 Successful Response */ FeedbackCampaignList;
export type ListFeedbackCampaignsApiArg = void;
export type CreateFeedbackCampaignApiResponse =
  /** status 201 Successful Response */ FeedbackCampaignDetail;
export type CreateFeedbackCampaignApiArg = {
  feedbackCampaignCreation: FeedbackCampaignCreation;
};
export type SendFeedbackTestMailApiResponse = unknown;
export type SendFeedbackTestMailApiArg = {
  feedbackTemplate: FeedbackTemplate;
};
export type UpdateFeedbackCampaignApiResponse =
  /** status 200 Successful Response */ FeedbackCampaignDetail;
export type UpdateFeedbackCampaignApiArg = {
  campaignId: string;
  feedbackCampaignUpdate: FeedbackCampaignUpdate;
};
export type DeleteFeedbackCampaignApiResponse = unknown;
export type DeleteFeedbackCampaignApiArg = {
  campaignId: string;
};
export type GetFeedbackCoverageApiResponse = /** status 200 Successful Response */ FeedbackCoverage;
export type GetFeedbackCoverageApiArg = {
  campaignId: string;
};
export type SetFeedbackActivationApiResponse = unknown;
export type SetFeedbackActivationApiArg = {
  campaignId: string;
  feedbackActivation: FeedbackActivation;
};
export type ListFeedbackSendsApiResponse = /** status 200 Successful Response */ FeedbackSendPage;
export type ListFeedbackSendsApiArg = {
  campaignId: string;
  cursor?: string | null;
  limit?: number;
  status: FeedbackStatus;
  sort?: 'date' | 'order' | 'result';
  direction?: 'asc' | 'desc';
};
export type ListStockApiResponse = /** status 200 Successful Response */ StockPage;
export type ListStockApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  search?: string;
  channel?: Channel | null;
  supplierId?: string | null;
  brand?: string | null;
  urgency?: Urgency | null;
  isAtRisk?: boolean | null;
  isLeadTimeSet?: boolean | null;
  sort?: StockSort;
  direction?: 'asc' | 'desc';
};
export type GetInventorySummaryApiResponse = /** status 200 Successful Response */ InventorySummary;
export type GetInventorySummaryApiArg = {
  marketplaceId?: string | null;
};
export type ListRunOutsApiResponse = /** status 200 Successful Response */ RunOutTimeline;
export type ListRunOutsApiArg = {
  /** The what-if sales rate, in percent of the real one. */
  salesPercent?: number;
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  search?: string;
  channel?: Channel | null;
  supplierId?: string | null;
  brand?: string | null;
  urgency?: Urgency | null;
  isAtRisk?: boolean | null;
  isLeadTimeSet?: boolean | null;
  sort?: RunOutSort;
  direction?: 'asc' | 'desc';
};
export type ListLostSalesApiResponse = /** status 200 Successful Response */ LostSalesPage;
export type ListLostSalesApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  dayCount?: LostSalesPeriod;
  sort?: StockoutSort;
  direction?: 'asc' | 'desc';
};
export type GetInventoryValueApiResponse = /** status 200 Successful Response */ InventoryValue;
export type GetInventoryValueApiArg = {
  marketplaceId?: string | null;
};
export type GetProductForecastApiResponse = /** status 200 Successful Response */ ProductForecast;
export type GetProductForecastApiArg = {
  productId: number;
  /** The what-if sales rate, in percent of the real one. */
  salesPercent?: number;
};
export type ExportInventoryApiResponse = unknown;
export type ExportInventoryApiArg = {
  marketplaceId?: string | null;
  search?: string;
  channel?: Channel | null;
  supplierId?: string | null;
  brand?: string | null;
  urgency?: Urgency | null;
  isAtRisk?: boolean | null;
  isLeadTimeSet?: boolean | null;
};
export type UploadReportApiResponse = /** status 202 Successful Response */ ReportImportResponse;
export type UploadReportApiArg = {
  reportUploadFields: {
    marketplace_id?: string | null;
    modified_at?: string | null;
    file: Blob;
  };
};
export type ListReportImportsApiResponse =
  /** status 200 Successful Response */ ReportImportResponse[];
export type ListReportImportsApiArg = void;
export type GetReportImportApiResponse = /** status 200 Successful Response */ ReportImportResponse;
export type GetReportImportApiArg = {
  importId: string;
};
export type ListMarketplacesApiResponse =
  /** status 200 Successful Response */ SupportedMarketplace[];
export type ListMarketplacesApiArg = void;
export type ListOrdersApiResponse = /** status 200 Successful Response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  currency?: string | null;
  channel?: Channel | null;
  status?: OrderStatus | null;
  startDate?: string | null;
  endDate?: string | null;
  productId?: number | null;
  buyerKey?: string | null;
  hasBuyerKey?: boolean | null;
  search?: string | null;
  sort?: 'time' | 'total';
  direction?: 'asc' | 'desc';
};
export type GetOrderApiResponse = /** status 200 Successful Response */ OrderDetail;
export type GetOrderApiArg = {
  orderId: number;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  notificationSettingsUpdate: NotificationSettingsUpdate;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type ListRankingApiResponse = /** status 200 Successful Response */ RankingPage;
export type ListRankingApiArg = {
  cursor?: string | null;
  limit?: number;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
  dimension: RankingDimension;
  sort?: 'revenue' | 'units' | 'profit';
  direction?: 'asc' | 'desc';
  /** Count only the products whose brand or supplier is `parent_key`. */
  parentDimension?: ('brand' | 'supplier') | null;
  parentKey?: string;
  /** Words of a product's SKU, title or ASIN, or of a group's name. */
  search?: string | null;
};
export type GetRankingDetailApiResponse = /** status 200 Successful Response */ RankingDetail;
export type GetRankingDetailApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
  dimension: RankingDimension;
  key?: string;
};
export type ListTopProductsApiResponse = /** status 200 Successful Response */ TopProducts;
export type ListTopProductsApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
};
export type ListRefundRatesApiResponse = /** status 200 Successful Response */ RefundPage;
export type ListRefundRatesApiArg = {
  cursor?: string | null;
  limit?: number;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
  sort?: 'units' | 'rate' | 'amount';
  direction?: 'asc' | 'desc';
};
export type GetProfitChangeApiResponse = /** status 200 Successful Response */ ProfitChangePage;
export type GetProfitChangeApiArg = {
  cursor?: string | null;
  limit?: number;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate: string;
  comparisonEndDate: string;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
  /** Rank the SKUs by this part only. */
  part?: ProfitChangePart | null;
};
export type ExportRankingApiResponse = unknown;
export type ExportRankingApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
  dimension: RankingDimension;
  sort?: 'revenue' | 'units' | 'profit';
  direction?: 'asc' | 'desc';
  /** Count only the products whose brand or supplier is `parent_key`. */
  parentDimension?: ('brand' | 'supplier') | null;
  parentKey?: string;
  /** Words of a product's SKU, title or ASIN, or of a group's name. */
  search?: string | null;
};
export type ExportRefundRatesApiResponse = unknown;
export type ExportRefundRatesApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
  channel?: Channel | null;
  /** End the comparison's last day at the current local time of day. */
  isComparisonPartial?: boolean;
};
export type ConnectAdsApiResponse = /** status 200 Successful Response */ ConnectStoreResponse;
export type ConnectAdsApiArg = {
  connectAdsRequest: ConnectAdsRequest;
};
export type ConfirmAdsApiResponse = /** status 200 Successful Response */ AdConnectionList;
export type ConfirmAdsApiArg = {
  confirmStoreRequest: ConfirmStoreRequest;
};
export type ListAdConnectionsApiResponse = /** status 200 Successful Response */ AdConnectionList;
export type ListAdConnectionsApiArg = void;
export type DisconnectAdsApiResponse = unknown;
export type DisconnectAdsApiArg = {
  storeId: number;
};
export type GetAdSummaryApiResponse = /** status 200 Successful Response */ AdSummary;
export type GetAdSummaryApiArg = {
  campaignId?: string | null;
  keywordId?: string | null;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  comparisonStartDate?: string | null;
  comparisonEndDate?: string | null;
};
export type ListAdRowsApiResponse = /** status 200 Successful Response */ AdRowPage;
export type ListAdRowsApiArg = {
  cursor?: string | null;
  limit?: number;
  campaignId?: string | null;
  keywordId?: string | null;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  level: AdLevel;
  /** Keep only the rows with spend and no sales. */
  isWasted?: boolean;
  sort?: AdSortKey;
  direction?: 'asc' | 'desc';
};
export type ExportAdRowsApiResponse = /** status 200 Successful Response */ unknown;
export type ExportAdRowsApiArg = {
  campaignId?: string | null;
  keywordId?: string | null;
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
  level: AdLevel;
  /** Keep only the rows with spend and no sales. */
  isWasted?: boolean;
  sort?: AdSortKey;
  direction?: 'asc' | 'desc';
};
export type ListAttentionItemsApiResponse = /** status 200 Successful Response */ AttentionPage;
export type ListAttentionItemsApiArg = {
  cursor?: string | null;
  limit?: number;
  currency: string;
  marketplaceId?: string | null;
  isSnoozed?: boolean;
};
export type SnoozeAttentionItemApiResponse = unknown;
export type SnoozeAttentionItemApiArg = {
  itemKey: string;
  snoozeRequest: SnoozeRequest;
};
export type RestoreAttentionItemApiResponse = unknown;
export type RestoreAttentionItemApiArg = {
  itemKey: string;
};
export type ListStrategiesApiResponse = /** status 200 Successful Response */ StrategyList;
export type ListStrategiesApiArg = void;
export type CreateStrategyApiResponse = /** status 201 Successful Response */ StrategyDetail;
export type CreateStrategyApiArg = {
  strategyCreation: StrategyCreation;
};
export type UpdateStrategyApiResponse = /** status 200 Successful Response */ StrategyDetail;
export type UpdateStrategyApiArg = {
  strategyId: string;
  strategyUpdate: StrategyUpdate;
};
export type DeleteStrategyApiResponse = unknown;
export type DeleteStrategyApiArg = {
  strategyId: string;
};
export type GetRepricerOverviewApiResponse = /** status 200 Successful Response */ RepricerOverview;
export type GetRepricerOverviewApiArg = void;
export type SetRepricerPauseApiResponse = unknown;
export type SetRepricerPauseApiArg = {
  repricerPause: RepricerPause;
};
export type ToggleRepricingApiResponse = unknown;
export type ToggleRepricingApiArg = {
  repricingToggle: RepricingToggle;
};
export type KeepBestSellersApiResponse = unknown;
export type KeepBestSellersApiArg = void;
export type AssignStrategyApiResponse = unknown;
export type AssignStrategyApiArg = {
  strategyAssignment: StrategyAssignment;
};
export type PreviewPriceLimitsApiResponse = /** status 200 Successful Response */ LimitPreview;
export type PreviewPriceLimitsApiArg = {
  limitPreviewQuery: LimitPreviewQuery;
};
export type SetPriceLimitsApiResponse = unknown;
export type SetPriceLimitsApiArg = {
  limitAssignment: LimitAssignment;
};
export type ListPriceChangesApiResponse = /** status 200 Successful Response */ PriceLogPage;
export type ListPriceChangesApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  result?: PriceChangeResult | null;
  direction?: 'asc' | 'desc';
};
export type ListRepricerListingsApiResponse =
  /** status 200 Successful Response */ RepricerListingPage;
export type ListRepricerListingsApiArg = {
  cursor?: string | null;
  limit?: number;
  marketplaceId?: string | null;
  search?: string | null;
  status?: ('on' | 'off' | 'at_min' | 'failing') | null;
  sort?: 'title' | 'price' | 'min_price' | 'strategy';
  direction?: 'asc' | 'desc';
};
export type GetListingPricingApiResponse = /** status 200 Successful Response */ ListingPricing;
export type GetListingPricingApiArg = {
  productId: number;
  marketplaceId: string;
};
export type UpdateListingPricingApiResponse = /** status 200 Successful Response */ ListingPricing;
export type UpdateListingPricingApiArg = {
  productId: number;
  marketplaceId: string;
  listingPricingUpdate: ListingPricingUpdate;
};
export type GetPricePreviewApiResponse = /** status 200 Successful Response */ PricePreview;
export type GetPricePreviewApiArg = {
  productId: number;
  marketplaceId: string;
  strategyId?: string | null;
  minPrice?: number | null;
  maxPrice?: number | null;
};
export type GetProfitAndLossApiResponse = /** status 200 Successful Response */ ProfitAndLoss;
export type GetProfitAndLossApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
};
export type ExportProfitAndLossApiResponse = unknown;
export type ExportProfitAndLossApiArg = {
  currency: string;
  marketplaceId?: string | null;
  startDate: string;
  endDate: string;
};
export type ListExpensesApiResponse = /** status 200 Successful Response */ ExpenseList;
export type ListExpensesApiArg = void;
export type CreateExpenseApiResponse = /** status 201 Successful Response */ ExpenseDetail;
export type CreateExpenseApiArg = {
  expenseCreation: ExpenseCreation;
};
export type UpdateExpenseApiResponse = /** status 200 Successful Response */ ExpenseDetail;
export type UpdateExpenseApiArg = {
  expenseId: string;
  expenseUpdate: ExpenseUpdate;
};
export type DeleteExpenseApiResponse = unknown;
export type DeleteExpenseApiArg = {
  expenseId: string;
};
export type ScanCodeApiResponse = /** status 200 Successful Response */ ScoutLookup;
export type ScanCodeApiArg = {
  code: string;
  symbology?: Symbology | null;
  marketplaceId?: string | null;
};
export type GetScoutAllowanceApiResponse = /** status 200 Successful Response */ ScoutAllowance;
export type GetScoutAllowanceApiArg = void;
export type GetScoutProductApiResponse = /** status 200 Successful Response */ ScoutProductDetail;
export type GetScoutProductApiArg = {
  scoutProductId: number;
};
export type ListScoutItemsApiResponse = /** status 200 Successful Response */ ScoutItemList;
export type ListScoutItemsApiArg = {
  isFavourite?: boolean;
};
export type SaveScoutItemApiResponse = /** status 200 Successful Response */ ScoutItemState;
export type SaveScoutItemApiArg = {
  itemId: string;
  scoutItemUpdate: ScoutItemUpdate;
};
export type SaveScoutAssumptionsApiResponse = unknown;
export type SaveScoutAssumptionsApiArg = {
  marketplaceId: string;
  scoutAssumptionsUpdate: ScoutAssumptionsUpdate;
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
export type HistoryGap = {
  start_date: string;
  end_date: string;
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
  history_gaps: HistoryGap[];
  comparison_end_minute: number;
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
export type PaidTier = 'starter' | 'all_inclusive';
export type BillingPlan = {
  tier: PaidTier;
  price_amount: number;
  currency: string;
  period_months: number;
  benefits: string[];
};
export type BillingPlans = {
  plans: BillingPlan[];
  terms_url: string | null;
  privacy_url: string | null;
};
export type AppStore = 'app_store' | 'google_play';
export type SubscriptionState =
  'active' | 'grace_period' | 'on_hold' | 'paused' | 'pending' | 'expired' | 'revoked' | 'replaced';
export type SubscriptionSummary = {
  app_store: AppStore;
  tier: Tier;
  state: SubscriptionState;
  expires_at: string | null;
  auto_renews: boolean;
  manage_url: string;
};
export type Entitlement = {
  tier: Tier;
  granted_tier: Tier;
  subscription: SubscriptionSummary | null;
};
export type PurchasePage = {
  url: string;
};
export type PurchasePlatform = 'ios' | 'android' | 'web';
export type RestoreRequest = {
  order_number?: string | null;
};
export type OrganizationSummary = {
  id: number;
  name: string;
  role: Role;
  tier: Tier;
  owner_email: string;
  member_count: number;
  has_renewing_subscription: boolean;
};
export type StaffRole = 'viewer' | 'operator';
export type ReceivedInvitation = {
  id: string;
  organization_name: string;
  owner_email: string;
  role: StaffRole;
};
export type Profile = {
  email: string;
  name: string | null;
  web_url: string;
  organizations: OrganizationSummary[];
  invitations: ReceivedInvitation[];
};
export type ProfileUpdate = {
  name?: string | null;
  default_organization_id?: number | null;
};
export type AccountDeletionRequest = {
  code: string;
};
export type AcceptedInvitation = {
  organization_id: number;
};
export type OrganizationUpdate = {
  name: string;
};
export type TeamMember = {
  user_id: string;
  email: string;
  name: string | null;
  role: Role;
};
export type TeamInvitation = {
  id: string;
  email: string;
  role: StaffRole;
  sent_at: string;
  expires_at: string;
  is_expired: boolean;
};
export type Team = {
  members: TeamMember[];
  invitations: TeamInvitation[];
};
export type InvitationRequest = {
  email: string;
  role: StaffRole;
};
export type MemberUpdate = {
  role: StaffRole;
};
export type ConnectStoreResponse = {
  authorization_url: string;
};
export type StoreRenewal = {
  amazon_callback_uri: string;
  amazon_state: string;
};
export type ConnectStoreRequest = {
  region: Region;
  marketplace_id?: string | null;
  return_url: string;
  renewal?: StoreRenewal | null;
};
export type StoreErrorCode = 'application_credentials' | 'access_denied' | 'no_marketplaces';
export type StoreBackfill = {
  completed_count: number;
  total_count: number;
  has_recent_orders: boolean;
  is_complete: boolean;
};
export type StoreResponse = {
  id: number;
  region: Region;
  name: string | null;
  seller_id: string | null;
  source: 'amazon' | 'upload';
  status: StoreStatus;
  error_code: StoreErrorCode | null;
  marketplace_ids: string[];
  last_sync_at: string | null;
  reauthorization_due_at: string | null;
  backfill: StoreBackfill | null;
};
export type ConfirmStoreRequest = {
  code: string;
};
export type StoreListResponse = {
  stores: StoreResponse[];
  can_connect: boolean;
};
export type SupplierDetail = {
  id: string;
  name: string;
  default_production_days: number;
  default_lead_days: number;
  product_count: number;
  inheriting_product_count: number;
  open_plan_count: number;
};
export type SupplierList = {
  items: SupplierDetail[];
};
export type SupplierCreation = {
  id: string;
  name: string;
  default_production_days: number;
  default_lead_days: number;
};
export type SupplierUpdate = {
  name?: string | null;
  default_production_days?: number | null;
  default_lead_days?: number | null;
};
export type OmissionReason = 'over_budget' | 'missing_cost' | 'unknown_profit' | 'unprofitable';
export type SuggestedLine = {
  product_id: number;
  pool: string;
  channel: Channel;
  /** A country code or "EU", when the organization has several FBA pools. */
  pool_code: string | null;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  supplier_id: string | null;
  quantity: number;
  case_size: number | null;
  unit_cost: number | null;
  /** Computed only for a request with a budget. */
  unit_profit: number | null;
  available: number;
  days_left: number;
  is_at_risk: boolean;
  /** Set if the budget omits the line. */
  omission_reason: OmissionReason | null;
};
export type SuggestedPlan = {
  supplier_id: string | null;
  supplier_name: string | null;
  has_draft: boolean;
  line_count: number;
  total_amount: number;
  missing_cost_count: number;
};
export type RestockSuggestions = {
  /** In the order of `plans`, then omitted lines. */
  items: SuggestedLine[];
  next_cursor: string | null;
  /** Those with suggestions, most SKUs first. */
  currencies: string[];
  currency: string | null;
  budget_amount: number | null;
  total_amount: number;
  missing_cost_count: number;
  protected_profit_amount: number | null;
  /** Whether a planned line has no `unit_profit`. */
  has_unknown_profit: boolean;
  plans: SuggestedPlan[];
  omitted_count: number;
};
export type RestockSort = 'urgency' | 'title' | 'quantity' | 'cases' | 'unit_cost' | 'total';
export type PurchasePlanStatus = 'draft' | 'ordered' | 'shipped' | 'received' | 'canceled';
export type PlanSummary = {
  id: string;
  supplier_id: string | null;
  supplier_name: string | null;
  currency: string;
  status: PurchasePlanStatus;
  created_on: string;
  ordered_on: string | null;
  expected_arrival_date: string | null;
  received_on: string | null;
  is_overdue: boolean;
  promised_days: number | null;
  actual_days: number | null;
  line_count: number;
  unit_count: number;
  /** Of the lines that have a cost. */
  total_amount: number;
  missing_cost_count: number;
};
export type PlanPage = {
  items: PlanSummary[];
  next_cursor: string | null;
};
export type PlanSort = 'date' | 'supplier' | 'status' | 'units' | 'total';
export type CreatedPlans = {
  plan_ids: string[];
};
export type PlanLineCreation = {
  product_id: number;
  pool: string;
  /** Rounded up to whole cases. */
  quantity: number;
};
export type PlanCreation = {
  /** Unused if the supplier already has a draft in the currency. */
  id: string;
  supplier_id: string | null;
  /** Removes that draft's other lines. */
  should_replace_lines?: boolean;
  currency: string;
  lines: PlanLineCreation[];
};
export type PlanBatchCreation = {
  plans: PlanCreation[];
};
export type PlanTarget = {
  /** Unused if the supplier already has a draft in the currency. */
  id: string;
  supplier_id: string | null;
  /** Removes that draft's other lines. */
  should_replace_lines?: boolean;
};
export type SuggestedPlansCreation = {
  marketplace_id?: string | null;
  supplier_id?: string | null;
  /** Default: the first of `currencies`. */
  currency?: string | null;
  budget_amount?: number | null;
  plans: PlanTarget[];
};
export type PlanLine = {
  product_id: number;
  pool: string;
  channel: Channel;
  /** A country code or "EU", when the organization has several FBA pools. */
  pool_code: string | null;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  upc: string | null;
  quantity: number;
  case_size: number | null;
  unit_cost: number | null;
  /** The product's latest cost. */
  current_unit_cost: number | null;
};
export type PlanDetail = {
  id: string;
  supplier_id: string | null;
  supplier_name: string | null;
  currency: string;
  status: PurchasePlanStatus;
  created_on: string;
  ordered_on: string | null;
  expected_arrival_date: string | null;
  received_on: string | null;
  is_overdue: boolean;
  promised_days: number | null;
  actual_days: number | null;
  line_count: number;
  unit_count: number;
  /** Of the lines that have a cost. */
  total_amount: number;
  missing_cost_count: number;
  today: string;
  /** The longest production plus lead days. */
  restock_days: number | null;
  lines: PlanLine[];
};
export type PlanUpdate = {
  status?: ('draft' | 'ordered' | 'shipped' | 'canceled') | null;
  supplier_id?: string | null;
  expected_arrival_date?: string | null;
};
export type PlanReceipt = {
  received_on: string;
  /** The products whose line cost becomes their cost from `received_on`. */
  cost_product_ids: number[];
};
export type PlanLineUpdate = {
  quantity?: number | null;
  unit_cost?: number | null;
  case_size?: number | null;
};
export type DeliveryRecord = {
  plan_count: number;
  on_time_count: number;
  average_promised_days: number | null;
  average_actual_days: number | null;
};
export type ImportField =
  | 'sku'
  | 'unit_cost'
  | 'supplier'
  | 'production_days'
  | 'lead_days'
  | 'case_size'
  | 'min_price'
  | 'max_price'
  | 'currency'
  | 'marketplace';
export type ImportColumn = {
  field: ImportField;
  header: string;
};
export type ImportFieldChange = {
  field: ImportField;
  marketplace_id: string | null;
  previous_value: number | string | null;
  value: number | string | null;
};
export type ImportProductChange = {
  product_id: number;
  sku: string;
  title: string;
  currency: string;
  unit_cost: number | null;
  fields: ImportFieldChange[];
};
export type ProblemCode =
  | 'unmapped_columns'
  | 'missing_header'
  | 'unknown_sku'
  | 'ambiguous_sku'
  | 'conflicting_duplicate'
  | 'out_of_range'
  | 'unknown_currency'
  | 'not_listed'
  | 'invalid_price_limits';
export type TableErrorCode =
  | 'empty_file'
  | 'unreadable_file'
  | 'unknown_report'
  | 'missing_column'
  | 'duplicate_column'
  | 'repeated_header'
  | 'malformed_row'
  | 'missing_value'
  | 'invalid_value'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'damaged_identifier'
  | 'currency_mismatch'
  | 'conflicting_rows'
  | 'order_too_large';
export type ImportProblem = {
  code: ProblemCode | TableErrorCode;
  line_number: number | null;
  sku: string | null;
  column: string | null;
  value: string | null;
};
export type ProductImportPreview = {
  id: string;
  is_rejected: boolean;
  headers: string[];
  columns: ImportColumn[];
  changes: ImportProductChange[];
  errors: ImportProblem[];
  error_count: number;
  unchanged_row_count: number;
  new_supplier_names: string[];
};
export type ProductImportStatus = 'previewed' | 'applied' | 'undone';
export type ProductImportSummary = {
  id: string;
  status: ProductImportStatus;
  file_name: string;
  created_at: string;
  changed_product_count: number;
  kept_product_count: number;
};
export type ProductImportList = {
  items: ProductImportSummary[];
};
export type CostScope = 'from_today' | 'all_history';
export type ProductImportApplication = {
  cost_scope?: CostScope;
};
export type CurrentCost = {
  currency: string;
  unit_cost: number | null;
};
export type ProductListItem = {
  id: number;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  supplier_id: string | null;
  supplier_name: string | null;
  production_days: number | null;
  lead_days: number | null;
  costs: CurrentCost[];
};
export type ProductPage = {
  items: ProductListItem[];
  next_cursor: string | null;
};
export type ProductSort = 'sku' | 'title' | 'supplier' | 'unit_cost';
export type MissingCostItem = {
  id: number;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  revenue_amount: number;
  unit_count: number;
  price: number | null;
};
export type MissingCosts = {
  currency: string;
  day_count: number;
  revenue_amount: number;
  costed_revenue_amount: number;
  missing_count: number;
  items: MissingCostItem[];
};
export type ProductListing = {
  marketplace_id: string;
  currency: string;
  channel: Channel;
  price: number | null;
  estimated_unit_fee: number | null;
};
export type CostHistoryEntry = {
  effective_date: string | null;
  unit_cost: number;
};
export type ProductCostDetail = {
  currency: string;
  unit_cost: number | null;
  history: CostHistoryEntry[];
};
export type ProductDetail = {
  id: number;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  asin: string | null;
  brand: string | null;
  supplier_id: string | null;
  supplier_name: string | null;
  production_days: number | null;
  lead_days: number | null;
  case_size: number | null;
  is_discontinued: boolean;
  listings: ProductListing[];
  costs: ProductCostDetail[];
};
export type CostUpdate = {
  currency: string;
  unit_cost: number | null;
  effective_date: string | null;
};
export type ProductUpdate = {
  costs?: CostUpdate[] | null;
  supplier_id?: string | null;
  production_days?: number | null;
  lead_days?: number | null;
  case_size?: number | null;
  is_discontinued?: boolean | null;
};
export type ProductSalesDay = {
  date: string;
  unit_count: number;
  revenue_amount: number;
  refund_amount: number;
  profit_amount: number;
  covered_revenue_amount: number;
  estimated_fee_amount: number;
};
export type ProductSalesSeries = {
  currency: string;
  start_date: string;
  end_date: string;
  days: ProductSalesDay[];
};
export type ProductSalesHistory = {
  series: ProductSalesSeries[];
};
export type OrderStatus = 'pending' | 'unshipped' | 'shipped' | 'delivered' | 'canceled';
export type FeedbackMethod = 'amazon_request' | 'custom_email';
export type FeedbackCounts = {
  queued: number;
  sent: number;
  skipped: number;
  failed: number;
};
export type FeedbackCampaignDetail = {
  id: string;
  name: string;
  subject: string;
  body: string;
  delay_days: number;
  skips_refunded: boolean;
  method: FeedbackMethod;
  is_sender_approved: boolean;
  is_active: boolean;
  counts: FeedbackCounts;
};
export type PlaceholderValues = {
  buyer_first_name: string;
  product_name: string;
  order_id: string;
};
export type FeedbackCampaignList = {
  items: FeedbackCampaignDetail[];
  sender_address: string;
  preview_values: PlaceholderValues;
  has_preview_order: boolean;
};
export type FeedbackCampaignCreation = {
  subject: string;
  body: string;
  id: string;
  name: string;
  delay_days: number;
  skips_refunded?: boolean;
  method?: FeedbackMethod;
  is_sender_approved?: boolean;
};
export type FeedbackTemplate = {
  subject: string;
  body: string;
};
export type FeedbackCampaignUpdate = {
  name?: string | null;
  subject?: string | null;
  body?: string | null;
  delay_days?: number | null;
  skips_refunded?: boolean | null;
  method?: FeedbackMethod | null;
  is_sender_approved?: boolean | null;
};
export type FeedbackCoverage = {
  due_count: number;
  upcoming_count: number;
  preceding_campaign_name: string | null;
};
export type FeedbackActivation = {
  is_active: boolean;
};
export type FeedbackStatus = 'queued' | 'sent' | 'skipped' | 'failed';
export type FeedbackReason =
  | 'canceled'
  | 'refunded'
  | 'replacement'
  | 'window_closed'
  | 'already_asked'
  | 'not_eligible'
  | 'amazon_refused'
  | 'amazon_unavailable'
  | 'access_denied'
  | 'mail_unavailable'
  | 'mail_refused'
  | 'outcome_unknown'
  | 'no_address'
  | 'unconfirmed';
export type FeedbackSendItem = {
  status: FeedbackStatus;
  reason: FeedbackReason | null;
  method: FeedbackMethod | null;
  date: string;
  amazon_order_id: string;
  order_id: number | null;
  title: string | null;
  image_url: string | null;
  category: string | null;
};
export type FeedbackSendPage = {
  items: FeedbackSendItem[];
  next_cursor: string | null;
};
export type Urgency = 'order_now' | 'order_soon' | 'enough' | 'overstock' | 'discontinued';
export type CurrencyAmount = {
  currency: string;
  amount: number;
};
export type StockRow = {
  product_id: number;
  pool: string;
  channel: Channel;
  /** A country code or "EU", when the organization has several FBA pools. */
  pool_code: string | null;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  asin: string | null;
  brand: string | null;
  supplier_id: string | null;
  marketplace_ids: string[];
  available: number;
  inbound: number;
  daily_units: number;
  has_short_history: boolean;
  /** Rounded down. Null when the SKU has no sales. */
  days_left: number | null;
  /** Production plus lead days. */
  restock_days: number;
  is_lead_time_set: boolean;
  is_at_risk: boolean;
  restock_quantity: number;
  order_by_date: string | null;
  /** Whether `order_by_date` is today. */
  is_order_due: boolean;
  urgency: Urgency;
  has_lost_sales: boolean;
  /** Empty without a stock-out. */
  daily_lost_amounts: CurrencyAmount[];
};
export type UrgencyCount = {
  urgency: Urgency;
  count: number;
};
export type StockPage = {
  items: StockRow[];
  next_cursor: string | null;
  sku_count: number;
  /** SKUs, not rows, of each urgency. */
  urgency_counts: UrgencyCount[];
};
export type StockSort =
  | 'urgency'
  | 'title'
  | 'available'
  | 'inbound'
  | 'daily_units'
  | 'days_left'
  | 'restock_quantity'
  | 'order_by_date';
export type StockSupplier = {
  id: string;
  name: string;
};
export type InventorySummary = {
  sku_count: number;
  at_risk_count: number;
  missing_lead_time_count: number;
  value_amounts: CurrencyAmount[];
  /** Over the last 30 days. */
  lost_amounts: CurrencyAmount[];
  stale_history_date: string | null;
  brands: string[];
  suppliers: StockSupplier[];
};
export type StockShortage = {
  start_date: string;
  end_date: string;
  day_count: number;
  lost_amounts: CurrencyAmount[];
};
export type RunOutRow = {
  product_id: number;
  pool: string;
  channel: Channel;
  /** A country code or "EU", when the organization has several FBA pools. */
  pool_code: string | null;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  available: number;
  restock_quantity: number;
  order_by_date: string | null;
  run_out_date: string;
  run_out_days: number;
  restock_days: number;
  is_lead_time_set: boolean;
  shortage: StockShortage | null;
};
export type RunOutWeek = {
  start_date: string;
  count: number;
};
export type RunOutTimeline = {
  items: RunOutRow[];
  next_cursor: string | null;
  horizon_days: number;
  run_out_count: number;
  /** SKUs that run out before an order placed today arrives. */
  late_count: number;
  weeks: RunOutWeek[];
};
export type RunOutSort = 'run_out_date' | 'title' | 'restock_quantity';
export type StockoutRow = {
  product_id: number;
  pool: string;
  channel: Channel;
  /** A country code or "EU", when the organization has several FBA pools. */
  pool_code: string | null;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
  start_date: string;
  /** Null while the stock-out is open. */
  last_date: string | null;
  /** The days of the stock-out inside the requested period. */
  day_count: number;
  /** Null when no earlier day has order data. */
  daily_units: number | null;
  lost_amounts: CurrencyAmount[];
  is_discontinued: boolean;
};
export type LostSalesBucket = {
  start_date: string;
  /** Null before the stock history or the order history. */
  amount: number | null;
};
export type LostSalesTotal = {
  currency: string;
  amount: number;
  buckets: LostSalesBucket[];
};
export type LostSalesPage = {
  items: StockoutRow[];
  next_cursor: string | null;
  stockout_count: number;
  open_count: number;
  totals: LostSalesTotal[];
};
export type LostSalesPeriod = 30 | 90 | 365;
export type StockoutSort = 'date' | 'title' | 'day_count' | 'daily_units' | 'amount';
export type ValueGroup = {
  /** A category or a fulfilment centre. Null when unknown. */
  name: string | null;
  /** Set for locations. FBM is the seller's warehouse. */
  channel: Channel | null;
  amount: number;
  unit_count: number;
  missing_cost_count: number;
};
export type AssetValue = {
  currency: string;
  amount: number;
  unit_count: number;
  sku_count: number;
  missing_cost_count: number;
  categories: ValueGroup[];
  locations: ValueGroup[];
};
export type InventoryValue = {
  currencies: AssetValue[];
};
export type SalesBasis = {
  unit_count: number;
  day_count: number;
  excluded_day_count: number;
  last_date: string;
  is_before_stockout: boolean;
  is_stale: boolean;
};
export type ProjectedDay = {
  date: string;
  expected: number;
  low: number;
  high: number;
};
export type StockArrival = {
  date: string;
  quantity: number;
  is_estimated: boolean;
};
export type PoolForecast = {
  stock: StockRow;
  stock_date: string;
  sales_percent: number;
  basis: SalesBasis;
  production_days: number;
  lead_days: number;
  buffer_days: number;
  target_quantity: number;
  currency: string;
  restock_cost_amount: number | null;
  forecast_daily_units: number;
  is_range_calibrated: boolean;
  /** Null when it is past the horizon. */
  run_out_date: string | null;
  earliest_run_out_date: string | null;
  latest_run_out_date: string | null;
  projection: ProjectedDay[];
  /** From the day on which the restock quantity, ordered today, would arrive. */
  projection_with_order: ProjectedDay[];
  arrivals: StockArrival[];
  shortage: StockShortage | null;
};
export type ProductForecast = {
  /** Most urgent first. Empty without known stock. */
  pools: PoolForecast[];
};
export type ReportImportStatus = 'queued' | 'running' | 'succeeded' | 'failed';
export type ReportKind = 'orders' | 'listings' | 'fba_inventory';
export type ReportImportError = {
  code:
    | TableErrorCode
    | ('no_rows' | 'too_many_skus' | 'ambiguous_sku' | 'marketplace_required' | 'import_failed');
  column?: string | null;
  line_number?: number | null;
  value?: string | null;
};
export type ReportImportResponse = {
  id: string;
  file_name: string;
  created_at: string;
  status: ReportImportStatus;
  progress_percent: number;
  kind: ReportKind | null;
  marketplace_id: string | null;
  record_count: number;
  new_order_count: number;
  outdated_stock_count: number;
  first_order_date: string | null;
  last_order_date: string | null;
  error: ReportImportError | null;
};
export type SupportedMarketplace = {
  id: string;
  region: Region;
  country_code: string;
  domain: string;
};
export type ProfitStatus =
  'known' | 'cost_missing' | 'fees_missing' | 'price_missing' | 'canceled' | 'multi_channel';
export type OrderSummary = {
  id: number;
  amazon_order_id: string;
  marketplace_id: string;
  currency: string;
  purchased_at: string;
  purchase_date: string;
  purchase_minute: number;
  channel: Channel;
  status: OrderStatus;
  title: string;
  image_url: string | null;
  category: string | null;
  line_count: number;
  unit_count: number;
  total_amount: number | null;
  refund_amount: number;
  profit_amount: number | null;
  profit_status: ProfitStatus;
  is_total_estimated: boolean;
  is_profit_estimated: boolean;
};
export type OrderPage = {
  items: OrderSummary[];
  next_cursor: string | null;
};
export type OrderLineDetail = {
  product_id: number;
  sku: string;
  title: string;
  image_url: string | null;
  category: string | null;
  channel: Channel;
  quantity: number;
  sales_amount: number | null;
  revenue_amount: number | null;
  tax_amount: number | null;
  fee_amount: number | null;
  unit_cost: number | null;
  cost_amount: number | null;
  refund_amount: number;
  refund_unit_count: number;
  refund_reason: string | null;
  profit_amount: number | null;
  profit_status: ProfitStatus;
  is_price_estimated: boolean;
  is_fee_estimated: boolean;
};
export type ReviewRequest = {
  status: FeedbackStatus;
  reason: FeedbackReason | null;
  method: FeedbackMethod | null;
  date: string;
};
export type OrderDetail = {
  id: number;
  amazon_order_id: string;
  marketplace_id: string;
  currency: string;
  purchased_at: string;
  purchase_date: string;
  purchase_minute: number;
  channel: Channel;
  status: OrderStatus;
  title: string;
  image_url: string | null;
  category: string | null;
  line_count: number;
  unit_count: number;
  total_amount: number | null;
  refund_amount: number;
  profit_amount: number | null;
  profit_status: ProfitStatus;
  is_total_estimated: boolean;
  is_profit_estimated: boolean;
  is_replacement: boolean;
  shipped_date: string | null;
  estimated_delivery_date: string | null;
  lines: OrderLineDetail[];
  review_request?: ReviewRequest | null;
};
export type NotificationSettings = {
  new_order: boolean;
  repricer_error: boolean;
  stock_risk: boolean;
  feedback_failure: boolean;
};
export type NotificationSettingsUpdate = {
  new_order?: boolean | null;
  repricer_error?: boolean | null;
  stock_risk?: boolean | null;
  feedback_failure?: boolean | null;
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceRegistration = {
  platform: DevicePlatform;
  token: string;
};
export type ProductLabel = {
  id: number;
  sku: string;
  title: string;
  category: string | null;
  image_url: string | null;
};
export type SalesFigures = {
  revenue_amount: number;
  unit_count: number;
  profit_amount: number | null;
  covered_revenue_amount: number;
  is_revenue_estimated: boolean;
  is_profit_estimated: boolean;
};
export type RankingRow = {
  key: string;
  name: string | null;
  product: ProductLabel | null;
  order_count: number | null;
  current: SalesFigures;
  previous: SalesFigures | null;
};
export type CustomerSummary = {
  customer_count: number;
  repeat_customer_count: number;
  order_count: number;
  identified_order_count: number;
};
export type RankingPage = {
  items: RankingRow[];
  next_cursor: string | null;
  totals: SalesFigures;
  customers: CustomerSummary | null;
};
export type RankingDimension = 'product' | 'brand' | 'supplier' | 'customer';
export type DailySalesFigures = {
  revenue_amount: number;
  unit_count: number;
  profit_amount: number | null;
  covered_revenue_amount: number;
  is_revenue_estimated: boolean;
  is_profit_estimated: boolean;
  date: string;
};
export type RankingDetail = {
  row: RankingRow;
  days: DailySalesFigures[];
};
export type TopProduct = {
  key: string;
  name: string | null;
  product: ProductLabel | null;
  order_count: number | null;
  current: SalesFigures;
  previous: SalesFigures | null;
  stock: StockRow | null;
};
export type TopProducts = {
  items: TopProduct[];
};
export type RefundReasonCount = {
  reason: string | null;
  unit_count: number;
};
export type RefundRow = {
  sold_unit_count: number;
  refunded_unit_count: number;
  refund_amount: number;
  rate: number | null;
  previous_rate: number | null;
  is_rising: boolean;
  reasons: RefundReasonCount[];
  product: ProductLabel;
};
export type RefundFigures = {
  sold_unit_count: number;
  refunded_unit_count: number;
  refund_amount: number;
  rate: number | null;
  previous_rate: number | null;
  is_rising: boolean;
  reasons: RefundReasonCount[];
};
export type RefundPage = {
  items: RefundRow[];
  next_cursor: string | null;
  totals: RefundFigures;
  rising_product_count: number;
};
export type ProfitChangePart = 'units' | 'prices' | 'costs' | 'fees' | 'refunds' | 'coverage';
export type ProfitChangeAmount = {
  part: ProfitChangePart;
  amount: number;
};
export type ProductProfitChange = {
  profit_amount: number;
  previous_profit_amount: number;
  unit_count: number;
  previous_unit_count: number;
  parts: ProfitChangeAmount[];
  product: ProductLabel;
};
export type ProfitChangeFigures = {
  profit_amount: number;
  previous_profit_amount: number;
  unit_count: number;
  previous_unit_count: number;
  parts: ProfitChangeAmount[];
};
export type ProfitChangePage = {
  items: ProductProfitChange[];
  next_cursor: string | null;
  totals: ProfitChangeFigures;
};
export type ConnectAdsRequest = {
  store_id: number;
  return_url: string;
};
export type AdConnectionStatus = 'active' | 'revoked' | 'error';
export type AdConnectionState = {
  store_id: number;
  region: Region;
  store_name: string | null;
  status: AdConnectionStatus | null;
  marketplace_ids: string[];
  last_sync_at: string | null;
  reauthorization_due_at: string | null;
};
export type AdConnectionList = {
  connections: AdConnectionState[];
  can_connect: boolean;
};
export type AdMatchType = 'exact' | 'phrase' | 'broad' | 'automatic' | 'other';
export type AdSubject = {
  campaign_name: string;
  is_automatic: boolean;
  keyword_text: string | null;
  match_type: AdMatchType | null;
};
export type AdFigures = {
  spend_amount: number | null;
  sales_amount: number | null;
  click_count: number | null;
  impression_count: number | null;
};
export type AdDay = {
  spend_amount: number | null;
  sales_amount: number | null;
  click_count: number | null;
  impression_count: number | null;
  date: string;
};
export type SpendShareOperands = {
  spend_amount: number;
  store_sales_amount: number;
};
export type AdPeriod = {
  start_date: string;
  end_date: string;
  totals: AdFigures;
  days: AdDay[];
  spend_share: number | null;
  spend_share_operands: SpendShareOperands | null;
};
export type AdComparison = {
  current: AdPeriod;
  previous: AdPeriod;
};
export type WastedSpend = {
  term_count: number;
  spend_amount: number;
  click_count: number;
};
export type AdSummary = {
  subject: AdSubject | null;
  period: AdPeriod | null;
  comparison: AdComparison | null;
  break_even_acos: number | null;
  wasted_spend: WastedSpend | null;
};
export type AdRow = {
  spend_amount: number | null;
  sales_amount: number | null;
  click_count: number | null;
  impression_count: number | null;
  campaign_id: string;
  keyword_id: string | null;
  name: string;
  campaign_name: string;
  is_automatic: boolean;
  match_type: AdMatchType | null;
};
export type AdRowPage = {
  items: AdRow[];
  next_cursor: string | null;
  covered_start_date: string | null;
};
export type AdLevel = 'campaign' | 'keyword' | 'search_term';
export type AdSortKey = 'spend' | 'sales' | 'acos' | 'clicks';
export type WastedAdSpendFacts = {
  kind: 'wasted_ad_spend';
  term_count: number;
  click_count: number;
};
export type StockShortageFacts = {
  kind: 'stock_shortage';
  pool: string;
  is_out_of_stock: boolean;
  days_left: number;
  restock_day_count: number;
  restock_quantity: number;
  shortage_day_count: number;
  lost_unit_count: number;
};
export type UnprofitableSalesFacts = {
  kind: 'unprofitable_sales';
  unit_count: number;
  revenue_amount: number;
  fee_amount: number;
  cost_amount: number;
};
export type RefundSpikeFacts = {
  kind: 'refund_spike';
  sold_unit_count: number;
  refunded_unit_count: number;
  refund_amount: number;
  rate: number;
  previous_rate: number;
  main_reason: string | null;
};
export type MissingCostFacts = {
  kind: 'missing_costs';
  product_count: number;
  revenue_amount: number;
};
export type RepricingFailureFacts = {
  kind: 'repricing_failure';
  product_count: number;
  revenue_amount: number;
};
export type AttentionItem = {
  key: string;
  currency: string;
  amount: number;
  product: ProductLabel | null;
  facts:
    | WastedAdSpendFacts
    | StockShortageFacts
    | UnprofitableSalesFacts
    | RefundSpikeFacts
    | MissingCostFacts
    | RepricingFailureFacts;
  snoozed_until: string | null;
};
export type AttentionPage = {
  items: AttentionItem[];
  next_cursor: string | null;
  open_count: number;
  snoozed_count: number;
};
export type SnoozeRequest = {
  day_count: number;
};
export type StrategyType = 'match_lowest' | 'beat_lowest' | 'match_buybox';
export type StrategyDetail = {
  id: string;
  name: string;
  type: StrategyType;
  beat_by: number;
  currency: string | null;
  excludes_fbm: boolean;
  product_count: number;
  repriced_product_count: number;
};
export type StrategyList = {
  items: StrategyDetail[];
};
export type StrategyCreation = {
  id: string;
  name: string;
  type: StrategyType;
  beat_by?: number;
  currency?: string | null;
  excludes_fbm?: boolean;
};
export type StrategyUpdate = {
  name?: string | null;
  type?: StrategyType | null;
  beat_by?: number | null;
  currency?: string | null;
  excludes_fbm?: boolean | null;
};
export type RepricerState = 'running' | 'paused' | 'over_limit' | 'expired';
export type RepricerOverview = {
  state: RepricerState;
  is_paused: boolean;
  repriced_product_count: number;
  product_limit: number | null;
  failing_product_count: number;
  last_checked_at: string | null;
};
export type RepricerPause = {
  is_paused: boolean;
};
export type ListingKey = {
  product_id: number;
  marketplace_id: string;
};
export type RepricingToggle = {
  listings: ListingKey[];
  is_on: boolean;
};
export type StrategyAssignment = {
  listings: ListingKey[];
  strategy_id: string | null;
};
export type ProposedLimits = {
  product_id: number;
  marketplace_id: string;
  price: number;
  min_price: number;
  max_price: number;
  profit_at_min: number | null;
};
export type LimitPreview = {
  items: ProposedLimits[];
  kept_count: number;
  unpriced_count: number;
  conflict_count: number;
};
export type LimitPreviewQuery = {
  listings: ListingKey[];
  percent_below: number;
  percent_above: number;
  replaces_limits?: boolean;
};
export type ListingLimits = {
  product_id: number;
  marketplace_id: string;
  min_price: number;
  max_price: number;
};
export type LimitAssignment = {
  listings: ListingLimits[];
};
export type PriceChangeResult = 'applied' | 'clamped' | 'failed';
export type PriceLimit = 'min' | 'max';
export type RepricingFailure = 'read_failed' | 'rejected' | 'not_live';
export type PriceLogEntry = {
  id: number;
  marketplace_id: string;
  currency: string;
  created_at: string;
  local_date: string;
  result: PriceChangeResult;
  is_pending: boolean;
  old_price: number | null;
  new_price: number | null;
  strategy_type: StrategyType | null;
  competitor_amount: number | null;
  beat_by: number;
  own_shipping_amount: number;
  clamped_to: PriceLimit | null;
  failure: RepricingFailure | null;
  amazon_message: string | null;
  product: ProductLabel;
};
export type PriceLogPage = {
  items: PriceLogEntry[];
  next_cursor: string | null;
};
export type StrategySummary = {
  id: string;
  name: string;
  type: StrategyType;
  beat_by: number;
  currency: string | null;
  excludes_fbm: boolean;
};
export type RepricerListing = {
  product: ProductLabel;
  marketplace_id: string;
  currency: string;
  price: number | null;
  min_price: number | null;
  max_price: number | null;
  strategy: StrategySummary | null;
  is_on: boolean;
  failure: RepricingFailure | null;
};
export type RepricerListingPage = {
  items: RepricerListing[];
  next_cursor: string | null;
};
export type PriceChangeEntry = {
  id: number;
  marketplace_id: string;
  currency: string;
  created_at: string;
  local_date: string;
  result: PriceChangeResult;
  is_pending: boolean;
  old_price: number | null;
  new_price: number | null;
  strategy_type: StrategyType | null;
  competitor_amount: number | null;
  beat_by: number;
  own_shipping_amount: number;
  clamped_to: PriceLimit | null;
  failure: RepricingFailure | null;
  amazon_message: string | null;
};
export type ListingPricing = {
  product: ProductLabel;
  marketplace_id: string;
  currency: string;
  price: number | null;
  min_price: number | null;
  max_price: number | null;
  strategy: StrategySummary | null;
  is_on: boolean;
  failure: RepricingFailure | null;
  state: RepricerState;
  changes: PriceChangeEntry[];
};
export type ListingPricingUpdate = {
  min_price?: number | null;
  max_price?: number | null;
  strategy_id?: string | null;
};
export type MarketOffer = {
  price_amount: number;
  shipping_amount: number;
  landed_amount: number;
  is_fba: boolean;
  is_own: boolean;
  is_buy_box_winner: boolean;
};
export type PriceTarget = {
  new_price: number;
  strategy_type: StrategyType;
  competitor_amount: number;
  beat_by: number;
  own_shipping_amount: number;
  clamped_to: PriceLimit | null;
};
export type HoldReason = 'no_competitor' | 'no_buy_box' | 'owns_buy_box' | 'own_shipping_unknown';
export type PricePreview = {
  current_price: number;
  offers: MarketOffer[];
  target: PriceTarget | null;
  hold_reason: HoldReason | null;
  profit_at_min: number | null;
  profit_at_max: number | null;
  has_cost: boolean;
};
export type StatementLineName =
  | 'revenue'
  | 'refunds'
  | 'referral_fees'
  | 'fulfillment_fees'
  | 'other_order_fees'
  | 'estimated_fees'
  | 'product_costs'
  | 'uncovered_sales'
  | 'advertising'
  | 'storage_fees'
  | 'subscription_fees'
  | 'other_account_fees'
  | 'reimbursements'
  | 'returned_stock'
  | 'expenses';
export type StatementLine = {
  name: StatementLineName;
  amount: number;
};
export type OtherCurrencyLine = {
  name: StatementLineName;
  amount: number;
  currency: string;
};
export type ProfitStatement = {
  start_date: string;
  end_date: string;
  order_lines: StatementLine[];
  account_lines: StatementLine[];
  /** Not in net profit. */
  other_currency_lines?: OtherCurrencyLine[];
  revenue_amount: number;
  covered_revenue_amount: number;
  costed_revenue_amount: number;
  profit_amount: number | null;
  net_profit_amount: number | null;
  is_estimated: boolean;
  unknown_day_count: number;
};
export type ProfitAndLoss = {
  currency: string;
  months: ProfitStatement[];
  total: ProfitStatement;
};
export type ExpenseDetail = {
  id: string;
  marketplace_id: string;
  currency: string;
  name: string;
  amount: number;
  is_monthly: boolean;
  first_date: string;
  last_date: string | null;
};
export type ExpenseList = {
  items: ExpenseDetail[];
};
export type ExpenseCreation = {
  id: string;
  marketplace_id: string;
  name: string;
  amount: number;
  is_monthly: boolean;
  first_date: string;
  last_date?: string | null;
};
export type ExpenseUpdate = {
  name?: string | null;
  amount?: number | null;
  is_monthly?: boolean | null;
  first_date?: string | null;
  last_date?: string | null;
};
export type ScoutMatch = {
  asin: string;
  title: string;
  brand: string | null;
  category: string | null;
  image_url: string | null;
};
export type ScoutProductSummary = {
  asin: string;
  title: string;
  brand: string | null;
  category: string | null;
  image_url: string | null;
  id: number;
  marketplace_id: string;
  currency: string;
  price: number | null;
  is_buy_box_price: boolean;
  offer_count: number;
  fba_fee: number | null;
  fbm_fee: number | null;
  checked_at: string;
};
export type ScoutItemState = {
  id: string;
  scanned_at: string;
  unit_cost: number | null;
  shipping_cost: number | null;
  is_favourite: boolean;
  starred_at: string | null;
  starred_price: number | null;
};
export type ScoutPrice = {
  date: string;
  price: number;
};
export type ScoutOwnProduct = {
  product_id: number;
  sku: string;
  available: number | null;
  unit_count: number;
};
export type ScoutAssumptions = {
  target_return_percent: number;
  prices_include_tax: boolean;
  tax_basis_points: number | null;
};
export type ScoutProductDetail = {
  product: ScoutProductSummary;
  item: ScoutItemState | null;
  price_points: ScoutPrice[];
  own_products: ScoutOwnProduct[];
  assumptions: ScoutAssumptions;
  amazon_url: string;
};
export type ScoutLookup = {
  matches: ScoutMatch[];
  result: ScoutProductDetail | null;
};
export type Symbology = 'upc_a' | 'upc_e' | 'ean8' | 'ean13';
export type ScoutAllowance = {
  daily_scan_count: number;
  remaining_scan_count: number | null;
};
export type ScoutListEntry = {
  product: ScoutProductSummary;
  item: ScoutItemState;
};
export type ScoutItemList = {
  items: ScoutListEntry[];
};
export type ScoutItemUpdate = {
  scout_product_id: number;
  unit_cost?: number | null;
  shipping_cost?: number | null;
  is_favourite?: boolean | null;
  is_undo?: boolean;
};
export type ScoutAssumptionsUpdate = {
  target_return_percent: number;
  tax_basis_points?: number | null;
};
export const {
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useGetSyncQuery,
  useLazyGetSyncQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useListBillingPlansQuery,
  useLazyListBillingPlansQuery,
  useGetEntitlementQuery,
  useLazyGetEntitlementQuery,
  useGetPurchasePageQuery,
  useLazyGetPurchasePageQuery,
  useRestorePurchasesMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useUpdateOrganizationMutation,
  useLeaveOrganizationMutation,
  useExportOrganizationQuery,
  useLazyExportOrganizationQuery,
  useGetTeamQuery,
  useLazyGetTeamQuery,
  useInviteMemberMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useConnectStoreMutation,
  useConfirmStoreMutation,
  useListStoresQuery,
  useLazyListStoresQuery,
  useGetStoreQuery,
  useLazyGetStoreQuery,
  useDisconnectStoreMutation,
  useSyncStoreMutation,
  useListSuppliersQuery,
  useLazyListSuppliersQuery,
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
  useDeleteSupplierMutation,
  useGetRestockSuggestionsQuery,
  useLazyGetRestockSuggestionsQuery,
  useListPurchasePlansQuery,
  useLazyListPurchasePlansQuery,
  useCreatePurchasePlansMutation,
  useCreateSuggestedPlansMutation,
  useGetPurchasePlanQuery,
  useLazyGetPurchasePlanQuery,
  useUpdatePurchasePlanMutation,
  useDeletePurchasePlanMutation,
  useReceivePurchasePlanMutation,
  useAddPlanLineMutation,
  useUpdatePlanLineMutation,
  useDeletePlanLineMutation,
  useExportPurchasePlanQuery,
  useLazyExportPurchasePlanQuery,
  useGetDeliveryRecordQuery,
  useLazyGetDeliveryRecordQuery,
  useUploadProductFileMutation,
  useListProductImportsQuery,
  useLazyListProductImportsQuery,
  useApplyProductImportMutation,
  useUndoProductImportMutation,
  useListProductsQuery,
  useLazyListProductsQuery,
  useListMissingCostsQuery,
  useLazyListMissingCostsQuery,
  useGetProductQuery,
  useLazyGetProductQuery,
  useUpdateProductMutation,
  useGetProductSalesQuery,
  useLazyGetProductSalesQuery,
  useExportProductsQuery,
  useLazyExportProductsQuery,
  useExportOrdersQuery,
  useLazyExportOrdersQuery,
  useListFeedbackCampaignsQuery,
  useLazyListFeedbackCampaignsQuery,
  useCreateFeedbackCampaignMutation,
  useSendFeedbackTestMailMutation,
  useUpdateFeedbackCampaignMutation,
  useDeleteFeedbackCampaignMutation,
  useGetFeedbackCoverageQuery,
  useLazyGetFeedbackCoverageQuery,
  useSetFeedbackActivationMutation,
  useListFeedbackSendsQuery,
  useLazyListFeedbackSendsQuery,
  useListStockQuery,
  useLazyListStockQuery,
  useGetInventorySummaryQuery,
  useLazyGetInventorySummaryQuery,
  useListRunOutsQuery,
  useLazyListRunOutsQuery,
  useListLostSalesQuery,
  useLazyListLostSalesQuery,
  useGetInventoryValueQuery,
  useLazyGetInventoryValueQuery,
  useGetProductForecastQuery,
  useLazyGetProductForecastQuery,
  useExportInventoryQuery,
  useLazyExportInventoryQuery,
  useUploadReportMutation,
  useListReportImportsQuery,
  useLazyListReportImportsQuery,
  useGetReportImportQuery,
  useLazyGetReportImportQuery,
  useListMarketplacesQuery,
  useLazyListMarketplacesQuery,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useRegisterDeviceMutation,
  useListRankingQuery,
  useLazyListRankingQuery,
  useGetRankingDetailQuery,
  useLazyGetRankingDetailQuery,
  useListTopProductsQuery,
  useLazyListTopProductsQuery,
  useListRefundRatesQuery,
  useLazyListRefundRatesQuery,
  useGetProfitChangeQuery,
  useLazyGetProfitChangeQuery,
  useExportRankingQuery,
  useLazyExportRankingQuery,
  useExportRefundRatesQuery,
  useLazyExportRefundRatesQuery,
  useConnectAdsMutation,
  useConfirmAdsMutation,
  useListAdConnectionsQuery,
  useLazyListAdConnectionsQuery,
  useDisconnectAdsMutation,
  useGetAdSummaryQuery,
  useLazyGetAdSummaryQuery,
  useListAdRowsQuery,
  useLazyListAdRowsQuery,
  useExportAdRowsQuery,
  useLazyExportAdRowsQuery,
  useListAttentionItemsQuery,
  useLazyListAttentionItemsQuery,
  useSnoozeAttentionItemMutation,
  useRestoreAttentionItemMutation,
  useListStrategiesQuery,
  useLazyListStrategiesQuery,
  useCreateStrategyMutation,
  useUpdateStrategyMutation,
  useDeleteStrategyMutation,
  useGetRepricerOverviewQuery,
  useLazyGetRepricerOverviewQuery,
  useSetRepricerPauseMutation,
  useToggleRepricingMutation,
  useKeepBestSellersMutation,
  useAssignStrategyMutation,
  usePreviewPriceLimitsQuery,
  useLazyPreviewPriceLimitsQuery,
  useSetPriceLimitsMutation,
  useListPriceChangesQuery,
  useLazyListPriceChangesQuery,
  useListRepricerListingsQuery,
  useLazyListRepricerListingsQuery,
  useGetListingPricingQuery,
  useLazyGetListingPricingQuery,
  useUpdateListingPricingMutation,
  useGetPricePreviewQuery,
  useLazyGetPricePreviewQuery,
  useGetProfitAndLossQuery,
  useLazyGetProfitAndLossQuery,
  useExportProfitAndLossQuery,
  useLazyExportProfitAndLossQuery,
  useListExpensesQuery,
  useLazyListExpensesQuery,
  useCreateExpenseMutation,
  useUpdateExpenseMutation,
  useDeleteExpenseMutation,
  useScanCodeMutation,
  useGetScoutAllowanceQuery,
  useLazyGetScoutAllowanceQuery,
  useGetScoutProductQuery,
  useLazyGetScoutProductQuery,
  useListScoutItemsQuery,
  useLazyListScoutItemsQuery,
  useSaveScoutItemMutation,
  useSaveScoutAssumptionsMutation,
} = injectedRtkApi;
export const API_SCHEMA_HASH = '3b1153da4eba';
