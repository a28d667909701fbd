import { handleField } from './people';

/** How the addresses that open the installed app begin: a personal link's, and a group's. */
export const APP_LINK_PATHS = ['/invite/', '/join/'];

export const inviteLink = (webUrl: string, handle: string) => `${webUrl}/invite/${handle}`;

/** Null for any other text. A handle from another site would name a different person here. */
export function invitingHandle(webUrl: string, scanned: string): string | null {
  const start = inviteLink(webUrl, '').toLowerCase();
  const link = scanned.trim().toLowerCase();
  if (!link.startsWith(start)) return null;
  return handleField.safeParse(link.slice(start.length).replace(/\/?([?#].*)?$/, '')).data ?? null;
}
