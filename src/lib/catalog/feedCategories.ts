import Color from 'color';
import { z } from 'zod';

import { LIGHT_COLORS } from '@/lib/theme/colors';

import { type Category, CATEGORY_IDS, DEFAULT_CATEGORIES } from './categories';
import { ignoreInvalid, translationsSchema } from './fieldSchemas';
import { isObject } from './isObject';

const MIN_CONTRAST_RATIO = 4.5;

const categorySchema = z.object({
  id: z.enum(CATEGORY_IDS),
  label: ignoreInvalid(translationsSchema),
  icon: ignoreInvalid(z.string().regex(/^[a-z0-9-]+$/)),
  color: ignoreInvalid(
    z
      .string()
      .regex(/^#[0-9a-f]{6}$/i, { abort: true })
      .refine(
        (color) =>
          Color(color).contrast(Color(LIGHT_COLORS.onFill)) >=
          MIN_CONTRAST_RATIO,
      ),
  ),
});

/** Returns all ten categories: the valid values of `records`, and the defaults for the rest. */
export function parseCategories(records: unknown[]): Category[] {
  return CATEGORY_IDS.map((id) => {
    const defaultCategory = DEFAULT_CATEGORIES[id];
    const { data: category } = categorySchema.safeParse(
      records.find((record) => isObject(record) && record.id === id),
    );
    return {
      id,
      label: { ...defaultCategory.label, ...category?.label },
      icon: category?.icon ?? defaultCategory.icon,
      color: category?.color ?? defaultCategory.color,
    };
  });
}
