import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from './fields';
import { localeSchema } from './locale';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'invalid_code');

export const displayNameSchema = createRequiredTextSchema(40);

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  /** Empty until the user chooses one. */
  displayName: z.string(),
  locale: localeSchema,
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;
