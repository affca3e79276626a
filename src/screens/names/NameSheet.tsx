import type { ReactNode } from 'react';

import { renameFoal } from '@/actions/foals';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Foal } from '@/models/foals';
import { getFoalName } from '@/selectors/offspring';

import type { NamingSubject } from './namingSubject';

interface NameSheetProps {
  readonly name: string;
  readonly subject: NamingSubject;
  readonly onClose: () => void;
}

/** Gives `name` to a foal, or shares it. */
export function NameSheet({ name, subject, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { mare, pregnancy, foals } = subject;

  function assignName(foal: Foal): void {
    const reference = { mareId: mare.id, pregnancyId: pregnancy.id, foalId: foal.id };
    onClose();
    void runAction((context) => renameFoal(context, reference, name), {
      successMessage: t('names.assign.done', { name }),
      undoAction: (context) => renameFoal(context, reference, foal.name),
    });
  }

  // iOS presents the share sheet over this modal, so the modal closes afterwards.
  async function shareName(): Promise<void> {
    const text = t('names.share.text', { name, mareName: mare.name });
    await runAction(({ services }) => services.shareSheet.shareText(text), {
      failureKey: 'names.share.failed',
    });
    onClose();
  }

  function renderAssignButton(foal: Foal, index: number): ReactNode {
    const twinKey = index === 0 ? 'firstFoal' : 'secondFoal';
    return (
      <Button
        key={foal.id}
        size="tall"
        label={t(`names.assign.${foals.length > 1 ? twinKey : 'onlyFoal'}`)}
        detail={foal.name ? t('names.assign.replaces', { name: foal.name }) : getFoalName(t, foal)}
        isDisabled={mare.isArchived}
        onPress={() => assignName(foal)}
      />
    );
  }

  const isChosen = pregnancy.foals.some((foal) => foal.name === name);
  return (
    <Sheet title={name} onClose={onClose}>
      <Footnote icon="book-open-variant" text={t('names.studbookAdvice')} />
      {foals.length === 0 && <Footnote icon="horseshoe" text={t('names.assign.noFoal')} />}
      {mare.isArchived && <Footnote icon="archive-outline" text={t('common.errors.archived')} />}
      {isChosen ? (
        <Footnote icon="check" color="primary" text={t('names.assign.done', { name })} />
      ) : (
        foals.map(renderAssignButton)
      )}
      <Button
        variant="soft"
        icon="share-variant-outline"
        label={t('names.share.button')}
        onPress={shareName}
      />
    </Sheet>
  );
}
