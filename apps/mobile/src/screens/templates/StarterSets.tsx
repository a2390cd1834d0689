import { starterSet, type Trade, trades } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { type IconName, ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useAll } from '@/store';
import { StarterPreview } from './StarterPreview';

const icons: Record<Trade, IconName> = {
  cafe: 'cafe',
  salon: 'cut',
  cleaning: 'sparkles',
  building: 'hammer',
  workshop: 'construct',
};

export function StarterSets(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const templates = useAll('template');
  const [previewed, setPreviewed] = useState<Trade>();
  const sets = useMemo(
    () => trades.map((trade) => ({ trade, offers: starterSet(trade, language, templates) })),
    [language, templates],
  );
  const preview = sets.find(({ trade }) => trade === previewed);

  return (
    <Stack>
      <SectionHeader title={t('templates.starters.title')} />
      <ListCard>
        {sets.map(({ trade, offers }) => {
          const added = offers.filter((offer) => offer.added).length;
          return (
            <ListRow
              key={trade}
              icon={icons[trade]}
              title={t(`templates.starters.trades.${trade}`)}
              subtitle={
                added > 0
                  ? t('templates.starters.someAdded', { added, total: offers.length })
                  : t('templates.starters.count', { count: offers.length })
              }
              onPress={() => setPreviewed(trade)}
            />
          );
        })}
      </ListCard>
      {preview && <StarterPreview {...preview} onClose={() => setPreviewed(undefined)} />}
    </Stack>
  );
}
