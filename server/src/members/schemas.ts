import { z } from 'zod';
import { INVITATION_ROLES } from '../../../core/invitations.ts';
import { ROLES } from '../../../core/roles.ts';
import { emailSchema, projectParamsSchema } from '../http/common-schemas.ts';

export const membershipParamsSchema = projectParamsSchema.extend({
  membershipId: z.uuid().toLowerCase(),
});
export type MembershipParams = z.infer<typeof membershipParamsSchema>;

export const roleUpdateSchema = z.object({ role: z.enum(INVITATION_ROLES) });

export const invitationSchema = roleUpdateSchema.extend({ inviteEmail: emailSchema });
export type Invitation = z.infer<typeof invitationSchema>;

export const membershipSchema = z
  .object({
    id: z.uuid(),
    projectId: z.uuid(),
    userId: z.uuid().nullable(),
    displayName: z.string().nullable(),
    inviteEmail: z.string().nullable().describe('Null unless the owner asks'),
    role: z.enum(ROLES),
    status: z
      .enum(['pending', 'active'])
      .describe(
        'An invited account is listed as pending until it enters its code or opens the project',
      ),
    invitationStatus: z
      .enum(['sending', 'sent', 'failed', 'expired'])
      .nullable()
      .describe('Null for an active membership'),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;
