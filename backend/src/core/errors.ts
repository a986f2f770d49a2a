import type { ZodError } from 'zod';

/** A mistake in the environment. The entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** The request needs MySQL, which did not answer. */
export class UnavailableError extends Error {}

/** Formats `error` as one line that names each invalid field and omits its value. */
export function formatIssues(error: ZodError): string {
  return error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`).join('; ');
}

/** Prefers the root cause's code to its message, because socket errors quote IP addresses. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return describeError(error.cause);
  return 'code' in error ? String(error.code) : error.message;
}
