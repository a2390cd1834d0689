import { type ReactNode, useEffect, useState } from 'react';
import { Deferred } from '@/components/ui';
import { useOnPointsEarned } from '@/store';
import { CelebrationBanner } from './CelebrationBanner';

const DISPLAY_DURATION_MS = 3000;

/** Shows a banner for newly earned points. Points that arrive while it is visible are added to it. */
export function PointsCelebration(): ReactNode {
  const [amount, setAmount] = useState(0);
  useOnPointsEarned((earnedAmount) => setAmount((current) => current + earnedAmount));

  useEffect(() => {
    if (amount === 0) return;
    const timer = setTimeout(() => setAmount(0), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [amount]);

  return (
    amount > 0 && (
      <Deferred>
        <CelebrationBanner key={amount} amount={amount} />
      </Deferred>
    )
  );
}
