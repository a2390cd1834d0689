import { z } from 'zod';

/** The zero-based `page` query parameter. */
export const pageIndex = z.coerce.number().pipe(z.uint32()).default(0);
