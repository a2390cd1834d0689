export interface DetailProps {
  /** What the form is making. A template has neither people nor dates. */
  of: 'newTask' | 'task' | 'template';
  /** The user has just asked for this detail. */
  autoFocus: boolean;
}
