import { z } from 'zod';
import { LANGUAGES } from '@/domain/language';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

export const screenshotOptionsSchema = z.object({
  theme: z.array(z.enum(['dark', 'light'])).default(['dark', 'light']),
  language: z.array(z.enum(LANGUAGES)).default(['en']),
  viewport: z.array(z.enum(['phone', 'small', 'tablet', 'landscape'])).default(['phone']),
  'text-scale': z.coerce.number().positive().default(1),
});
