import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { saveChecklistItem } from '@/actions/checklist';
import { AppText } from '@/components/AppText';
import type { LabelledAction } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Checklist, ChecklistItem, ChecklistItemKey } from '@/models/checklist';
import { getMareAccess } from '@/models/entitlement';
import type { Mare } from '@/models/mare';

import { ChecklistRow } from './ChecklistRow';
import { GuideBanner } from './GuideBanner';
import { useChecklist } from './useChecklist';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

function ChecklistProgress({ checklist }: { readonly checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const { doneCount, totalCount } = checklist;
  const label =
    doneCount === totalCount
      ? t('checklist.complete')
      : t('checklist.progress', { doneCount, totalCount });
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={t('checklist.title')} fraction={doneCount / totalCount} />
    </Column>
  );
}

function useItemLinks(
  editableMare: Mare | undefined,
): Partial<Record<ChecklistItemKey, LabelledAction>> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { openAlarmSettings } = useServices().device;
  return {
    vetPhone: editableMare && {
      label: t(
        editableMare.vetPhone ? 'checklist.links.editVetPhone' : 'checklist.links.addVetPhone',
      ),
      onPress: () => navigation.navigate('Vet', { mareId: editableMare.id }),
    },
    notifications: {
      label: t('checklist.links.notifications'),
      onPress: () => navigation.navigate('NotificationSettings'),
    },
    exactAlarms: openAlarmSettings && {
      label: t('common.openSettings'),
      onPress: () => runAction(openAlarmSettings, { failureKey: 'notifications.failed' }),
    },
  };
}

export function ChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { device } = useServices();
  const { mareInFoal, checklist } = useChecklist();
  const editableMare = useAppState((state) =>
    mareInFoal && getMareAccess(state, mareInFoal) === 'editable' ? mareInFoal : undefined,
  );
  const itemLinks = useItemLinks(editableMare);

  async function saveItem(mareId: string, item: ChecklistItem): Promise<void> {
    device.playHaptic('tap');
    await runAction((context) => saveChecklistItem(context, mareId, item));
  }

  return (
    <Screen
      title={t('checklist.title')}
      subtitle={mareInFoal?.name}
      footer={mareInFoal && <ChecklistProgress checklist={checklist} />}
    >
      <GuideBanner guideKey="checklist" />
      {editableMare && <AppText variant="reading">{t('checklist.hint')}</AppText>}
      {mareInFoal ? (
        <ReadOnlyNotice mare={mareInFoal} />
      ) : (
        <Notice message={t('checklist.noPregnancy')} />
      )}
      {checklist.groups.map((group) => (
        <RowGroup key={group.key} title={t(`checklist.groups.${group.key}`)}>
          {group.items.map((item) => (
            <ChecklistRow
              key={item.key}
              item={item}
              link={itemLinks[item.key]}
              onChange={editableMare && ((changedItem) => saveItem(editableMare.id, changedItem))}
            />
          ))}
        </RowGroup>
      ))}
      <Disclaimer />
    </Screen>
  );
}
