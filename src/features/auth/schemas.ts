import { z } from 'zod';

import { LIMITS } from '@/api';

const { minLength, maxBytes } = LIMITS.password;

/** Zod's own pattern refuses accented addresses, which the server accepts. */
const EMAIL_PATTERN = /^[^\s@,;]+@(?:[^\s@,;.]+\.)+[^\s@,;.]{2,}$/;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(LIMITS.email.maxLength, 'This email address is too long')
  .regex(EMAIL_PATTERN, 'Enter an address such as name@example.com');

// The server counts code points for the minimum, and normalised UTF-8 bytes for the maximum.
const password = z
  .string()
  .refine(
    (text) => new TextEncoder().encode(text.normalize()).length <= maxBytes,
    `Use at most ${maxBytes} characters. An accented letter counts as two.`,
  );

export const signInSchema = z.object({
  email,
  password: password.min(1, 'Enter your password'),
});

export const registrationSchema = z.object({
  email,
  password: password.refine(
    (text) => [...text].length >= minLength,
    `Use at least ${minLength} characters`,
  ),
  disclaimerAccepted: z.boolean().refine(Boolean, 'Accept the disclaimer to create your account'),
});

export const passwordResetSchema = z.object({ email });
