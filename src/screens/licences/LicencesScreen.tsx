import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Vignette } from '@/components/art/Vignette';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useAppContext';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';

import { ART_CREDITS, type Credit, FONT_CREDITS, GUIDE_SOURCES } from './credits';
import packageLicences from './packageLicences.json';
import { useOpenWebPage } from './useOpenWebPage';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const version = useServices().device.getAppVersion();

  function renderCredit({ name, author, licence, url }: Credit): ReactNode {
    return (
      <ListRow
        key={name}
        title={name}
        detail={joinDetails(licence, `© ${author}`)}
        onPress={() => openWebPage(url)}
      />
    );
  }

  return (
    <Screen title={t('mare.rows.licences')}>
      <Column align="center" gap="xs">
        <Vignette figure="mareAndFoal" />
        <AppText role="heading" variant="title">
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" selectable>
          {t('licences.version', { version })}
        </AppText>
      </Column>
      <Card title={t('licences.privacy.title')}>
        <AppText>{t('licences.privacy.records')}</AppText>
        <AppText>{t('licences.privacy.names')}</AppText>
        <AppText>{t('licences.privacy.purchases')}</AppText>
      </Card>
      <Notice message={t('common.disclaimer')} />
      <RowGroup title={t('licences.art.title')}>
        <ListRow title={t('licences.art.ownTitle')} detail={t('licences.art.ownDetail')} />
        {ART_CREDITS.map(renderCredit)}
      </RowGroup>
      <RowGroup title={t('licences.fonts')}>{FONT_CREDITS.map(renderCredit)}</RowGroup>
      <RowGroup title={t('licences.software.title')}>
        <ListRow
          title={t('licences.software.packages')}
          detail={t('licences.software.packageCount', { count: packageLicences.packages.length })}
          onPress={() => navigation.navigate('Packages')}
        />
      </RowGroup>
      <RowGroup title={t('licences.sources.title')}>
        {GUIDE_SOURCES.map(({ subject, author, url }) => (
          <ListRow
            key={subject}
            title={t(`licences.sources.subjects.${subject}`)}
            detail={author}
            onPress={() => openWebPage(url)}
          />
        ))}
      </RowGroup>
      <Footnote text={t('licences.sources.note')} />
    </Screen>
  );
}
