import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toggleShortlistedName } from '@/actions/foalNames';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useAppState } from '@/hooks/useAppState';
import { type BoundAction, useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { countCharacters } from '@/models/textLength';
import { SPACING } from '@/theme/metrics';

import type { NamingSubject } from './namingSubject';

interface NameRowProps {
  readonly name: string;
  readonly subject: NamingSubject;
  readonly onSelect: (name: string) => void;
  readonly onReport?: (name: string) => void;
}

export function NameRow({ name, subject, onSelect, onReport }: NameRowProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isShortlisted = useAppState((state) => state.settings.shortlistedNames.includes(name));
  const { pregnancy, maxLength } = subject;
  const isChosen = pregnancy.foals.some((foal) => foal.name === name);
  const length = countCharacters(name);
  // A name that was shortlisted for an American breed can exceed another mare's limit.
  const isTooLong = length > maxLength;
  const lengthText = t(isTooLong ? 'names.excessLength' : 'names.length', { length, maxLength });

  function toggleShortlist(): void {
    const toggleName: BoundAction = (context) => toggleShortlistedName(context, name);
    void runAction(
      toggleName,
      isShortlisted
        ? { successMessage: t('names.shortlist.removed'), undoAction: toggleName }
        : { successMessage: t('names.shortlist.added') },
    );
  }

  return (
    <Row gap="sm" style={styles.row}>
      <IconButton
        icon={isShortlisted ? 'heart' : 'heart-outline'}
        background={isShortlisted ? 'primarySoft' : undefined}
        label={t(isShortlisted ? 'names.shortlist.remove' : 'names.shortlist.add', { name })}
        onPress={toggleShortlist}
      />
      <Touchable
        label={[name, lengthText, isChosen && t('names.chosen')].filter(Boolean).join(', ')}
        onPress={() => onSelect(name)}
        style={styles.name}
      >
        <AppText variant="heading">{name}</AppText>
        <Row isWrapping gap="sm">
          <AppText variant="detail" color={isTooLong ? 'danger' : 'textMuted'}>
            {lengthText}
          </AppText>
          {isChosen && <Badge label={t('names.chosen')} />}
        </Row>
      </Touchable>
      {onReport && (
        <Touchable
          label={t('names.report.label', { name })}
          onPress={() => onReport(name)}
          style={styles.report}
        >
          <Icon name="flag-outline" size={20} color="textMuted" />
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('names.report.button')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  name: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  report: { alignItems: 'center', justifyContent: 'center' },
});
