/** Every `error.code` that the API answers with, and its HTTP status. */
export const errorStatuses = {
  invalid: 400,
  unauthorized: 401,
  code_wrong: 401,
  code_expired: 401,
  code_used: 401,
  code_locked: 401,
  forbidden: 403,
  no_access: 403,
  not_found: 404,
  invite_unknown: 404,
  invite_used: 409,
  already_member: 409,
  member_deactivated: 409,
  owns_workspace: 409,
  invalid_transition: 409,
  blocked: 409,
  not_yet: 409,
  shift_overlap: 409,
  group_in_use: 409,
  invite_expired: 410,
  too_large: 413,
  unsupported_format: 415,
  rate_limited: 429,
  server_error: 500,
  check_failed: 502,
  speech_failed: 502,
  command_failed: 502,
  not_set_up: 503,
  delivery_failed: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorReply {
  error: { code: ErrorCode; message: string; details?: object };
}
