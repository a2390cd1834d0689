import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Stack, useWide } from '@/components/ui';
import { SideBar } from './SideBar';

/** What stays in view around every signed-in screen. */
export function AppFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const wide = useWide();
  return (
    <Row gap={0} align="stretch" grow>
      {wide && <SideBar state={state} />}
      <Stack role="main" gap={0} grow>
        {children}
      </Stack>
    </Row>
  );
}
