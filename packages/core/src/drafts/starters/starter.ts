import type { TemplateFields } from '../../entities/template';

export type Words = readonly [english: string, spanish: string];

/** A template that comes with the product. */
export interface Starter extends Partial<
  Omit<TemplateFields, 'title' | 'description' | 'checklist' | 'subtasks'>
> {
  title: Words;
  checklist: readonly Words[];
}
