import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "users",
  "media",
  "catalog",
  "sync",
  "scans",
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
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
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
export type GetCurrentUserApiResponse = /** status 200 Success */ CurrentUser;
export type GetCurrentUserApiArg = void;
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
  | "handle_taken"
  | "email_unavailable"
  | "image_corrupt"
  | "image_too_large"
  | "image_unsupported"
  | "scanner_busy";
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    fields?: {
      [key: string]: string;
    };
    retryAfterSeconds?: number;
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
};
export type Session = {
  token: string;
  user: CurrentUser;
};
export type EmailCredentials = {
  email: string;
  code: string;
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
export type PinSet = {
  id: string;
  name: string;
  pinCount: number;
  previewPins: Pin[];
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
  previewPins: Pin[];
};
export type SeriesPage = {
  items: Series[];
  nextCursor: string | null;
};
export type Character = {
  id: string;
  name: string;
  pinCount: number;
  previewPins: Pin[];
};
export type CharacterPage = {
  items: Character[];
  nextCursor: string | null;
};
export type ReleaseYearPage = {
  items: number[];
  nextCursor: string | null;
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
export type Condition = "new" | "like_new" | "used" | "damaged";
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
export const {
  useGetHealthQuery,
  useRequestEmailCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useGetCurrentUserQuery,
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
  usePushMutationsMutation,
  usePullChangesMutation,
  useCreateScanMutation,
  useListScansQuery,
  useGetScanQuery,
  useGetScanImageQuery,
} = injectedRtkApi;
