import { useRef, useState } from 'react';
import { type Failure, failureOf } from '@/store';
import { useFailureWords } from './useFailureWords';

interface ServerCall {
  /** Does nothing while an earlier run is under way. Resolves to whether it worked. */
  run: (call: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, in words. */
  error: string | undefined;
  clearError: () => void;
}

/** For the few actions that have to wait for the server, such as signing in. */
export function useServerCall(): ServerCall {
  const word = useFailureWords();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function run(call: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    const failed = await call().then(() => undefined, failureOf);
    running.current = false;
    setBusy(false);
    setFailure(failed);
    return !failed;
  }

  return { run, busy, error: failure && word(failure), clearError: () => setFailure(undefined) };
}
