import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { RowGroup } from '@/components/RowGroup';
import { ValueRow } from '@/components/ValueRow';
import { useTranslation } from '@/i18n/TranslationContext';
import { RECORD_KINDS, type RecordCounts } from '@/models/backup';
import { SPACING } from '@/theme/metrics';

interface RecordCountTableProps {
  readonly backupCounts: RecordCounts;
  /** Adds a column for what the phone holds now. */
  readonly currentCounts?: RecordCounts;
}

export function RecordCountTable({
  backupCounts,
  currentCounts,
}: RecordCountTableProps): ReactNode {
  const { t } = useTranslation();

  if (!currentCounts) {
    return (
      <RowGroup>
        {RECORD_KINDS.map((kind) => (
          <ValueRow key={kind} label={t(`backup.counts.${kind}`)} value={`${backupCounts[kind]}`} />
        ))}
      </RowGroup>
    );
  }

  const phoneLabel = t('backup.import.onPhone');
  const backupLabel = t('backup.import.inBackup');
  return (
    <RowGroup>
      <Row aria-hidden gap="sm" justify="flex-end" style={styles.row}>
        <AppText variant="smallLabel" color="textMuted" style={styles.count}>
          {phoneLabel}
        </AppText>
        <AppText variant="smallLabel" style={styles.count}>
          {backupLabel}
        </AppText>
      </Row>
      {RECORD_KINDS.map((kind) => {
        const label = t(`backup.counts.${kind}`);
        const spokenLabel = `${label}: ${phoneLabel} ${currentCounts[kind]}, ${backupLabel} ${backupCounts[kind]}`;
        return (
          <Row key={kind} accessible aria-label={spokenLabel} gap="sm" style={styles.row}>
            <AppText color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <AppText color="textMuted" style={styles.count}>
              {currentCounts[kind]}
            </AppText>
            <AppText variant="label" style={styles.count}>
              {backupCounts[kind]}
            </AppText>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  label: { flex: 1 },
  count: { width: '26%', textAlign: 'right' },
});
