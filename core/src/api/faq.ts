import {z} from 'zod';

export const faqQuerySchema = z.object({
  language: z.enum(['ja', 'en']).default('ja'),
});

export const faqItemSchema = z.object({
  id: z.string(),
  question: z.string(),
  answer: z.string(),
  order: z.int(),
});

export type FaqItem = z.infer<typeof faqItemSchema>;
