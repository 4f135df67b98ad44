import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "identities",
  "users",
  "deletion",
  "media",
  "catalog",
  "market",
  "comments",
  "processor",
  "sync",
  "scans",
  "locations",
  "activity",
  "push",
  "spreadsheets",
  "suggestions",
  "moderation",
  "social",
  "trades",
  "messages",
  "share",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      requestEmailCode: build.mutation<
        RequestEmailCodeApiResponse,
        RequestEmailCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email-codes`,
          method: "POST",
          body: queryArg.emailCodeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/sessions`,
          method: "POST",
          body: queryArg.emailCredentials,
        }),
        invalidatesTags: ["auth"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/sessions/current`, method: "DELETE" }),
        invalidatesTags: ["auth"],
      }),
      listIdentityProviders: build.query<
        ListIdentityProvidersApiResponse,
        ListIdentityProvidersApiArg
      >({
        query: () => ({ url: `/auth/social/providers` }),
        providesTags: ["identities"],
      }),
      startSignInAttempt: build.mutation<
        StartSignInAttemptApiResponse,
        StartSignInAttemptApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/social/attempts`,
          method: "POST",
          body: queryArg.signInAttemptRequest,
        }),
        invalidatesTags: ["identities"],
      }),
      forwardProviderAnswer: build.mutation<
        ForwardProviderAnswerApiResponse,
        ForwardProviderAnswerApiArg
      >({
        query: () => ({ url: `/auth/social/callback`, method: "POST" }),
        invalidatesTags: ["identities"],
      }),
      createSocialSession: build.mutation<
        CreateSocialSessionApiResponse,
        CreateSocialSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/social/sessions`,
          method: "POST",
          body: queryArg.socialCredentials,
        }),
        invalidatesTags: ["identities"],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["deletion"],
      }),
      saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: "PUT",
          body: queryArg.profileInput,
        }),
        invalidatesTags: ["users"],
      }),
      getHandleAvailability: build.query<
        GetHandleAvailabilityApiResponse,
        GetHandleAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/handles/${encodeURIComponent(String(queryArg.handle))}`,
        }),
        providesTags: ["users"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["media"],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.directory))}/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: ["media"],
      }),
      listPins: build.query<ListPinsApiResponse, ListPinsApiArg>({
        query: (queryArg) => ({
          url: `/pins`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
            seriesId: queryArg.seriesId,
            setId: queryArg.setId,
            characterId: queryArg.characterId,
            year: queryArg.year,
            editionType: queryArg.editionType,
            maxEditionSize: queryArg.maxEditionSize,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["catalog"],
      }),
      getPin: build.query<GetPinApiResponse, GetPinApiArg>({
        query: (queryArg) => ({
          url: `/pins/${encodeURIComponent(String(queryArg.pinId))}`,
        }),
        providesTags: ["catalog"],
      }),
      listSets: build.query<ListSetsApiResponse, ListSetsApiArg>({
        query: (queryArg) => ({
          url: `/sets`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
            seriesId: queryArg.seriesId,
          },
        }),
        providesTags: ["catalog"],
      }),
      getSet: build.query<GetSetApiResponse, GetSetApiArg>({
        query: (queryArg) => ({
          url: `/sets/${encodeURIComponent(String(queryArg.setId))}`,
        }),
        providesTags: ["catalog"],
      }),
      listSeries: build.query<ListSeriesApiResponse, ListSeriesApiArg>({
        query: (queryArg) => ({
          url: `/series`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
          },
        }),
        providesTags: ["catalog"],
      }),
      getSeries: build.query<GetSeriesApiResponse, GetSeriesApiArg>({
        query: (queryArg) => ({
          url: `/series/${encodeURIComponent(String(queryArg.seriesId))}`,
        }),
        providesTags: ["catalog"],
      }),
      listCharacters: build.query<
        ListCharactersApiResponse,
        ListCharactersApiArg
      >({
        query: (queryArg) => ({
          url: `/characters`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
          },
        }),
        providesTags: ["catalog"],
      }),
      getCharacter: build.query<GetCharacterApiResponse, GetCharacterApiArg>({
        query: (queryArg) => ({
          url: `/characters/${encodeURIComponent(String(queryArg.characterId))}`,
        }),
        providesTags: ["catalog"],
      }),
      listReleaseYears: build.query<
        ListReleaseYearsApiResponse,
        ListReleaseYearsApiArg
      >({
        query: () => ({ url: `/catalog/years` }),
        providesTags: ["catalog"],
      }),
      listListings: build.query<ListListingsApiResponse, ListListingsApiArg>({
        query: (queryArg) => ({
          url: `/listings`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            segment: queryArg.segment,
            query: queryArg.query,
            pinId: queryArg.pinId,
            sellerId: queryArg.sellerId,
            minPriceCents: queryArg.minPriceCents,
            maxPriceCents: queryArg.maxPriceCents,
            condition: queryArg.condition,
            country: queryArg.country,
            shipping: queryArg.shipping,
            destination: queryArg.destination,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["market"],
      }),
      createListing: build.mutation<
        CreateListingApiResponse,
        CreateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings`,
          method: "POST",
          body: queryArg.listingInput,
        }),
        invalidatesTags: ["market"],
      }),
      listOwnListings: build.query<
        ListOwnListingsApiResponse,
        ListOwnListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/listings`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            status: queryArg.status,
            pinId: queryArg.pinId,
          },
        }),
        providesTags: ["market"],
      }),
      getListing: build.query<GetListingApiResponse, GetListingApiArg>({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}`,
        }),
        providesTags: ["market"],
      }),
      updateListing: build.mutation<
        UpdateListingApiResponse,
        UpdateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}`,
          method: "PUT",
          body: queryArg.listingInput,
        }),
        invalidatesTags: ["market"],
      }),
      deleteListing: build.mutation<
        DeleteListingApiResponse,
        DeleteListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["market"],
      }),
      setListingStatus: build.mutation<
        SetListingStatusApiResponse,
        SetListingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}/status`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["market"],
      }),
      getSellerSettings: build.query<
        GetSellerSettingsApiResponse,
        GetSellerSettingsApiArg
      >({
        query: () => ({ url: `/me/seller-settings` }),
        providesTags: ["market"],
      }),
      saveShippingFees: build.mutation<
        SaveShippingFeesApiResponse,
        SaveShippingFeesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/shipping`,
          method: "PUT",
          body: queryArg.shippingFees,
        }),
        invalidatesTags: ["market"],
      }),
      getListingPage: build.query<
        GetListingPageApiResponse,
        GetListingPageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/listings/${encodeURIComponent(String(queryArg.listingId))}`,
        }),
        providesTags: ["market"],
      }),
      getMarketSummary: build.query<
        GetMarketSummaryApiResponse,
        GetMarketSummaryApiArg
      >({
        query: () => ({ url: `/market` }),
        providesTags: ["market"],
      }),
      getCart: build.query<GetCartApiResponse, GetCartApiArg>({
        query: (queryArg) => ({
          url: `/cart`,
          params: {
            destination: queryArg.destination,
          },
        }),
        providesTags: ["market"],
      }),
      setCartQuantity: build.mutation<
        SetCartQuantityApiResponse,
        SetCartQuantityApiArg
      >({
        query: (queryArg) => ({
          url: `/cart/items/${encodeURIComponent(String(queryArg.listingId))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["market"],
      }),
      removeCartItem: build.mutation<
        RemoveCartItemApiResponse,
        RemoveCartItemApiArg
      >({
        query: (queryArg) => ({
          url: `/cart/items/${encodeURIComponent(String(queryArg.listingId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["market"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.checkout,
        }),
        invalidatesTags: ["market"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            role: queryArg.role,
          },
        }),
        providesTags: ["market"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["market"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["market"],
      }),
      shipOrder: build.mutation<ShipOrderApiResponse, ShipOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/shipment`,
          method: "PUT",
          body: queryArg.shipment,
        }),
        invalidatesTags: ["market"],
      }),
      completeOrder: build.mutation<
        CompleteOrderApiResponse,
        CompleteOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/completion`,
          method: "POST",
        }),
        invalidatesTags: ["market"],
      }),
      refundOrder: build.mutation<RefundOrderApiResponse, RefundOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refund`,
          method: "POST",
        }),
        invalidatesTags: ["market"],
      }),
      getPayouts: build.query<GetPayoutsApiResponse, GetPayoutsApiArg>({
        query: () => ({ url: `/me/payouts` }),
        providesTags: ["market"],
      }),
      startPayoutOnboarding: build.mutation<
        StartPayoutOnboardingApiResponse,
        StartPayoutOnboardingApiArg
      >({
        query: () => ({ url: `/me/payouts/onboarding`, method: "POST" }),
        invalidatesTags: ["market"],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}/comments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["comments"],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.listingId))}/comments`,
          method: "POST",
          body: queryArg.commentInput,
        }),
        invalidatesTags: ["comments"],
      }),
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["comments"],
      }),
      receivePaymentWebhook: build.mutation<
        ReceivePaymentWebhookApiResponse,
        ReceivePaymentWebhookApiArg
      >({
        query: () => ({ url: `/webhooks/payments`, method: "POST" }),
        invalidatesTags: ["processor"],
      }),
      getOrderReturnPage: build.query<
        GetOrderReturnPageApiResponse,
        GetOrderReturnPageApiArg
      >({
        query: (queryArg) => ({
          url: `/return/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["processor"],
      }),
      getPayoutReturnPage: build.query<
        GetPayoutReturnPageApiResponse,
        GetPayoutReturnPageApiArg
      >({
        query: () => ({ url: `/return/payouts` }),
        providesTags: ["processor"],
      }),
      pushMutations: build.mutation<
        PushMutationsApiResponse,
        PushMutationsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/push`,
          method: "POST",
          body: queryArg.pushRequest,
        }),
        invalidatesTags: ["sync"],
      }),
      pullChanges: build.mutation<PullChangesApiResponse, PullChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync/pull`,
          method: "POST",
          body: queryArg.pullRequest,
        }),
        invalidatesTags: ["sync"],
      }),
      createScan: build.mutation<CreateScanApiResponse, CreateScanApiArg>({
        query: (queryArg) => ({
          url: `/scans`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["scans"],
      }),
      listScans: build.query<ListScansApiResponse, ListScansApiArg>({
        query: (queryArg) => ({
          url: `/scans`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["scans"],
      }),
      getScan: build.query<GetScanApiResponse, GetScanApiArg>({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}`,
        }),
        providesTags: ["scans"],
      }),
      getScanImage: build.query<GetScanImageApiResponse, GetScanImageApiArg>({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}/image`,
        }),
        providesTags: ["scans"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: (queryArg) => ({
            url: `/locations`,
            params: {
              limit: queryArg.limit,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["locations"],
        },
      ),
      suggestLocation: build.mutation<
        SuggestLocationApiResponse,
        SuggestLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg.locationInput,
        }),
        invalidatesTags: ["locations"],
      }),
      listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
        query: (queryArg) => ({
          url: `/activity`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["activity"],
      }),
      countUnreadActivity: build.query<
        CountUnreadActivityApiResponse,
        CountUnreadActivityApiArg
      >({
        query: () => ({ url: `/activity/unread` }),
        providesTags: ["activity"],
      }),
      markActivityRead: build.mutation<
        MarkActivityReadApiResponse,
        MarkActivityReadApiArg
      >({
        query: () => ({ url: `/activity/unread`, method: "DELETE" }),
        invalidatesTags: ["activity"],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: ["push"],
      }),
      saveNotificationPreferences: build.mutation<
        SaveNotificationPreferencesApiResponse,
        SaveNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-preferences`,
          method: "PUT",
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: ["push"],
      }),
      savePushToken: build.mutation<
        SavePushTokenApiResponse,
        SavePushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.pushToken,
        }),
        invalidatesTags: ["push"],
      }),
      exportList: build.query<ExportListApiResponse, ExportListApiArg>({
        query: (queryArg) => ({
          url: `/collection/export`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["spreadsheets"],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/collection/import-previews`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["spreadsheets"],
      }),
      importBatch: build.mutation<ImportBatchApiResponse, ImportBatchApiArg>({
        query: (queryArg) => ({
          url: `/collection/import-batches`,
          method: "POST",
          body: queryArg.importBatch,
        }),
        invalidatesTags: ["spreadsheets"],
      }),
      suggestPin: build.mutation<SuggestPinApiResponse, SuggestPinApiArg>({
        query: (queryArg) => ({
          url: `/pin-suggestions`,
          method: "POST",
          body: queryArg.pinSuggestionInput,
        }),
        invalidatesTags: ["suggestions"],
      }),
      listMySuggestions: build.query<
        ListMySuggestionsApiResponse,
        ListMySuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/pin-suggestions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["suggestions"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      getModerationCounts: build.query<
        GetModerationCountsApiResponse,
        GetModerationCountsApiArg
      >({
        query: () => ({ url: `/moderation/counts` }),
        providesTags: ["moderation"],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/moderation/reports`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/decision`,
            method: "POST",
            body: queryArg.reportDecisionInput,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      reinstateCollector: build.mutation<
        ReinstateCollectorApiResponse,
        ReinstateCollectorApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      listPendingLocations: build.query<
        ListPendingLocationsApiResponse,
        ListPendingLocationsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/locations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/locations/${encodeURIComponent(String(queryArg.locationId))}`,
          method: "PUT",
          body: queryArg.locationInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      reviewLocation: build.mutation<
        ReviewLocationApiResponse,
        ReviewLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/locations/${encodeURIComponent(String(queryArg.locationId))}/review`,
          method: "POST",
          body: queryArg.locationReview,
        }),
        invalidatesTags: ["moderation"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/audit-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      listPendingSuggestions: build.query<
        ListPendingSuggestionsApiResponse,
        ListPendingSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/pin-suggestions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      listLikelyDuplicates: build.query<
        ListLikelyDuplicatesApiResponse,
        ListLikelyDuplicatesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/pin-suggestions/${encodeURIComponent(String(queryArg.suggestionId))}/duplicates`,
        }),
        providesTags: ["moderation"],
      }),
      approveSuggestion: build.mutation<
        ApproveSuggestionApiResponse,
        ApproveSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/pin-suggestions/${encodeURIComponent(String(queryArg.suggestionId))}/approval`,
          method: "POST",
          body: queryArg.pinApproval,
        }),
        invalidatesTags: ["moderation"],
      }),
      rejectSuggestion: build.mutation<
        RejectSuggestionApiResponse,
        RejectSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/pin-suggestions/${encodeURIComponent(String(queryArg.suggestionId))}/rejection`,
          method: "POST",
          body: queryArg.pinRejection,
        }),
        invalidatesTags: ["moderation"],
      }),
      getDeletionPage: build.query<
        GetDeletionPageApiResponse,
        GetDeletionPageApiArg
      >({
        query: () => ({ url: `/delete-account` }),
        providesTags: ["deletion"],
      }),
      submitDeletionCode: build.mutation<
        SubmitDeletionCodeApiResponse,
        SubmitDeletionCodeApiArg
      >({
        query: () => ({ url: `/delete-account`, method: "POST" }),
        invalidatesTags: ["deletion"],
      }),
      submitDeletionEmail: build.mutation<
        SubmitDeletionEmailApiResponse,
        SubmitDeletionEmailApiArg
      >({
        query: () => ({ url: `/delete-account/code`, method: "POST" }),
        invalidatesTags: ["deletion"],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["social"],
      }),
      listCollectors: build.query<
        ListCollectorsApiResponse,
        ListCollectorsApiArg
      >({
        query: (queryArg) => ({
          url: `/collectors`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
          },
        }),
        providesTags: ["social"],
      }),
      getCollector: build.query<GetCollectorApiResponse, GetCollectorApiArg>({
        query: (queryArg) => ({
          url: `/collectors/${encodeURIComponent(String(queryArg.collectorId))}`,
        }),
        providesTags: ["social"],
      }),
      listFollows: build.query<ListFollowsApiResponse, ListFollowsApiArg>({
        query: (queryArg) => ({
          url: `/collectors/${encodeURIComponent(String(queryArg.collectorId))}/follows`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            relation: queryArg.relation,
          },
        }),
        providesTags: ["social"],
      }),
      listSharedPins: build.query<
        ListSharedPinsApiResponse,
        ListSharedPinsApiArg
      >({
        query: (queryArg) => ({
          url: `/collectors/${encodeURIComponent(String(queryArg.collectorId))}/pins`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            list: queryArg.list,
          },
        }),
        providesTags: ["social"],
      }),
      listTraders: build.query<ListTradersApiResponse, ListTradersApiArg>({
        query: (queryArg) => ({
          url: `/pins/${encodeURIComponent(String(queryArg.pinId))}/traders`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["social"],
      }),
      listPublicBoards: build.query<
        ListPublicBoardsApiResponse,
        ListPublicBoardsApiArg
      >({
        query: (queryArg) => ({
          url: `/boards`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            collectorId: queryArg.collectorId,
            setId: queryArg.setId,
            seriesId: queryArg.seriesId,
            characterId: queryArg.characterId,
            country: queryArg.country,
          },
        }),
        providesTags: ["social"],
      }),
      getPublicBoard: build.query<
        GetPublicBoardApiResponse,
        GetPublicBoardApiArg
      >({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.boardId))}`,
        }),
        providesTags: ["social"],
      }),
      followCollector: build.mutation<
        FollowCollectorApiResponse,
        FollowCollectorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/following/${encodeURIComponent(String(queryArg.collectorId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["social"],
      }),
      unfollowCollector: build.mutation<
        UnfollowCollectorApiResponse,
        UnfollowCollectorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/following/${encodeURIComponent(String(queryArg.collectorId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["social"],
      }),
      listBlockedCollectors: build.query<
        ListBlockedCollectorsApiResponse,
        ListBlockedCollectorsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["social"],
      }),
      blockCollector: build.mutation<
        BlockCollectorApiResponse,
        BlockCollectorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.collectorId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["social"],
      }),
      unblockCollector: build.mutation<
        UnblockCollectorApiResponse,
        UnblockCollectorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.collectorId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["social"],
      }),
      getSharingSettings: build.query<
        GetSharingSettingsApiResponse,
        GetSharingSettingsApiArg
      >({
        query: () => ({ url: `/me/sharing` }),
        providesTags: ["social"],
      }),
      updateSharingSettings: build.mutation<
        UpdateSharingSettingsApiResponse,
        UpdateSharingSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/sharing`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["social"],
      }),
      listTradeMatches: build.query<
        ListTradeMatchesApiResponse,
        ListTradeMatchesApiArg
      >({
        query: (queryArg) => ({
          url: `/trade-matches`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            country: queryArg.country,
            collectorId: queryArg.collectorId,
          },
        }),
        providesTags: ["social"],
      }),
      getOwnRating: build.query<GetOwnRatingApiResponse, GetOwnRatingApiArg>({
        query: (queryArg) => ({
          url: `/ratings/${encodeURIComponent(String(queryArg.subjectType))}/${encodeURIComponent(String(queryArg.subjectId))}`,
        }),
        providesTags: ["social"],
      }),
      ratePartner: build.mutation<RatePartnerApiResponse, RatePartnerApiArg>({
        query: (queryArg) => ({
          url: `/ratings/${encodeURIComponent(String(queryArg.subjectType))}/${encodeURIComponent(String(queryArg.subjectId))}`,
          method: "PUT",
          body: queryArg.ratingInput,
        }),
        invalidatesTags: ["social"],
      }),
      listTradablePins: build.query<
        ListTradablePinsApiResponse,
        ListTradablePinsApiArg
      >({
        query: (queryArg) => ({
          url: `/collectors/${encodeURIComponent(String(queryArg.collectorId))}/tradable-pins`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            side: queryArg.side,
            query: queryArg.query,
          },
        }),
        providesTags: ["trades"],
      }),
      createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
        query: (queryArg) => ({
          url: `/trades`,
          method: "POST",
          body: queryArg.offerInput,
        }),
        invalidatesTags: ["trades"],
      }),
      listTrades: build.query<ListTradesApiResponse, ListTradesApiArg>({
        query: (queryArg) => ({
          url: `/trades`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            list: queryArg.list,
          },
        }),
        providesTags: ["trades"],
      }),
      getTrade: build.query<GetTradeApiResponse, GetTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}`,
        }),
        providesTags: ["trades"],
      }),
      applyTradeAction: build.mutation<
        ApplyTradeActionApiResponse,
        ApplyTradeActionApiArg
      >({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/actions`,
          method: "POST",
          body: queryArg.tradeActionInput,
        }),
        invalidatesTags: ["trades"],
      }),
      setTradeAddress: build.mutation<
        SetTradeAddressApiResponse,
        SetTradeAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/address`,
          method: "PUT",
          body: queryArg.tradeAddressInput,
        }),
        invalidatesTags: ["trades"],
      }),
      markTradeSent: build.mutation<
        MarkTradeSentApiResponse,
        MarkTradeSentApiArg
      >({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/shipment`,
          method: "PUT",
          body: queryArg.shipment,
        }),
        invalidatesTags: ["trades"],
      }),
      confirmTradeReceipt: build.mutation<
        ConfirmTradeReceiptApiResponse,
        ConfirmTradeReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/receipt`,
          method: "POST",
        }),
        invalidatesTags: ["trades"],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/socket` }),
        providesTags: ["messages"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["messages"],
      }),
      startConversation: build.mutation<
        StartConversationApiResponse,
        StartConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      countUnreadMessages: build.query<
        CountUnreadMessagesApiResponse,
        CountUnreadMessagesApiArg
      >({
        query: () => ({ url: `/me/unread-messages` }),
        providesTags: ["messages"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ["messages"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          method: "POST",
          body: queryArg.messageInput,
        }),
        invalidatesTags: ["messages"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      getPinPage: build.query<GetPinPageApiResponse, GetPinPageApiArg>({
        query: (queryArg) => ({
          url: `/share/pins/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["share"],
      }),
      getSetPage: build.query<GetSetPageApiResponse, GetSetPageApiArg>({
        query: (queryArg) => ({
          url: `/share/sets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["share"],
      }),
      getBoardPage: build.query<GetBoardPageApiResponse, GetBoardPageApiArg>({
        query: (queryArg) => ({
          url: `/share/boards/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["share"],
      }),
      getCollectorPage: build.query<
        GetCollectorPageApiResponse,
        GetCollectorPageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/collectors/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["share"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ Health;
export type GetHealthApiArg = void;
export type RequestEmailCodeApiResponse =
  /** status 200 Success */ EmailCodeReceipt;
export type RequestEmailCodeApiArg = {
  emailCodeRequest: EmailCodeRequest;
};
export type CreateSessionApiResponse = /** status 200 Success */ Session;
export type CreateSessionApiArg = {
  emailCredentials: EmailCredentials;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type ListIdentityProvidersApiResponse =
  /** status 200 Success */ IdentityProviderPage;
export type ListIdentityProvidersApiArg = void;
export type StartSignInAttemptApiResponse =
  /** status 200 Success */ SignInAttempt;
export type StartSignInAttemptApiArg = {
  signInAttemptRequest: SignInAttemptRequest;
};
export type ForwardProviderAnswerApiResponse = /** status 200 Success */ string;
export type ForwardProviderAnswerApiArg = void;
export type CreateSocialSessionApiResponse = /** status 200 Success */ Session;
export type CreateSocialSessionApiArg = {
  socialCredentials: SocialCredentials;
};
export type GetCurrentUserApiResponse = /** status 200 Success */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type SaveProfileApiResponse = /** status 200 Success */ CurrentUser;
export type SaveProfileApiArg = {
  profileInput: ProfileInput;
};
export type GetHandleAvailabilityApiResponse =
  /** status 200 Success */ HandleAvailability;
export type GetHandleAvailabilityApiArg = {
  handle: string;
};
export type UploadMediaApiResponse = /** status 200 Success */ Upload;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetMediaApiResponse = /** status 200 Success */ string;
export type GetMediaApiArg = {
  directory: "catalog" | "uploads";
  fileName: string;
};
export type ListPinsApiResponse = /** status 200 Success */ PinPage;
export type ListPinsApiArg = {
  limit?: number;
  cursor?: string;
  query?: string;
  seriesId?: string;
  setId?: string;
  characterId?: string;
  year?: number;
  editionType?: EditionType;
  maxEditionSize?: number;
  sort?: PinSort;
};
export type GetPinApiResponse = /** status 200 Success */ Pin;
export type GetPinApiArg = {
  pinId: string;
};
export type ListSetsApiResponse = /** status 200 Success */ PinSetPage;
export type ListSetsApiArg = {
  limit?: number;
  cursor?: string;
  query?: string;
  seriesId?: string;
};
export type GetSetApiResponse = /** status 200 Success */ PinSet;
export type GetSetApiArg = {
  setId: string;
};
export type ListSeriesApiResponse = /** status 200 Success */ SeriesPage;
export type ListSeriesApiArg = {
  limit?: number;
  cursor?: string;
  query?: string;
};
export type GetSeriesApiResponse = /** status 200 Success */ Series;
export type GetSeriesApiArg = {
  seriesId: string;
};
export type ListCharactersApiResponse = /** status 200 Success */ CharacterPage;
export type ListCharactersApiArg = {
  limit?: number;
  cursor?: string;
  query?: string;
};
export type GetCharacterApiResponse = /** status 200 Success */ Character;
export type GetCharacterApiArg = {
  characterId: string;
};
export type ListReleaseYearsApiResponse =
  /** status 200 Success */ ReleaseYearPage;
export type ListReleaseYearsApiArg = void;
export type ListListingsApiResponse = /** status 200 Success */ ListingPage;
export type ListListingsApiArg = {
  limit?: number;
  cursor?: string;
  segment?: MarketSegment;
  query?: string;
  pinId?: string;
  sellerId?: string;
  minPriceCents?: number;
  maxPriceCents?: number;
  condition?: Condition;
  country?: string;
  shipping?: ShippingFilter;
  /** For `shipping`; defaults to the caller's country */
  destination?: string;
  sort?: ListingSort;
};
export type CreateListingApiResponse = /** status 200 Success */ Listing;
export type CreateListingApiArg = {
  listingInput: ListingInput;
};
export type ListOwnListingsApiResponse = /** status 200 Success */ ListingPage;
export type ListOwnListingsApiArg = {
  limit?: number;
  cursor?: string;
  status?: "active" | "paused" | "sold";
  pinId?: string;
};
export type GetListingApiResponse = /** status 200 Success */ ListingDetail;
export type GetListingApiArg = {
  listingId: string;
};
export type UpdateListingApiResponse = /** status 200 Success */ Listing;
export type UpdateListingApiArg = {
  listingId: string;
  listingInput: ListingInput;
};
export type DeleteListingApiResponse = unknown;
export type DeleteListingApiArg = {
  listingId: string;
};
export type SetListingStatusApiResponse = unknown;
export type SetListingStatusApiArg = {
  listingId: string;
  body: {
    status: "active" | "paused";
  };
};
export type GetSellerSettingsApiResponse =
  /** status 200 Success */ SellerSettings;
export type GetSellerSettingsApiArg = void;
export type SaveShippingFeesApiResponse = unknown;
export type SaveShippingFeesApiArg = {
  shippingFees: ShippingFees;
};
export type GetListingPageApiResponse = /** status 200 Success */ string;
export type GetListingPageApiArg = {
  listingId: string;
};
export type GetMarketSummaryApiResponse =
  /** status 200 Success */ MarketSummary;
export type GetMarketSummaryApiArg = void;
export type GetCartApiResponse = /** status 200 Success */ Cart;
export type GetCartApiArg = {
  destination?: string;
};
export type SetCartQuantityApiResponse = unknown;
export type SetCartQuantityApiArg = {
  listingId: string;
  body: {
    quantity: number;
  };
};
export type RemoveCartItemApiResponse = unknown;
export type RemoveCartItemApiArg = {
  listingId: string;
};
export type CreateOrderApiResponse = /** status 200 Success */ Order;
export type CreateOrderApiArg = {
  checkout: Checkout;
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderPage;
export type ListOrdersApiArg = {
  limit?: number;
  cursor?: string;
  role: OrderRole;
};
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type CancelOrderApiResponse = unknown;
export type CancelOrderApiArg = {
  orderId: string;
};
export type ShipOrderApiResponse = unknown;
export type ShipOrderApiArg = {
  orderId: string;
  shipment: Shipment;
};
export type CompleteOrderApiResponse = unknown;
export type CompleteOrderApiArg = {
  orderId: string;
};
export type RefundOrderApiResponse = unknown;
export type RefundOrderApiArg = {
  orderId: string;
};
export type GetPayoutsApiResponse = /** status 200 Success */ Payouts;
export type GetPayoutsApiArg = void;
export type StartPayoutOnboardingApiResponse =
  /** status 200 Success */ PayoutOnboarding;
export type StartPayoutOnboardingApiArg = void;
export type ListCommentsApiResponse = /** status 200 Success */ CommentPage;
export type ListCommentsApiArg = {
  listingId: string;
  limit?: number;
  cursor?: string;
};
export type CreateCommentApiResponse = /** status 200 Success */ Comment;
export type CreateCommentApiArg = {
  listingId: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ReceivePaymentWebhookApiResponse = unknown;
export type ReceivePaymentWebhookApiArg = void;
export type GetOrderReturnPageApiResponse = /** status 200 Success */ string;
export type GetOrderReturnPageApiArg = {
  orderId: string;
};
export type GetPayoutReturnPageApiResponse = /** status 200 Success */ string;
export type GetPayoutReturnPageApiArg = void;
export type PushMutationsApiResponse = /** status 200 Success */ PushResult;
export type PushMutationsApiArg = {
  pushRequest: PushRequest;
};
export type PullChangesApiResponse = /** status 200 Success */ PullResult;
export type PullChangesApiArg = {
  pullRequest: PullRequest;
};
export type CreateScanApiResponse = /** status 200 Success */ Scan;
export type CreateScanApiArg = {
  body: {
    file: Blob;
  };
};
export type ListScansApiResponse = /** status 200 Success */ ScanPage;
export type ListScansApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetScanApiResponse = /** status 200 Success */ Scan;
export type GetScanApiArg = {
  scanId: string;
};
export type GetScanImageApiResponse = /** status 200 Success */ string;
export type GetScanImageApiArg = {
  scanId: string;
};
export type ListLocationsApiResponse =
  /** status 200 Success */ TradingLocationPage;
export type ListLocationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type SuggestLocationApiResponse =
  /** status 200 Success */ TradingLocation;
export type SuggestLocationApiArg = {
  locationInput: LocationInput;
};
export type ListActivityApiResponse = /** status 200 Success */ ActivityPage;
export type ListActivityApiArg = {
  limit?: number;
  cursor?: string;
};
export type CountUnreadActivityApiResponse =
  /** status 200 Success */ UnreadActivity;
export type CountUnreadActivityApiArg = void;
export type MarkActivityReadApiResponse = unknown;
export type MarkActivityReadApiArg = void;
export type GetNotificationPreferencesApiResponse =
  /** status 200 Success */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type SaveNotificationPreferencesApiResponse =
  /** status 200 Success */ NotificationPreferences;
export type SaveNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type SavePushTokenApiResponse = unknown;
export type SavePushTokenApiArg = {
  pushToken: PushToken;
};
export type ExportListApiResponse = /** status 200 Success */ CsvFile;
export type ExportListApiArg = {
  kind: ListKind;
};
export type PreviewImportApiResponse = /** status 200 Success */ ImportPreview;
export type PreviewImportApiArg = {
  body: {
    file: Blob;
  };
};
export type ImportBatchApiResponse = /** status 200 Success */ ImportResult;
export type ImportBatchApiArg = {
  importBatch: ImportBatch;
};
export type SuggestPinApiResponse = unknown;
export type SuggestPinApiArg = {
  pinSuggestionInput: PinSuggestionInput;
};
export type ListMySuggestionsApiResponse =
  /** status 200 Success */ PinSuggestionPage;
export type ListMySuggestionsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type GetModerationCountsApiResponse =
  /** status 200 Success */ ModerationCounts;
export type GetModerationCountsApiArg = void;
export type ListReportsApiResponse = /** status 200 Success */ ReportPage;
export type ListReportsApiArg = {
  limit?: number;
  cursor?: string;
};
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  reportId: string;
  reportDecisionInput: ReportDecisionInput;
};
export type ReinstateCollectorApiResponse = unknown;
export type ReinstateCollectorApiArg = {
  userId: string;
};
export type ListPendingLocationsApiResponse =
  /** status 200 Success */ TradingLocationPage;
export type ListPendingLocationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type UpdateLocationApiResponse =
  /** status 200 Success */ TradingLocation;
export type UpdateLocationApiArg = {
  locationId: string;
  locationInput: LocationInput;
};
export type ReviewLocationApiResponse = unknown;
export type ReviewLocationApiArg = {
  locationId: string;
  locationReview: LocationReview;
};
export type ListAuditEntriesApiResponse =
  /** status 200 Success */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListPendingSuggestionsApiResponse =
  /** status 200 Success */ PinSuggestionPage;
export type ListPendingSuggestionsApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListLikelyDuplicatesApiResponse =
  /** status 200 Success */ LikelyDuplicatePage;
export type ListLikelyDuplicatesApiArg = {
  suggestionId: string;
};
export type ApproveSuggestionApiResponse = unknown;
export type ApproveSuggestionApiArg = {
  suggestionId: string;
  pinApproval: PinApproval;
};
export type RejectSuggestionApiResponse = unknown;
export type RejectSuggestionApiArg = {
  suggestionId: string;
  pinRejection: PinRejection;
};
export type GetDeletionPageApiResponse = /** status 200 Success */ string;
export type GetDeletionPageApiArg = void;
export type SubmitDeletionCodeApiResponse = /** status 200 Success */ string;
export type SubmitDeletionCodeApiArg = void;
export type SubmitDeletionEmailApiResponse = /** status 200 Success */ string;
export type SubmitDeletionEmailApiArg = void;
export type ListFeedApiResponse = /** status 200 Success */ FeedPage;
export type ListFeedApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListCollectorsApiResponse = /** status 200 Success */ CollectorPage;
export type ListCollectorsApiArg = {
  limit?: number;
  cursor?: string;
  /** Without it, the list has suggestions */
  query?: string;
};
export type GetCollectorApiResponse =
  /** status 200 Success */ CollectorProfile;
export type GetCollectorApiArg = {
  collectorId: string;
};
export type ListFollowsApiResponse = /** status 200 Success */ CollectorPage;
export type ListFollowsApiArg = {
  collectorId: string;
  limit?: number;
  cursor?: string;
  relation: "followers" | "following";
};
export type ListSharedPinsApiResponse = /** status 200 Success */ SharedPinPage;
export type ListSharedPinsApiArg = {
  collectorId: string;
  limit?: number;
  cursor?: string;
  list: "trade" | "collection" | "wishlist";
};
export type ListTradersApiResponse = /** status 200 Success */ TraderPage;
export type ListTradersApiArg = {
  pinId: string;
  limit?: number;
  cursor?: string;
};
export type ListPublicBoardsApiResponse =
  /** status 200 Success */ PublicBoardPage;
export type ListPublicBoardsApiArg = {
  limit?: number;
  cursor?: string;
  collectorId?: string;
  setId?: string;
  seriesId?: string;
  characterId?: string;
  country?: string;
};
export type GetPublicBoardApiResponse = /** status 200 Success */ PublicBoard;
export type GetPublicBoardApiArg = {
  boardId: string;
};
export type FollowCollectorApiResponse = unknown;
export type FollowCollectorApiArg = {
  collectorId: string;
};
export type UnfollowCollectorApiResponse = unknown;
export type UnfollowCollectorApiArg = {
  collectorId: string;
};
export type ListBlockedCollectorsApiResponse =
  /** status 200 Success */ CollectorPage;
export type ListBlockedCollectorsApiArg = {
  limit?: number;
  cursor?: string;
};
export type BlockCollectorApiResponse = unknown;
export type BlockCollectorApiArg = {
  collectorId: string;
};
export type UnblockCollectorApiResponse = unknown;
export type UnblockCollectorApiArg = {
  collectorId: string;
};
export type GetSharingSettingsApiResponse =
  /** status 200 Success */ SharingSettings;
export type GetSharingSettingsApiArg = void;
export type UpdateSharingSettingsApiResponse = unknown;
export type UpdateSharingSettingsApiArg = {
  body: {
    isCollectionShared?: boolean;
    isWishlistShared?: boolean;
  };
};
export type ListTradeMatchesApiResponse =
  /** status 200 Success */ TradeMatchPage;
export type ListTradeMatchesApiArg = {
  limit?: number;
  cursor?: string;
  country?: string;
  collectorId?: string;
};
export type GetOwnRatingApiResponse = /** status 200 Success */ OwnRating;
export type GetOwnRatingApiArg = {
  subjectType: RatingSubjectType;
  subjectId: string;
};
export type RatePartnerApiResponse = unknown;
export type RatePartnerApiArg = {
  subjectType: RatingSubjectType;
  subjectId: string;
  ratingInput: RatingInput;
};
export type ListTradablePinsApiResponse =
  /** status 200 Success */ TradablePinPage;
export type ListTradablePinsApiArg = {
  collectorId: string;
  limit?: number;
  cursor?: string;
  side: TradeSideName;
  query?: string;
};
export type CreateOfferApiResponse = /** status 200 Success */ Trade;
export type CreateOfferApiArg = {
  offerInput: OfferInput;
};
export type ListTradesApiResponse = /** status 200 Success */ TradePage;
export type ListTradesApiArg = {
  limit?: number;
  cursor?: string;
  list: TradeList;
};
export type GetTradeApiResponse = /** status 200 Success */ Trade;
export type GetTradeApiArg = {
  tradeId: string;
};
export type ApplyTradeActionApiResponse = unknown;
export type ApplyTradeActionApiArg = {
  tradeId: string;
  tradeActionInput: TradeActionInput;
};
export type SetTradeAddressApiResponse = unknown;
export type SetTradeAddressApiArg = {
  tradeId: string;
  tradeAddressInput: TradeAddressInput;
};
export type MarkTradeSentApiResponse = unknown;
export type MarkTradeSentApiArg = {
  tradeId: string;
  shipment: Shipment;
};
export type ConfirmTradeReceiptApiResponse = unknown;
export type ConfirmTradeReceiptApiArg = {
  tradeId: string;
};
export type OpenSocketApiResponse = /** status 200 Success */ ServerFrame;
export type OpenSocketApiArg = void;
export type ListConversationsApiResponse =
  /** status 200 Success */ ConversationPage;
export type ListConversationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type StartConversationApiResponse =
  /** status 200 Success */ Conversation;
export type StartConversationApiArg = {
  body: {
    collectorId: string;
  };
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Success */ UnreadMessages;
export type CountUnreadMessagesApiArg = void;
export type GetConversationApiResponse = /** status 200 Success */ Conversation;
export type GetConversationApiArg = {
  conversationId: string;
};
export type ListMessagesApiResponse = /** status 200 Success */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  limit?: number;
  cursor?: string;
};
export type SendMessageApiResponse = /** status 200 Success */ Message;
export type SendMessageApiArg = {
  conversationId: string;
  messageInput: MessageInput;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  conversationId: string;
  body: {
    sequence: number;
  };
};
export type GetPinPageApiResponse = /** status 200 Success */ string;
export type GetPinPageApiArg = {
  id: string;
};
export type GetSetPageApiResponse = /** status 200 Success */ string;
export type GetSetPageApiArg = {
  id: string;
};
export type GetBoardPageApiResponse = /** status 200 Success */ string;
export type GetBoardPageApiArg = {
  id: string;
};
export type GetCollectorPageApiResponse = /** status 200 Success */ string;
export type GetCollectorPageApiArg = {
  id: string;
};
export type Health = {
  status: "ok";
};
export type ErrorCode =
  | "validation_failed"
  | "unauthorized"
  | "forbidden"
  | "profile_required"
  | "not_found"
  | "payload_too_large"
  | "unsupported_media_type"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "code_incorrect"
  | "code_expired"
  | "code_attempts_exceeded"
  | "identity_invalid"
  | "account_suspended"
  | "already_decided"
  | "file_unreadable"
  | "handle_taken"
  | "collector_unavailable"
  | "email_unavailable"
  | "image_corrupt"
  | "image_too_large"
  | "image_unsupported"
  | "scanner_busy"
  | "invalid_transition"
  | "listing_removed"
  | "already_listed"
  | "quantity_exceeds_owned"
  | "units_reserved"
  | "shipping_required"
  | "payout_country_unsupported"
  | "payout_account_required"
  | "listing_not_purchasable"
  | "cart_full"
  | "stock_unavailable"
  | "shipping_unavailable"
  | "total_changed"
  | "total_too_low"
  | "total_too_high"
  | "unpaid_order_exists"
  | "unpaid_order_limit"
  | "payment_unavailable"
  | "webhook_signature_invalid"
  | "trade_pins_unavailable"
  | "quantity_limit"
  | "already_rated";
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    fields?: {
      [key: string]: string;
    };
    retryAfterSeconds?: number;
    /** The current total, with total_changed */
    totalCents?: number;
    requestId: string;
  };
};
export type EmailCodeReceipt = {
  resendAfterSeconds: number;
};
export type EmailCodeRequest = {
  email: string;
};
export type Role = "collector" | "moderator";
export type Profile = {
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  bio: string;
  country: string;
};
export type CurrentUser = {
  id: string;
  email: string | null;
  role: Role;
  profile: Profile | null;
  isSuspended: boolean;
};
export type Session = {
  token: string;
  user: CurrentUser;
};
export type EmailCredentials = {
  email: string;
  code: string;
};
export type IdentityProviderId = "apple" | "google";
export type IdentityProviderPage = {
  items: IdentityProviderId[];
  nextCursor: string | null;
};
export type SignInAttempt = {
  authorizationUrl: string;
  state: string;
  nonce: string;
};
export type SignInAttemptRequest = {
  provider: IdentityProviderId;
  returnUrl: string;
};
export type SocialCredentials = {
  provider: IdentityProviderId;
  idToken: string;
  nonce: string;
  code?: string;
};
export type ProfileInput = {
  handle: string;
  displayName: string;
  avatarUrl?: string | null;
  bio?: string;
  country: string;
};
export type HandleAvailability = {
  isAvailable: boolean;
  suggestions: string[];
};
export type Upload = {
  url: string;
  thumbnailUrl: string;
};
export type EditionType = "open" | "limited" | "limited_release" | "unknown";
export type PinSetReference = {
  id: string;
  name: string;
  pinCount: number;
};
export type NamedReference = {
  id: string;
  name: string;
};
export type MarketValue = {
  medianCents: number;
  lowCents: number;
  highCents: number;
  currency: string;
  sampleCount: number;
};
export type Pin = {
  id: string;
  externalId: string | null;
  name: string;
  imageUrls: string[];
  thumbnailUrl: string | null;
  greyscaleThumbnailUrl: string | null;
  isImageOpaque: boolean;
  /** 2026, 2026-01 or 2026-01-08 */
  releaseDate: string | null;
  editionType: EditionType;
  editionSize: number | null;
  origin: string | null;
  description: string | null;
  set: PinSetReference | null;
  series: NamedReference | null;
  characters: NamedReference[];
  marketValue: MarketValue | null;
};
export type PinPage = {
  items: Pin[];
  nextCursor: string | null;
};
export type PinSort = "newest" | "oldest" | "name" | "value";
export type PinPreview = {
  id: string;
  name: string;
  thumbnailUrl: string | null;
  isImageOpaque: boolean;
};
export type PinSet = {
  id: string;
  name: string;
  pinCount: number;
  previewPins: PinPreview[];
  series: NamedReference | null;
  year: number | null;
};
export type PinSetPage = {
  items: PinSet[];
  nextCursor: string | null;
};
export type Series = {
  id: string;
  name: string;
  pinCount: number;
  previewPins: PinPreview[];
};
export type SeriesPage = {
  items: Series[];
  nextCursor: string | null;
};
export type Character = {
  id: string;
  name: string;
  pinCount: number;
  previewPins: PinPreview[];
};
export type CharacterPage = {
  items: Character[];
  nextCursor: string | null;
};
export type ReleaseYearPage = {
  items: number[];
  nextCursor: string | null;
};
export type CollectorSummary = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  country: string;
};
export type ListingKind = "sale" | "trade" | "both";
export type ListingStatus = "active" | "paused" | "sold" | "removed";
export type Condition = "new" | "like_new" | "used" | "damaged";
export type ShippingFees = {
  domesticCents: number;
  internationalCents: number | null;
};
export type Listing = {
  id: string;
  pin: Pin;
  seller: CollectorSummary;
  kind: ListingKind;
  status: ListingStatus;
  priceCents: number | null;
  currency: string;
  quantity: number;
  /** Listed units that no order or trade has reserved */
  availableQuantity: number;
  condition: Condition;
  photoUrls: string[];
  thumbnailUrl: string;
  description: string;
  shipping: ShippingFees | null;
  createdAt: string;
};
export type ListingPage = {
  items: Listing[];
  nextCursor: string | null;
};
export type MarketSegment = "sale" | "trade" | "iso";
export type ShippingFilter = "ships_to_me" | "free";
export type ListingSort = "newest" | "price_low" | "price_high";
export type ListingInput = {
  pinId: string;
  condition: Condition;
  kind: ListingKind;
  priceCents: number | null;
  quantity: number;
  photoUrls: string[];
  description: string;
};
export type RatingSummary = {
  count: number;
  positiveCount: number;
};
export type ListingDetail = Listing & {
  shareUrl: string;
  sellerSaleCount: number;
  sellerRating: RatingSummary;
  cartQuantity: number;
};
export type SellerSettings = {
  currency: string;
  /** False where the processor cannot pay out */
  canSell: boolean;
  shipping: ShippingFees | null;
};
export type MarketSummary = {
  currency: string;
  isoMatchCount: number;
  cartItemCount: number;
  unshippedSaleCount: number;
};
export type CartItem = {
  listing: Listing;
  quantity: number;
  /** What this buyer can buy now; 0 if the listing is unavailable */
  maxQuantity: number;
  /** The lesser of quantity and maxQuantity */
  purchaseQuantity: number;
  unitCents: number;
  /** Set if the price has changed since it was added */
  previousUnitCents: number | null;
};
export type CartGroup = {
  seller: CollectorSummary;
  items: CartItem[];
  currency: string;
  /** Null if the seller does not ship to the destination */
  shippingCents: number | null;
  totalCents: number;
  unpaidOrderId: string | null;
};
export type Address = {
  name: string;
  line1: string;
  line2: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
};
export type Cart = {
  groups: CartGroup[];
  destination: string;
  lastAddress: Address | null;
};
export type OrderRole = "buyer" | "seller";
export type OrderStatus =
  | "pending_payment"
  | "paid"
  | "shipped"
  | "completed"
  | "cancelled"
  | "refunded";
export type OrderItem = {
  listingId: string;
  pinId: string;
  pinName: string;
  photoUrl: string;
  condition: Condition;
  quantity: number;
  unitCents: number;
};
export type Order = {
  id: string;
  number: number;
  role: OrderRole;
  status: OrderStatus;
  buyer: CollectorSummary;
  seller: CollectorSummary;
  items: OrderItem[];
  shippingCents: number;
  totalCents: number;
  /** For the seller: the total less the platform fee */
  payoutCents: number | null;
  currency: string;
  address: Address | null;
  /** For the buyer, while payment is pending */
  paymentUrl: string | null;
  trackingNote: string | null;
  isHeld: boolean;
  settlement: ("refund" | "payout" | null) | ("refund" | "payout" | null);
  /** When the order is cancelled, refunded or completed automatically */
  dueAt: string | null;
  createdAt: string;
  paidAt: string | null;
  shippedAt: string | null;
  completedAt: string | null;
  cancelledAt: string | null;
  refundedAt: string | null;
  settledAt: string | null;
};
export type Checkout = {
  sellerId: string;
  address: Address;
  expectedTotalCents: number;
};
export type OrderPage = {
  items: Order[];
  nextCursor: string | null;
};
export type Shipment = {
  trackingNote: string;
};
export type PayoutAccountStatus =
  "unsupported" | "missing" | "incomplete" | "ready";
export type Payouts = {
  accountStatus: PayoutAccountStatus;
  currency: string;
  pendingCents: number;
  paidOutCents: number;
  feeBasisPoints: number;
};
export type PayoutOnboarding = {
  url: string;
};
export type Comment = {
  id: string;
  author: CollectorSummary;
  body: string;
  createdAt: string;
};
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type CommentInput = {
  body: string;
};
export type RejectionCode =
  | "pin_not_found"
  | "board_not_found"
  | "units_reserved"
  | "quantity_limit"
  | "owned_limit"
  | "wish_limit"
  | "board_limit"
  | "board_full";
export type OwnedRow = {
  pinId: string;
  condition: Condition;
  quantity: number;
  tradeQuantity: number;
  reservedQuantity: number;
  note: string | null;
  isHidden: boolean;
  addedAt: number;
};
export type WishPriority = "grail" | "high" | "normal";
export type CollectionEntry = {
  pinId: string;
  rows: OwnedRow[];
  wish: {
    priority: WishPriority;
    createdAt: number;
  } | null;
};
export type BoardBackground = "cork" | "navy" | "green" | "plum";
export type Board = {
  name: string;
  isPublic: boolean;
  background: BoardBackground;
  id: string;
  createdAt: number;
  pinIds: string[];
};
export type CollectionChanges = {
  entries: CollectionEntry[];
  boards: Board[];
  deletedBoardIds: string[];
};
export type PushResult = {
  results: {
    mutationId: string;
    rejectionCode: RejectionCode | null;
  }[];
  changes: CollectionChanges;
  serverTime: number;
};
export type CollectionEdit =
  | {
      type: "changeQuantity";
      pinId: string;
      condition: Condition;
      delta: number;
      /** Restored units keep the date on which they were added */
      isUndo?: boolean;
    }
  | {
      type: "changeCondition";
      pinId: string;
      condition: Condition;
      targetCondition: Condition;
      quantity: number;
      /** Restored units keep the date on which they were added */
      isUndo?: boolean;
    }
  | {
      type: "setTradeQuantity";
      pinId: string;
      condition: Condition;
      tradeQuantity: number;
    }
  | {
      type: "setNote";
      pinId: string;
      condition: Condition;
      note: string | null;
    }
  | {
      type: "setHidden";
      pinId: string;
      isHidden: boolean;
    }
  | {
      type: "setWish";
      pinId: string;
      priority: WishPriority | null;
    }
  | {
      type: "createBoard";
      boardId: string;
      fields: {
        name: string;
        isPublic: boolean;
        background: BoardBackground;
      };
    }
  | {
      type: "updateBoard";
      boardId: string;
      fields: {
        name?: string;
        isPublic?: boolean;
        background?: BoardBackground;
      };
    }
  | {
      type: "deleteBoard";
      boardId: string;
    }
  | {
      type: "addBoardPins";
      boardId: string;
      pinIds: string[];
    }
  | {
      type: "removeBoardPins";
      boardId: string;
      pinIds: string[];
    }
  | {
      type: "reorderBoard";
      boardId: string;
      pinIds: string[];
    };
export type CollectionMutation = {
  id: string;
  editedAt: number;
  edit: CollectionEdit;
};
export type PushRequest = {
  mutations: CollectionMutation[];
};
export type PullResult = {
  /** The device must discard its cache before it applies this page */
  isReset: boolean;
  changes: CollectionChanges;
  pins: Pin[];
  cursor: string;
  hasMore: boolean;
  serverTime: number;
};
export type PullRequest = {
  cursor: string | null;
};
export type ScanMatch = {
  pinId: string;
  score: number;
  pin: Pin;
};
export type Scan = {
  id: string;
  /** Needs the owner's token. Null once deleted. */
  imageUrl: string | null;
  createdAt: string;
  matches: ScanMatch[];
};
export type ScanPage = {
  items: Scan[];
  nextCursor: string | null;
};
export type LocationType = "park" | "resort" | "store" | "event" | "other";
export type TradingLocation = {
  id: string;
  name: string;
  type: LocationType;
  lat: number;
  lng: number;
  hoursNote: string;
  pinsNote: string;
  status: "pending" | "approved" | "rejected";
};
export type TradingLocationPage = {
  items: TradingLocation[];
  nextCursor: string | null;
};
export type LocationInput = {
  name: string;
  type: LocationType;
  lat: number;
  lng: number;
  hoursNote: string;
  pinsNote: string;
};
export type NotificationCategory =
  | "message"
  | "iso_match"
  | "comment"
  | "follower"
  | "order"
  | "trade"
  | "moderation";
export type Activity = {
  id: string;
  category: NotificationCategory;
  actor: CollectorSummary | null;
  /** Follows the actor’s name where there is an actor */
  summary: string;
  preview: string | null;
  /** The app link to open */
  path: string;
  imageUrl: string | null;
  createdAt: string;
  isRead: boolean;
};
export type ActivityPage = {
  items: Activity[];
  nextCursor: string | null;
};
export type UnreadActivity = {
  count: number;
};
export type NotificationPreferences = {
  mutedCategories: NotificationCategory[];
};
export type PushToken = {
  platform: "ios" | "android";
  token: string;
};
export type CsvFile = {
  fileName: string;
  content: string;
};
export type ListKind = "owned" | "wishlist" | "boards";
export type ImportRow = {
  rowNumber: number;
  /** How the file names the pin */
  label: string;
  /** Null for an ambiguous row, and for the row of an empty board */
  pinId: string | null;
  /** Not empty for an ambiguous row */
  candidateIds: string[];
  copy: {
    condition: Condition;
    quantity: number;
    tradeQuantity: number;
    note: string;
    isHidden: boolean;
  };
  priority: WishPriority;
  board: {
    name: string;
    isPublic: boolean;
    background: BoardBackground;
    /** Tells boards of one name apart: 1 for the first, 2 for the second */
    number: number;
  } | null;
};
export type ImportPreview = {
  suggestedKind: ListKind;
  rows: ImportRow[];
  /** Every candidate, and the first few matched pins */
  pins: Pin[];
  unknownRows: {
    rowNumber: number;
    label: string;
    problem: string;
  }[];
  unknownRowsFile: CsvFile;
  ignoredHeaders: string[];
};
export type ImportResult = {
  addedCount: number;
  /** Already there, and left as they are */
  skippedCount: number;
  /** Past a limit, or not in the catalog */
  refusedCount: number;
};
export type ImportBatch = {
  copies?: {
    condition: Condition;
    quantity: number;
    tradeQuantity: number;
    note: string;
    isHidden: boolean;
    pinId: string;
  }[];
  wishes?: {
    pinId: string;
    priority: WishPriority;
  }[];
  board?: {
    name: string;
    isPublic: boolean;
    background: BoardBackground;
    /** Tells boards of one name apart: 1 for the first, 2 for the second */
    number: number;
    pinIds: string[];
  };
};
export type PinDetails = {
  name: string;
  setName: string | null;
  seriesName: string | null;
  characterNames: string[];
  releaseDate: string | null;
  editionType: EditionType;
  editionSize: number | null;
  origin: string | null;
};
export type PinSuggestionInput = {
  photoUrl: string;
  details?: PinDetails;
  pinId?: string;
};
export type PinSuggestion = {
  id: string;
  collector: CollectorSummary;
  photoUrl: string;
  details: PinDetails | null;
  pin: Pin | null;
  status: "pending" | "approved" | "rejected";
  createdAt: string;
};
export type PinSuggestionPage = {
  items: PinSuggestion[];
  nextCursor: string | null;
};
export type ReportTargetType =
  | "listing"
  | "comment"
  | "profile"
  | "location"
  | "message"
  | "order"
  | "trade";
export type ReportInput = {
  targetType: ReportTargetType;
  targetId: string;
  reason: string;
};
export type ModerationCounts = {
  reportCount: number;
  pinCount: number;
  locationCount: number;
};
export type ReportDecision =
  "remove" | "suspend" | "refund" | "complete" | "cancel" | "dismiss";
export type Report = {
  id: string;
  reporter: CollectorSummary | null;
  reason: string;
  createdAt: string;
  targetType: ReportTargetType;
  /** Null once the target no longer exists */
  target: {
    title: string;
    text: string;
    imageUrl: string | null;
    /** An app link that a moderator can open */
    path: string | null;
    owner: CollectorSummary | null;
  } | null;
  decisions: ReportDecision[];
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type ReportDecisionInput = {
  decision: ReportDecision;
};
export type LocationReview = {
  isApproved: boolean;
};
export type AuditEntry = {
  id: string;
  moderator: CollectorSummary;
  action:
    | "remove"
    | "suspend"
    | "refund"
    | "complete"
    | "cancel"
    | "dismiss"
    | "reinstate"
    | "approve"
    | "reject"
    | "edit";
  targetType:
    | "listing"
    | "comment"
    | "profile"
    | "location"
    | "message"
    | "order"
    | "trade"
    | "pin";
  targetId: string;
  subject: CollectorSummary | null;
  isSubjectSuspended: boolean;
  createdAt: string;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type LikelyDuplicatePage = {
  items: ScanMatch[];
  nextCursor: string | null;
};
export type PinApproval = {
  details?: PinDetails;
};
export type PinRejection = {
  duplicatePinId?: string;
};
export type FeedItem =
  | {
      type: "pin_added";
      id: string;
      actor: CollectorSummary;
      createdAt: string;
      /** At most the feedBurstPinCount limit */
      pinCount: number;
      /** The newest six */
      pins: Pin[];
    }
  | {
      type: "listing_created";
      id: string;
      actor: CollectorSummary;
      createdAt: string;
      listing: Listing;
    };
export type FeedPage = {
  items: FeedItem[];
  nextCursor: string | null;
};
export type Collector = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  country: string;
  bio: string;
  /** The caller follows this collector */
  isFollowing: boolean;
};
export type CollectorPage = {
  items: Collector[];
  nextCursor: string | null;
};
export type CollectorProfile = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  country: string;
  bio: string;
  /** The caller follows this collector */
  isFollowing: boolean;
  isCollectionShared: boolean;
  isWishlistShared: boolean;
  /** This collector follows the caller */
  isFollower: boolean;
  followerCount: number;
  followingCount: number;
  rating: RatingSummary;
};
export type SharedPin = {
  id: string;
  pin: Pin;
  offer: {
    condition: Condition;
    quantity: number;
  } | null;
  priority: WishPriority | null;
};
export type SharedPinPage = {
  items: SharedPin[];
  nextCursor: string | null;
};
export type Trader = {
  id: string;
  collector: CollectorSummary;
  condition: Condition;
  quantity: number;
};
export type TraderPage = {
  items: Trader[];
  nextCursor: string | null;
};
export type PublicBoardSummary = {
  id: string;
  name: string;
  background: BoardBackground;
  owner: CollectorSummary;
  pinCount: number;
  /** The first four */
  pins: PinPreview[];
};
export type PublicBoardPage = {
  items: PublicBoardSummary[];
  nextCursor: string | null;
};
export type PublicBoard = {
  id: string;
  name: string;
  background: BoardBackground;
  owner: CollectorSummary;
  pinCount: number;
  pins: Pin[];
};
export type SharingSettings = {
  isCollectionShared: boolean;
  isWishlistShared: boolean;
};
export type MatchedPins = {
  count: number;
  /** Up to four, most wished-for first */
  previewPins: PinPreview[];
};
export type TradeMatch = {
  id: string;
  collector: CollectorSummary;
  rating: RatingSummary;
  grailCount: number;
  partnerPins: MatchedPins;
  ownPins: MatchedPins;
};
export type TradeMatchPage = {
  items: TradeMatch[];
  nextCursor: string | null;
};
export type OwnRating = {
  /** Null until I have rated */
  isPositive: boolean | null;
};
export type RatingSubjectType = "trade" | "order";
export type RatingInput = {
  isPositive: boolean;
};
export type TradablePin = {
  id: string;
  pin: Pin;
  condition: Condition;
  quantity: number;
  priority: WishPriority | null;
};
export type TradablePinPage = {
  items: TradablePin[];
  nextCursor: string | null;
};
export type TradeSideName = "own" | "partner";
export type TradeStatus =
  | "offered"
  | "accepted"
  | "in_progress"
  | "in_review"
  | "completed"
  | "declined"
  | "countered"
  | "withdrawn"
  | "expired"
  | "cancelled";
export type TradeMethod = "postal" | "in_person";
export type TradeItem = {
  pin: Pin;
  condition: Condition;
  quantity: number;
  giverId: string;
};
export type TradeSide = {
  collector: CollectorSummary;
  address: Address | null;
  trackingNote: string | null;
  sentAt: string | null;
  receivedAt: string | null;
};
export type Trade = {
  id: string;
  status: TradeStatus;
  method: TradeMethod;
  proposerId: string;
  recipientId: string;
  items: TradeItem[];
  /** When the offer expires, or the stalled trade goes to a moderator */
  dueAt: string | null;
  number: number;
  conversationId: string;
  ownSide: TradeSide;
  partnerSide: TradeSide;
  createdAt: string;
  acceptedAt: string | null;
  updatedAt: string;
};
export type OfferItemInput = {
  pinId: string;
  condition: Condition;
  quantity: number;
};
export type OfferInput = {
  /** Sending the same clientId again stores nothing */
  clientId?: string;
  recipientId: string;
  method: TradeMethod;
  givenItems: OfferItemInput[];
  requestedItems: OfferItemInput[];
  /** The recipient's offer that this one declines */
  counteredTradeId?: string;
};
export type TradePage = {
  items: Trade[];
  nextCursor: string | null;
};
export type TradeList = "active" | "past";
export type TradeAction = "accept" | "decline" | "withdraw" | "cancel";
export type TradeActionInput = {
  action: TradeAction;
};
export type TradeAddressInput = {
  address: Address;
};
export type TradeOffer = {
  id: string;
  status: TradeStatus;
  method: TradeMethod;
  proposerId: string;
  recipientId: string;
  items: TradeItem[];
  /** When the offer expires, or the stalled trade goes to a moderator */
  dueAt: string | null;
};
export type ServerFrame =
  | {
      type: "ready";
    }
  | {
      type: "heartbeat";
    }
  | {
      type: "message";
      id: string;
      conversationId: string;
      sequence: number;
      senderId: string;
      clientId: string;
      body: string;
      card:
        | {
            type: "pin";
            pin: Pin;
          }
        | {
            type: "listing";
            listing: Listing;
          }
        | {
            type: "trade";
            trade: TradeOffer;
          }
        | {
            type: "unavailable";
          }
        | null;
      createdAt: string;
      isRemoved: boolean;
    }
  | {
      type: "read";
      conversationId: string;
    }
  | {
      type: "error";
      clientId?: string;
      code: ErrorCode;
      message: string;
    };
export type Message = {
  id: string;
  conversationId: string;
  sequence: number;
  senderId: string;
  clientId: string;
  body: string;
  card:
    | {
        type: "pin";
        pin: Pin;
      }
    | {
        type: "listing";
        listing: Listing;
      }
    | {
        type: "trade";
        trade: TradeOffer;
      }
    | {
        type: "unavailable";
      }
    | null;
  createdAt: string;
  isRemoved: boolean;
};
export type Conversation = {
  id: string;
  peer: CollectorSummary;
  canSend: boolean;
  unreadCount: number;
  lastMessage: Message | null;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
};
export type UnreadMessages = {
  count: number;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type MessageCardInput =
  | {
      type: "pin";
      pinId: string;
    }
  | {
      type: "listing";
      listingId: string;
    };
export type MessageInput = {
  /** Sending the same clientId again stores nothing */
  clientId?: string;
  body: string;
  card?: MessageCardInput;
};
export const {
  useGetHealthQuery,
  useRequestEmailCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useListIdentityProvidersQuery,
  useStartSignInAttemptMutation,
  useForwardProviderAnswerMutation,
  useCreateSocialSessionMutation,
  useGetCurrentUserQuery,
  useDeleteAccountMutation,
  useSaveProfileMutation,
  useGetHandleAvailabilityQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useListPinsQuery,
  useGetPinQuery,
  useListSetsQuery,
  useGetSetQuery,
  useListSeriesQuery,
  useGetSeriesQuery,
  useListCharactersQuery,
  useGetCharacterQuery,
  useListReleaseYearsQuery,
  useListListingsQuery,
  useCreateListingMutation,
  useListOwnListingsQuery,
  useGetListingQuery,
  useUpdateListingMutation,
  useDeleteListingMutation,
  useSetListingStatusMutation,
  useGetSellerSettingsQuery,
  useSaveShippingFeesMutation,
  useGetListingPageQuery,
  useGetMarketSummaryQuery,
  useGetCartQuery,
  useSetCartQuantityMutation,
  useRemoveCartItemMutation,
  useCreateOrderMutation,
  useListOrdersQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
  useShipOrderMutation,
  useCompleteOrderMutation,
  useRefundOrderMutation,
  useGetPayoutsQuery,
  useStartPayoutOnboardingMutation,
  useListCommentsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useReceivePaymentWebhookMutation,
  useGetOrderReturnPageQuery,
  useGetPayoutReturnPageQuery,
  usePushMutationsMutation,
  usePullChangesMutation,
  useCreateScanMutation,
  useListScansQuery,
  useGetScanQuery,
  useGetScanImageQuery,
  useListLocationsQuery,
  useSuggestLocationMutation,
  useListActivityQuery,
  useCountUnreadActivityQuery,
  useMarkActivityReadMutation,
  useGetNotificationPreferencesQuery,
  useSaveNotificationPreferencesMutation,
  useSavePushTokenMutation,
  useExportListQuery,
  usePreviewImportMutation,
  useImportBatchMutation,
  useSuggestPinMutation,
  useListMySuggestionsQuery,
  useCreateReportMutation,
  useGetModerationCountsQuery,
  useListReportsQuery,
  useDecideReportMutation,
  useReinstateCollectorMutation,
  useListPendingLocationsQuery,
  useUpdateLocationMutation,
  useReviewLocationMutation,
  useListAuditEntriesQuery,
  useListPendingSuggestionsQuery,
  useListLikelyDuplicatesQuery,
  useApproveSuggestionMutation,
  useRejectSuggestionMutation,
  useGetDeletionPageQuery,
  useSubmitDeletionCodeMutation,
  useSubmitDeletionEmailMutation,
  useListFeedQuery,
  useListCollectorsQuery,
  useGetCollectorQuery,
  useListFollowsQuery,
  useListSharedPinsQuery,
  useListTradersQuery,
  useListPublicBoardsQuery,
  useGetPublicBoardQuery,
  useFollowCollectorMutation,
  useUnfollowCollectorMutation,
  useListBlockedCollectorsQuery,
  useBlockCollectorMutation,
  useUnblockCollectorMutation,
  useGetSharingSettingsQuery,
  useUpdateSharingSettingsMutation,
  useListTradeMatchesQuery,
  useGetOwnRatingQuery,
  useRatePartnerMutation,
  useListTradablePinsQuery,
  useCreateOfferMutation,
  useListTradesQuery,
  useGetTradeQuery,
  useApplyTradeActionMutation,
  useSetTradeAddressMutation,
  useMarkTradeSentMutation,
  useConfirmTradeReceiptMutation,
  useOpenSocketQuery,
  useListConversationsQuery,
  useStartConversationMutation,
  useCountUnreadMessagesQuery,
  useGetConversationQuery,
  useListMessagesQuery,
  useSendMessageMutation,
  useMarkConversationReadMutation,
  useGetPinPageQuery,
  useGetSetPageQuery,
  useGetBoardPageQuery,
  useGetCollectorPageQuery,
} = injectedRtkApi;
