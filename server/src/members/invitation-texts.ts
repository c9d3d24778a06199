import { buildInvitationLink } from '../../../core/invitations.ts';
import type { Role } from '../../../core/roles.ts';
import { toSingleLine } from '../formats/text.ts';
import type { MailMessage } from '../mail/mailer.ts';
import type { ProjectRecord } from '../projects/project-record.ts';

interface InvitationDetails {
  project: ProjectRecord;
  role: Role;
  code: string;
  lifetimeDays: number;
  publicUrl: string;
}

export const INVITATION_PAGE_PATH = '/join';

export function buildInvitationMail(details: InvitationDetails): Omit<MailMessage, 'to'> {
  const { project, role, code, lifetimeDays, publicUrl } = details;
  const subject = toSingleLine(`${project.ownerName} shared “${project.title}” with you`);
  const rights = role === 'viewer' ? 'read it and add bookmarks' : 'edit and export it';
  const paragraphs = [
    `${subject} on Cuefinch. You can ${rights}.`,
    `Open this link on your phone:\n${publicUrl}${INVITATION_PAGE_PATH}?code=${code}`,
    `Or choose “Join a project” in the Cuefinch app and enter this code:\n${code}`,
    `The invitation is for one person and lasts ${lifetimeDays} days. If the app asks for a server address, it is ${publicUrl}`,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}

/**
 * Mail apps do not make custom-scheme links tappable, so the mail links to this page, which links
 * to the app. `code` must contain only letters, digits and hyphens, because it is not escaped.
 */
export function buildInvitationPage(code: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Your Cuefinch invitation</title>
<style>
  body { max-width: 22rem; margin: 15vh auto; padding: 0 1.5rem; text-align: center; font: 1rem/1.5 system-ui, sans-serif }
  h1 { font-size: 1.6rem; line-height: 1.25 }
  a { display: block; margin: 2rem 0; padding: 1rem; border-radius: 18px; background: #E85800; color: #FFF; font-size: 1.2rem; font-weight: 700; text-decoration: none }
  code { font-size: 1.5rem; font-weight: 700; user-select: all }
</style>
<h1>A project has been shared with you</h1>
<a href="${buildInvitationLink(code)}">Open in Cuefinch</a>
<p>If nothing opens, install Cuefinch on your phone, choose “Join a project” and enter this code.</p>
<code>${code}</code>
</html>`;
}
