import { z } from 'zod';

// The server enforces the same limits. Both sides count Unicode code points.
export const MAX_SUBJECT_LENGTH = 200;
export const MAX_BODY_LENGTH = 5000;
export const MAX_COMMENT_LENGTH = 2000;

export const RATINGS = [1, 2, 3, 4, 5] as const;

export const supportRequestSchema = z.object({
  subject: z.string().trim().min(1).max(MAX_SUBJECT_LENGTH),
  body: z.string().trim().min(1).max(MAX_BODY_LENGTH),
});

export const feedbackSchema = z.object({
  rating: z.literal(RATINGS),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
export type Feedback = z.infer<typeof feedbackSchema>;
