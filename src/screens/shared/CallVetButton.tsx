import { type ReactNode, useState } from 'react';

import { saveEmergencyVetPhone } from '@/actions/mares';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import { parsePhoneNumber } from '@/models/phoneNumbers';

import { VetPhoneSheet } from './VetPhoneSheet';

interface CallVetButtonProps {
  /** Without a mare, a typed number is dialled and not saved. */
  readonly mare: Mare | undefined;
  readonly size?: 'regular' | 'large';
}

/** Calls the mare's vet, and asks for the number when none is saved. */
export function CallVetButton({ mare, size = 'regular' }: CallVetButtonProps): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [undialledPhone, setUndialledPhone] = useState<string>();
  const savedPhone = mare?.vetPhone;

  async function dialPhone(vetPhone: string): Promise<void> {
    try {
      await context.services.device.dialNumber(parsePhoneNumber(vetPhone) ?? '');
      setUndialledPhone(undefined);
    } catch {
      setUndialledPhone(vetPhone);
    }
  }

  async function dialTypedPhone(vetPhone: string): Promise<void> {
    setIsSheetOpen(false);
    if (mare) void saveEmergencyVetPhone(context, mare.id, vetPhone);
    await dialPhone(vetPhone);
  }

  return (
    <Column gap="sm">
      {undialledPhone ? (
        <Column role="alert" align="center">
          <AppText variant="detail" isCentered>
            {t('vet.cannotCall')}
          </AppText>
          <AppText variant="largeLabel" selectable isCentered>
            {undialledPhone}
          </AppText>
        </Column>
      ) : null}
      <Button
        variant="emergency"
        size={size}
        icon="phone"
        label={t('vet.call')}
        detail={savedPhone}
        onPress={() => (savedPhone ? dialPhone(savedPhone) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <VetPhoneSheet
          submitLabel={t(mare ? 'vet.saveAndCall' : 'vet.callNumber')}
          onSubmit={dialTypedPhone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
