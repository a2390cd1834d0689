import { hasLineBreak, listLines } from '@crewlark/core';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useNewId } from '@/store';
import type { LineAction } from './LineRow';

export interface Lines<Item> {
  value: readonly Item[];
  onChange: (value: Item[]) => void;
  /** How many items the list holds. */
  most: number;
  /** The item with this text: a new one, or `item` reworded. */
  write: (id: string, text: string, item?: Item) => Item;
}

interface Editing {
  /** The item that is still in the "add" field. It is part of the value, so that Save keeps it. */
  typingId: string;
  /** Never changes, so that typing in one row leaves the others undrawn. */
  act: (action: LineAction) => void;
}

/** Edits a list of lines, in which a line break, typed or pasted, starts the next item. */
export function useLines<Item extends { id: string }>(
  lines: Lines<Item>,
  onLineEnd: () => void,
): Editing {
  const { value, onChange, most, write } = lines;
  const newId = useNewId();
  const [typingId, setTypingId] = useState(newId);

  function split(id: string, text: string, item: Item | undefined): Item[] {
    const texts = listLines(text);
    const room = Math.max(most - value.length + (item ? 1 : 0), 0);
    const items = texts
      .slice(0, room)
      .map((line, index) => (index === 0 ? write(id, line, item) : write(newId(), line)));
    const restId = newId();
    if (id === typingId) setTypingId(restId);
    // What does not fit stays in view as one piece, for the user to cut.
    return texts.length > room ? [...items, write(restId, texts.slice(room).join('\n'))] : items;
  }

  function written(id: string, text: string, item: Item | undefined): Item[] {
    if (hasLineBreak(text)) return split(id, text, item);
    return id === typingId && text.trim() === '' ? [] : [write(id, text, item)];
  }

  function act(action: LineAction): void {
    const item = value.find(({ id }) => id === action.id);
    const place = item ? value.indexOf(item) : value.length;
    const next = value.filter((other) => other !== item);
    if (action.type === 'write') next.splice(place, 0, ...written(action.id, action.text, item));
    if (action.type === 'move' && item) next.splice(place + action.by, 0, item);
    onChange(next);
    if (action.type === 'write' && action.text.endsWith('\n')) onLineEnd();
  }

  const latest = useRef(act);
  useLayoutEffect(() => {
    latest.current = act;
  });
  return { typingId, act: useCallback((action) => latest.current(action), []) };
}
