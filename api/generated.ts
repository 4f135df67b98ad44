import { baseApi as api } from "./baseApi";
export const addTagTypes = ["health"] as const;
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
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ Health;
export type GetHealthApiArg = void;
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
  | "image_unsupported";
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
export const { useGetHealthQuery } = injectedRtkApi;
