import { type ReactNode, use } from 'react';
import { VoiceActionContext } from '@/components/changes/VoiceActionContext';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { NotFoundScreen } from '@/screens/shell/NotFoundScreen';
import { useMe } from '@/store';
import { mayOpen, ScreensContext } from '../destinations';
import type { Registration, ScreenProps } from '../registration';
import type { RouteName, Routes } from '../routes';

/** The screen that is registered under a name, if the user may open it. */
export function RouteScreen<Name extends RouteName>({
  name,
  ...props
}: ScreenProps<Name> & { name: Name }): ReactNode {
  const screens = use(ScreensContext);
  const me = useMe();
  const screen: Registration<Name> | undefined = screens[name];
  if (!screen || !mayOpen(me, screen)) return <NotFoundScreen />;
  const params: Routes[RouteName] = props.params;
  const voiceAction = 'voiceAction' in params ? params.voiceAction : undefined;
  return (
    <ErrorBoundary>
      <VoiceActionContext value={voiceAction}>
        <screen.component {...props} />
      </VoiceActionContext>
    </ErrorBoundary>
  );
}
