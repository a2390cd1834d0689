import { z } from 'zod';
import { language } from '../entities/fields';
import { inviteRoles } from '../entities/invite';
import { type Member, memberFields } from '../entities/member';
import { type Workspace, workspaceFields } from '../entities/workspace';

export const SIGN_IN_CODE_MINUTES = 10;
export const INVITE_DAYS = 7;

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** In international form, however it was spaced: `+34600123456`. */
export const phoneNumber = z
  .string()
  .overwrite((typed) => typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+'))
  .regex(/^\+[1-9]\d{6,14}$/, 'Give the number with its country code, such as +34 600 123 456');

/** A sign-in or invite code, without the case, spaces and hyphens that people add. */
const typedCode = z
  .string()
  .max(64, { abort: true })
  .overwrite((typed) => typed.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, ''))
  .toUpperCase()
  .min(1);

const contact = z.object({ email: emailAddress.optional(), phone: phoneNumber.optional() });
export type Contact = z.infer<typeof contact>;

const oneContact = z.refine<Contact>(({ email, phone }) => !email !== !phone, {
  error: 'Give either an e-mail address or a phone number',
  path: ['email'],
});

export const requestCodeBody = contact
  .extend({ language: language.default('en') })
  .check(oneContact);

export const verifyCodeBody = contact.extend({ code: typedCode }).check(oneContact);

export const refreshBody = z.object({ refreshToken: z.string().max(200) });

export const signOutBody = z.object({ everywhere: z.boolean().default(false) }).prefault({});

const newMember = memberFields.pick({ displayName: true, language: true });

export const createWorkspaceBody = workspaceFields
  .pick({ name: true, timezone: true, weekStartsOn: true })
  .extend(newMember.shape);
export type CreateWorkspaceBody = z.infer<typeof createWorkspaceBody>;

export const joinWorkspaceBody = newMember.extend({ code: typedCode });
export type JoinWorkspaceBody = z.infer<typeof joinWorkspaceBody>;

export const createInviteBody = z.object({ role: z.enum(inviteRoles) });

export interface Capabilities {
  sms: boolean;
  photoCheck: boolean;
  speech: boolean;
}

export const accountSchema = z.object({
  user: z.object({ id: z.string(), email: z.string().nullable(), phone: z.string().nullable() }),
  memberships: z.array(
    z.object({
      workspaceId: z.string(),
      workspaceName: z.string(),
      memberId: z.string(),
      displayName: z.string(),
      role: memberFields.shape.role,
    }),
  ),
});
export type Account = z.infer<typeof accountSchema>;
export type Membership = Account['memberships'][number];

export interface Tokens {
  token: string;
  refreshToken: string;
}

/** The answer to creating or joining a workspace. */
export interface Joined {
  workspace: Workspace;
  member: Member;
}
