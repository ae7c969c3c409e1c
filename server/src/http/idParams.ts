import { z } from 'zod';
import { idSchema } from '../../../common/records/recordFields';

/** The parameters of a route whose path has `:id`. */
export const idParamsSchema = z.object({ id: idSchema });
