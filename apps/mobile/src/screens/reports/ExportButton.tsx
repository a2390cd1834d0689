import { type ReportFile, reportFiles, type ReportRange } from '@crewlark/core';
import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Button, type IconName, Menu, useToast, useWide } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useExportReportMutation } from '@/store/remote/reports';

const fileIcons: Record<ReportFile, IconName> = {
  tasks: 'checkbox-outline',
  hours: 'time-outline',
  points: 'trophy-outline',
};

interface Props {
  range: ReportRange;
  disabled: boolean;
}

export function ExportButton({ range, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { language, dayRange } = useFormat();
  const showToast = useToast();
  const isWide = useWide();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [exportReport, { isLoading }] = useExportReportMutation();

  async function exportFile(file: ReportFile): Promise<void> {
    const decimal = getLocales()[0].decimalSeparator === ',' ? 'comma' : 'point';
    const { error } = await exportReport({
      file,
      fileName: `${t(`reports.export.${file}.name`)}_${range.from}_${range.to}.csv`,
      options: { ...range, language, decimal },
    });
    if (error) showToast({ tone: 'red', message: t('reports.export.failed') });
  }

  return (
    <>
      <Button
        icon="download-outline"
        label={t('reports.export.action')}
        size={isWide ? 'small' : 'regular'}
        disabled={disabled}
        busy={isLoading}
        onPress={() => setMenuOpen(true)}
      />
      <Menu
        title={t('reports.export.title', { range: dayRange(range.from, range.to) })}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        items={reportFiles.map((file) => ({
          icon: fileIcons[file],
          label: t(`reports.export.${file}.name`),
          hint: t(`reports.export.${file}.hint`),
          onPress: () => exportFile(file),
        }))}
      />
    </>
  );
}
