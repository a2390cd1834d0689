import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, orNull, requiredText } from './fields';

/** `YYYY-MM` in the workspace's time zone. */
const month = z.string();

export const awardFields = z.object({
  memberId: id,
  amount: z
    .int()
    .min(-limits.award)
    .max(limits.award)
    .refine((amount) => amount !== 0, 'Must not be 0'),
  reason: requiredText(limits.note),
});

export const pointsEntryRow = baseRow.extend({
  ...awardFields.shape,
  /** `bonus + timing`, trimmed so that the month stays at or above 0. */
  amount: z.int(),
  /** The task's bonus points, or what a manager awarded. */
  bonus: z.int(),
  /** What the bonus rule added for being on time, or took for being late. */
  timing: z.int(),
  kind: z.enum(['on_time', 'late', 'no_deadline', 'award']),
  month,
  taskId: orNull(id),
  createdBy: orNull(id),
});
export type PointsEntry = z.infer<typeof pointsEntryRow>;

export const monthTotalRow = baseRow.extend({ memberId: id, month, points: z.int() });
export type MonthTotal = z.infer<typeof monthTotalRow>;

export const bonusRuleFields = z.object({
  name: requiredText(limits.workspaceName).default('Standard'),
  pointsOnTime: z.int().min(0).max(limits.bonusPoints).default(5),
  pointsLatePenalty: z.int().min(0).max(limits.bonusPoints).default(3),
  monthlyTarget: z.int().min(0).max(limits.monthlyTarget).default(200),
});

export const bonusRuleRow = baseRow.extend(bonusRuleFields.shape);
export type BonusRule = z.infer<typeof bonusRuleRow>;
