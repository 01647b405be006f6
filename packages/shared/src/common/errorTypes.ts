export type ErrorDetails = Record<string, unknown>;

/** Maps an error code to the text that the app shows for it. */
export type ErrorMessages = Record<string, string | ((details: ErrorDetails) => string)>;

/** The body of every error response. `message` is for programmers and is never shown. */
export interface ErrorResponse {
  code: string;
  message: string;
  details: ErrorDetails;
}
