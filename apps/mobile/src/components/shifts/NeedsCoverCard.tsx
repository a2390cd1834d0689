import { memo, type ReactNode } from 'react';
import { PromptCard } from './PromptCard';
import { useCoverPrompt } from './useCoverPrompt';

/** Renders nothing while every shift is covered. */
export const NeedsCoverCard = memo(function NeedsCoverCard(): ReactNode {
  const prompt = useCoverPrompt();
  return prompt && <PromptCard {...prompt} />;
});
