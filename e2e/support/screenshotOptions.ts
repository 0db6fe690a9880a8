import * as valibot from 'valibot';
import { LANGUAGES } from '@/domain/language';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

function createListSchema<const Value extends string>(values: readonly Value[], defaultValues: Value[]) {
  return valibot.optional(valibot.array(valibot.picklist(values)), defaultValues);
}

export const screenshotOptionsSchema = valibot.object({
  theme: createListSchema(['dark', 'light'], ['dark', 'light']),
  language: createListSchema(LANGUAGES, ['en']),
  viewport: createListSchema(['phone', 'small', 'tablet', 'landscape'], ['phone']),
  'text-scale': valibot.optional(valibot.pipe(valibot.unknown(), valibot.toNumber(), valibot.gtValue(0)), 1),
});
