import { type ReactNode, use } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { NotFoundScreen } from '@/screens/shell/NotFoundScreen';
import { useMe } from '@/store';
import { mayOpen, ScreensContext } from '../destinations';
import type { Registration, ScreenProps } from '../registration';
import type { RouteName } from '../routes';

/** The screen that is registered under a name, if the user may open it. */
export function RouteScreen<Name extends RouteName>({
  name,
  ...props
}: ScreenProps<Name> & { name: Name }): ReactNode {
  const screens = use(ScreensContext);
  const me = useMe();
  const screen: Registration<Name> | undefined = screens[name];
  if (!screen || !mayOpen(me, screen)) return <NotFoundScreen />;
  return (
    <ErrorBoundary>
      <screen.component {...props} />
    </ErrorBoundary>
  );
}
