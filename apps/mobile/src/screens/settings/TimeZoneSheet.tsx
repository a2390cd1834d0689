import { createZoneSearch, fold, getZoneCity, type TimeZoneInfo } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ErrorState,
  LoadingState,
  NoMatchState,
  OptionRow,
  Pill,
  Row,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { deviceCalendar, joinDetails, useFormat, useTranslation } from '@/i18n';
import { useTimeZonesQuery } from '@/store/remote/timeZones';

const MAX_RESULTS = 20;

interface Props {
  /** The IANA name of the selected zone. */
  value: string;
  onChange: (zoneName: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: zones, isFetching, refetch } = useTimeZonesQuery(useFormat().language);
  const [query, setQuery] = useState('');

  function selectZone({ name, aliases }: TimeZoneInfo): void {
    onClose();
    if (!aliases.includes(value)) onChange(name);
  }

  const placeholder = isFetching ? <LoadingState /> : <ErrorState onRetry={refetch} />;
  return (
    <Sheet
      open
      title={t('settings.timeZone.title')}
      onClose={onClose}
      toolbar={
        <SearchField
          label={t('settings.timeZone.search')}
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      }
    >
      <Stack style={styles.results}>
        {zones ? (
          <ZoneResults zones={zones} query={query} value={value} onSelect={selectZone} />
        ) : (
          placeholder
        )}
      </Stack>
    </Sheet>
  );
}

interface ResultsProps extends Pick<Props, 'value'> {
  zones: TimeZoneInfo[];
  query: string;
  onSelect: (zone: TimeZoneInfo) => void;
}

/** Lists the zones that match `query`. With an empty query, the selected and device zones lead. */
function ZoneResults({ zones, query, value, onSelect }: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const searchZones = useMemo(() => createZoneSearch(zones), [zones]);
  const [deviceZone] = useState(() => deviceCalendar().timezone);

  const suggestions = [value, deviceZone].flatMap(
    (zoneName) => zones.find(({ aliases }) => aliases.includes(zoneName)) ?? [],
  );
  const results = query.trim() ? searchZones(query) : [...new Set([...suggestions, ...zones])];
  if (results.length === 0) return <NoMatchState />;

  return (
    <>
      <View role="radiogroup" aria-label={t('settings.timeZone.title')}>
        {results.slice(0, MAX_RESULTS).map((zone) => {
          const city = getZoneCity(zone.name);
          const otherCities = zone.cities.filter((name) => fold(name) !== fold(city));
          return (
            <OptionRow
              key={zone.name}
              title={city}
              subtitle={joinDetails(zone.country, otherCities.join(', '))}
              lines={2}
              active={zone.aliases.includes(value)}
              trailing={
                <Text variant="label" color="quiet">
                  {format.wallTime(zone.localTime)}
                </Text>
              }
              onPress={() => onSelect(zone)}
            >
              {zone.aliases.includes(deviceZone) && (
                <Row>
                  <Pill tone="blue" label={t('settings.timeZone.device')} />
                </Row>
              )}
            </OptionRow>
          );
        })}
      </View>
      {results.length > MAX_RESULTS && (
        <Text color="quiet" align="center">
          {t('forms.searchForMore', { count: results.length - MAX_RESULTS })}
        </Text>
      )}
    </>
  );
}

// The minimum height keeps the sheet, and so the search field, from moving as results change.
const styles = StyleSheet.create({ results: { minHeight: 680 } });
