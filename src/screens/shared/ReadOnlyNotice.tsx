import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { unarchiveMare } from '@/actions/mares';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useAppState, useMareAccess } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { hasFreeSlot } from '@/models/entitlement';
import type { Mare } from '@/models/mare';

/** Says why `mare` cannot be edited and how to change that. Renders nothing when she can. */
export function ReadOnlyNotice({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const access = useMareAccess(mare);
  const canUnarchive = useAppState(hasFreeSlot);
  if (access === 'editable') return null;

  async function restoreMare(): Promise<void> {
    if (canUnarchive) {
      await runAction((context) => unarchiveMare(context, mare.id), {
        successMessage: t('mare.unarchived'),
      });
    } else {
      navigation.navigate('Paywall', { reason: 'unarchive', mareId: mare.id });
    }
  }

  return (
    <Notice
      icon={access === 'archived' ? 'archive-outline' : 'lock-outline'}
      title={t(`mare.access.${access}.title`)}
      message={t(`mare.access.${access}.message`)}
    >
      {access === 'archived' ? (
        <Button size="small" label={t('mare.unarchive')} onPress={restoreMare} />
      ) : (
        <Row isWrapping gap="sm">
          <Button
            size="small"
            isFlexible
            label={t('premium.seePlans')}
            onPress={() => navigation.navigate('Paywall', { reason: 'readOnly' })}
          />
          <Button
            variant="text"
            size="small"
            isFlexible
            label={t('plans.editable.choose')}
            onPress={() => navigation.navigate('EditableMares')}
          />
        </Row>
      )}
    </Notice>
  );
}
