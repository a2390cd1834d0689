/** Whether React Native's `Share` can open the system's share sheet. */
export const hasShareSheet = (): boolean => true;
