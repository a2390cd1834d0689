import {
  type NavigationProp,
  type ParamListBase,
  type RouteProp,
  StackActions,
  useFocusEffect,
  useIsFocused,
} from '@react-navigation/native';
import { type ReactNode, use, useCallback, useMemo } from 'react';
import {
  EmptyState,
  type Frame,
  FrameContext,
  SplitView,
  ToastOutlet,
  useWide,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { FocusRegion } from '@/platform/FocusRegion';
import { declareTitle } from '@/platform/page';
import { SyncLine } from '@/screens/sync/SyncLine';
import { isDestination } from '../destinations';
import { isTab, places } from '../places';
import type { RouteName } from '../routes';
import { type Split, SplitContext } from '../useNav';
import { RouteScreen } from './RouteScreen';
import { BuriedContext } from './Scene';

interface Props {
  route: RouteProp<ParamListBase>;
  navigation: NavigationProp<ParamListBase>;
}

const noParams = {};

/** Draws any route: its screen, in the frame that its place calls for, and its detail beside it. */
export function RouteHost({ route, navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const name = route.name as RouteName;
  const params: { selected?: string } = route.params ?? noParams;
  const { selected } = params;
  const { detail } = places[name];

  const { listPane, detailPane } = useMemo(() => {
    const select = (id: string | undefined): void => navigation.setParams({ selected: id });
    const split = wide && detail ? { detail, select } : null;
    const isTop = isTab(name) || (wide && isDestination(name));
    return {
      listPane: {
        split: split && { ...split, pane: 'list' },
        frame: {
          exit: isTop ? undefined : { kind: 'back', onPress: navigation.goBack },
          status: name !== 'Changes' && <SyncLine />,
          toasts: <ToastsWhileFocused />,
          aboveTabBar: isTab(name) && !wide,
          inPane: !!split,
        },
      },
      detailPane: {
        split: split && { ...split, pane: 'detail' },
        frame: { exit: { kind: 'close', onPress: () => select(undefined) }, inPane: true },
      },
    } satisfies Record<string, PaneProps>;
  }, [name, detail, wide, navigation]);

  useFocusEffect(useCallback(() => declareTitle(t(`nav.titles.${name}`)), [name, t]));

  // A phone that follows a link from a wide window has no room beside the list.
  useFocusEffect(
    useCallback(() => {
      if (wide || !detail || !selected) return;
      navigation.setParams({ selected: undefined });
      navigation.dispatch(StackActions.push(detail, { id: selected }));
    }, [wide, detail, selected, navigation]),
  );

  // A form stays, since it may hold unsaved input.
  if (use(BuriedContext) && !name.endsWith('Form')) return null;

  const screen = (
    <Pane {...listPane}>
      <RouteScreen name={name} params={params} setParams={navigation.setParams} />
    </Pane>
  );
  if (!detail) return screen;

  return (
    <SplitView
      list={screen}
      detail={
        selected ? (
          <Pane key={selected} {...detailPane}>
            <FocusRegion>
              <RouteScreen
                name={detail}
                params={{ id: selected }}
                setParams={({ id }) => navigation.setParams({ selected: id })}
              />
            </FocusRegion>
          </Pane>
        ) : (
          <EmptyState
            icon="reader-outline"
            tone="neutral"
            title={t('nav.nothingOpen.title')}
            hint={t('nav.nothingOpen.hint')}
          />
        )
      }
    />
  );
}

interface PaneProps {
  frame: Frame;
  split: Split | null;
  children?: ReactNode;
}

function Pane({ frame, split, children }: PaneProps): ReactNode {
  return (
    <SplitContext value={split}>
      <FrameContext value={frame}>{children}</FrameContext>
    </SplitContext>
  );
}

function ToastsWhileFocused(): ReactNode {
  return useIsFocused() && <ToastOutlet />;
}
