import {
  changedFields,
  type Day,
  field,
  latestShiftOf,
  type Shift,
  shiftFields,
  type ShiftTimes,
  usualTimes,
} from '@crewlark/core';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useFormat, useSchemaForm } from '@/i18n';
import type { Routes } from '@/navigation';
import { useAll } from '@/store';

const schema = shiftFields.pick({ memberId: true, groupId: true, note: true }).extend({
  days: z.array(field.day).min(1),
  times: z.custom<ShiftTimes>(),
});

export interface ShiftForm {
  form: UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>>;
  usual: ShiftTimes[];
  /** A day of the week that the form opens on. */
  week: Day;
}

/** Filled from a draft and the shift being edited, or else like its person's latest shift. */
export function useShiftForm(params: Routes['ShiftForm'], editing: Shift | undefined): ShiftForm {
  const format = useFormat();
  const shifts = useAll('shift');
  const [usual] = useState(() => usualTimes(shifts, format.timeOf));
  const [habit] = useState(() => latestShiftOf(shifts, params.memberId));

  const given = { ...editing, ...changedFields<Partial<Shift>>({}, params.draft ?? {}) };
  const { startAt, endAt, groupId } = { ...habit, ...given };
  const day = given.startAt ? format.dayOf(given.startAt) : field.day.safeParse(params.day).data;
  const form = useSchemaForm(schema, {
    memberId: given.memberId ?? params.memberId ?? '',
    groupId: groupId ?? null,
    note: given.note ?? '',
    days: day ? [day] : [],
    times: {
      ...usual[0],
      ...(startAt && { start: format.timeOf(startAt) }),
      ...(endAt && { end: format.timeOf(endAt) }),
    },
  });
  return { form, usual, week: day ?? field.day.safeParse(params.week).data ?? format.today };
}
