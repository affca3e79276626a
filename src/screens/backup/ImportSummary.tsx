import type { ReactNode } from 'react';

import type { ImportPreview } from '@/actions/backup';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { countOmissions, countRecords } from '@/models/backup';
import { findById } from '@/models/collections';

import { formatMareNames, formatOmissions } from './backupText';
import { RecordCountTable } from './RecordCountTable';

interface ImportSummaryProps {
  readonly preview: ImportPreview;
}

export function isReplacingRecords(preview: ImportPreview): boolean {
  return preview.hasUnreadableRecords || preview.currentCounts?.mares !== 0;
}

function ReplacementNotice({ preview }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const currentMares = useAppState((state) => state.mares);
  const removedMares = currentMares.filter((mare) => !findById(preview.backup.data.mares, mare.id));
  const paragraphs = [
    t('backup.import.replaceMessage'),
    removedMares.length > 0 &&
      t('backup.import.removedMares', { names: formatMareNames(t, removedMares) }),
    preview.hasUnreadableRecords && t('backup.import.replaceUnreadable'),
  ];
  return (
    <Notice
      tone="danger"
      title={t('backup.import.replaceTitle')}
      message={paragraphs.filter(Boolean).join('\n\n')}
    />
  );
}

/** What a verified backup holds and what it replaces. */
export function ImportSummary({ preview }: ImportSummaryProps): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const { data } = preview.backup;
  const isReplacing = isReplacingRecords(preview);
  const heading = t('backup.import.heading', { time: formatDateTime(data.metadata.createdAt) });
  const mareNames = formatMareNames(t, data.mares);
  const omissionsText = formatOmissions(t, countOmissions(data));

  return (
    <>
      {isReplacing ? (
        <>
          <ReplacementNotice preview={preview} />
          <Card title={heading}>
            <AppText color="textMuted">{mareNames}</AppText>
          </Card>
        </>
      ) : (
        <EmptyState
          figure="mareAndFoal"
          icon="backup-restore"
          title={heading}
          message={mareNames}
        />
      )}
      {omissionsText ? (
        <Notice title={t('backup.omissions.title')} message={omissionsText} />
      ) : null}
      <RecordCountTable
        backupCounts={countRecords(data)}
        currentCounts={isReplacing ? preview.currentCounts : undefined}
      />
      <Footnote icon="shield-check-outline" text={t('backup.import.verified')} />
      <Footnote icon="star-outline" text={t('backup.planNote')} />
    </>
  );
}
