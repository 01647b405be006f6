import { z } from 'zod';
import { idSchema } from '../common/schemas';

export const staffPlanSchema = z.object({ id: idSchema, title: z.string() });
export type StaffPlan = z.infer<typeof staffPlanSchema>;
