import { ProofScreen } from '@/screens/proof/ProofScreen';
import { ReviewScreen, useReviewCount } from '@/screens/proof/ReviewScreen';
import type { Screens } from '../registration';

export const proof: Screens = {
  Proof: { component: ProofScreen },
  Review: { component: ReviewScreen, needs: 'proof.review', useCount: useReviewCount },
};
