export const INVITATION_ROLES = ['viewer', 'editor'] as const;
export type InvitationRole = (typeof INVITATION_ROLES)[number];

export const MAX_INVITATION_CODE_LENGTH = 40;

const APP_LINK_PREFIX = 'cuefinch://join?code=';

/** Returns the deep link that opens an invitation in the app. */
export function buildInvitationLink(code: string): string {
  return APP_LINK_PREFIX + code;
}

/** Returns the code in a link from `buildInvitationLink`, or undefined for any other URL. */
export function parseInvitationLink(url: string): string | undefined {
  return url.startsWith(APP_LINK_PREFIX) ? url.slice(APP_LINK_PREFIX.length) : undefined;
}
