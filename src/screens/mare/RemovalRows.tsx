import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { archiveMare, deleteMare, unarchiveMare } from '@/actions/mares';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/hooks/useAppContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { listMareImages, type Mare } from '@/models/mare';
import type { DialogRequest } from '@/services/dialogs';

export function RemovalRows({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();

  async function moveToArchive(): Promise<void> {
    await runAction((context) => archiveMare(context, mare.id), {
      successMessage: t('mare.archived'),
      undoAction: (context) => unarchiveMare(context, mare.id),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const deleteButton = { label: t('common.delete'), isDestructive: true };
    const buttons: DialogRequest['buttons'] = mare.isArchived
      ? [deleteButton]
      : [{ label: t('mare.deletion.archiveInstead') }, deleteButton];
    const buttonIndex = await dialogs.showDialog({
      title: t('mare.deletion.title', { name: mare.name }),
      message: t('mare.deletion.message', {
        pregnancyCount: mare.pregnancies.length,
        foalCount: mare.pregnancies.flatMap((pregnancy) => pregnancy.foals).length,
        photoCount: listMareImages(mare).length,
      }),
      cancelLabel: t('common.cancel'),
      buttons,
    });
    if (buttonIndex === undefined) return;
    if (buttons[buttonIndex] !== deleteButton) return moveToArchive();

    const isDeleted = await runAction((context) => deleteMare(context, mare.id), {
      successMessage: t('common.deleted'),
    });
    if (isDeleted) navigation.navigate('Tabs', { screen: 'Today' });
  }

  return (
    <RowGroup title={t('mare.sections.removal')}>
      {!mare.isArchived && (
        <ListRow
          icon="archive-outline"
          tone="neutral"
          title={t('mare.archive')}
          detail={t('mare.archiveDetail')}
          onPress={moveToArchive}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('mare.delete')}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
