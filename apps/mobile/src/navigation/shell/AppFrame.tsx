import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Stack, useWide } from '@/components/ui';
import { ClockOffsetContext, FormatProvider } from '@/i18n';
import { NoticeWatcher } from '@/screens/notices/NoticeWatcher';
import { PointsCelebration } from '@/screens/points/PointsCelebration';
import { ResumeCapture } from '@/screens/proof/ResumeCapture';
import { MembershipSync } from '@/screens/settings/MembershipSync';
import { RefusalToasts } from '@/screens/sync/RefusalToasts';
import { useClockOffset, useWorkspace } from '@/store';
import { SideBar } from './SideBar';

interface Props {
  state: NavigationState;
  children: ReactNode;
}

/** What stays around every screen for as long as a workspace is open. */
export function AppFrame({ state, children }: Props): ReactNode {
  const wide = useWide();
  return (
    <ClockOffsetContext value={useClockOffset()}>
      <FormatProvider calendar={useWorkspace()}>
        <Row gap={0} align="stretch" grow>
          {wide && <SideBar state={state} />}
          <Stack role="main" gap={0} grow>
            {children}
          </Stack>
        </Row>
        <RefusalToasts />
        <NoticeWatcher />
        <ResumeCapture />
        <PointsCelebration />
        <MembershipSync />
      </FormatProvider>
    </ClockOffsetContext>
  );
}
