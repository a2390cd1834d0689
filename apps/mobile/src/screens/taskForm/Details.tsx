import { blankDraft, changedFields, type TaskDraft } from '@crewlark/core';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { useReducedMotion } from '@/components/ui';
import { type DetailName, details } from './detailList';
import type { DetailProps } from './detailProps';
import { DetailTiles } from './DetailTiles';

interface Props extends Pick<DetailProps, 'of'> {
  offered: readonly DetailName[];
  scrollRef: RefObject<ScrollView | null>;
}

const blank = blankDraft('');

/** Renders an editor for each `offered` field that is in use, and a tile that adds each other one. */
export function Details({ of, offered, scrollRef }: Props): ReactNode {
  const { control, setValue } = useFormContext<TaskDraft>();
  const filled = useWatch({
    control,
    compute: (draft) => Object.keys(changedFields(blank, draft)),
  });
  const [shown, setShown] = useState<DetailName[]>([]);
  const [lastAdded, setLastAdded] = useState<DetailName>();
  const animated = !useReducedMotion();
  const isScrollPending = useRef(false);

  // An editor stays mounted once shown, even if its value is cleared.
  const hidden = offered.filter((name) => !shown.includes(name));
  const newlyShown = hidden.filter((name) => name === lastAdded || filled.includes(name));
  if (newlyShown.length > 0) setShown([...shown, ...newlyShown]);

  function addDetail(name: DetailName): void {
    const detail = details[name];
    if ('usual' in detail) setValue(name, detail.usual, { shouldDirty: true });
    setLastAdded(name);
    isScrollPending.current = true;
  }

  function scrollToAddedDetail({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isScrollPending.current) scrollRef.current?.scrollTo({ y: layout.y, animated });
    isScrollPending.current = false;
  }

  return (
    <>
      {shown.map((name) => {
        const { Editor } = details[name];
        return (
          <View key={name} onLayout={scrollToAddedDetail}>
            <Editor of={of} autoFocus={name === lastAdded} />
          </View>
        );
      })}
      {hidden.length > 0 && <DetailTiles names={hidden} onSelect={addDetail} />}
    </>
  );
}
