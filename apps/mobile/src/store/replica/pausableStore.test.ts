import { configureStore } from '@reduxjs/toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CATCH_UP_DELAY_MS, createPausableStore } from './pausableStore';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createCounter({ isPaused }) {
  const source = configureStore({
    reducer: (count = 0, { type }) => (type === 'increment' ? count + 1 : count),
  });
  const store = createPausableStore(source);
  const notifiedCounts = [];
  const unsubscribe = store.subscribe(() => notifiedCounts.push(store.getState()));
  store.setPaused(isPaused);
  const incrementCount = () => store.dispatch({ type: 'increment' });
  return { source, store, notifiedCounts, incrementCount, unsubscribe };
}

test('notifies of every change while not paused', () => {
  const { notifiedCounts, incrementCount } = createCounter({ isPaused: false });
  incrementCount();
  incrementCount();
  expect(notifiedCounts).toEqual([1, 2]);
});

test('dispatches to the source but keeps its own state while paused', () => {
  const { source, store, incrementCount } = createCounter({ isPaused: true });
  incrementCount();
  expect([source.getState(), store.getState()]).toEqual([1, 0]);
});

test('debounces changes into one notification while paused', () => {
  const { notifiedCounts, incrementCount } = createCounter({ isPaused: true });
  incrementCount();
  vi.advanceTimersByTime(CATCH_UP_DELAY_MS - 1);
  incrementCount();
  vi.advanceTimersByTime(CATCH_UP_DELAY_MS);
  expect(notifiedCounts).toEqual([2]);
});

test('notifies synchronously when resumed', () => {
  const { store, notifiedCounts, incrementCount } = createCounter({ isPaused: true });
  incrementCount();
  store.setPaused(false);
  expect(notifiedCounts).toEqual([1]);
});

test('stays resumed after a pending debounce would have fired', () => {
  const { store, incrementCount } = createCounter({ isPaused: true });
  incrementCount();
  store.setPaused(false);
  vi.advanceTimersByTime(CATCH_UP_DELAY_MS);
  incrementCount();
  expect(store.getState()).toBe(2);
});

test('clears its timer when the last listener unsubscribes', () => {
  const { incrementCount, unsubscribe } = createCounter({ isPaused: true });
  incrementCount();
  unsubscribe();
  expect(vi.getTimerCount()).toBe(0);
});
