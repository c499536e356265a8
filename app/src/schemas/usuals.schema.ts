import * as z from 'zod/mini';

import { localDateSchema } from './fields.schema';

export const usualsOrderSchema = z.object({ date: localDateSchema, drinkKeys: z.array(z.string()) });

export type UsualsOrder = z.infer<typeof usualsOrderSchema>;
