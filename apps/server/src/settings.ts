import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  SESSION_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }),
  PUBLIC_URL: webAddress,
  PHOTO_DIR: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  SPEECH_URL: webAddress.optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof schema>;

/** Something that whoever starts the server has to put right. It is printed without a stack. */
export class SetupError extends Error {}

/** An empty setting counts as left out. Every missing or bad one is named, and no value is. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = path.join('');
    return `  ${name}: ${given[name] ? message : 'is not set'}`;
  });
  throw new SetupError(['These settings need attention (see .env.example):', ...faults].join('\n'));
}
