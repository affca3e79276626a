import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { StackRoutes } from '@/navigation/routes';

import packageLicences from './packageLicences.json';
import { useOpenWebPage } from './useOpenWebPage';

export function PackageLicenceScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PackageLicence'>): ReactNode {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const { packageIndex } = route.params;
  const entry = packageLicences.packages[packageIndex];
  if (!entry) throw new RangeError(`packageIndex ${packageIndex} is out of range`);
  const { name, version, licence, url, paragraphIndexes } = entry;

  return (
    <Screen
      title={name}
      subtitle={joinDetails(version, licence)}
      footer={
        <Button
          variant="soft"
          icon="open-in-new"
          label={t('licences.software.openProject')}
          onPress={() => openWebPage(url)}
        />
      }
    >
      <Card>
        {paragraphIndexes.length === 0 && (
          <AppText>{t('licences.software.noText', { licence })}</AppText>
        )}
        {paragraphIndexes.map((paragraphIndex, position) => (
          <AppText key={position}>{packageLicences.paragraphs[paragraphIndex]}</AppText>
        ))}
      </Card>
    </Screen>
  );
}
