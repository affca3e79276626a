import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getSelectedMare } from '@/selectors/mares';

import { AppRows } from './AppRows';
import { PregnancyRows } from './PregnancyRows';
import { ProfileCard } from './ProfileCard';
import { RecordRows } from './RecordRows';
import { RemovalRows } from './RemovalRows';
import { NoMareState } from '../shared/NoMareState';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

export function MareScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mare = useAppState(getSelectedMare);

  const switchButton = mare && (
    <Button
      variant="soft"
      size="small"
      icon="swap-horizontal"
      label={t('mare.list.title')}
      onPress={() => navigation.navigate('MareSwitcher')}
    />
  );

  return (
    <Screen key={mare?.id} exit="none" title={t('common.tabs.Mare')} headerAccessory={switchButton}>
      {mare ? (
        <>
          <ProfileCard mare={mare} />
          <ReadOnlyNotice mare={mare} />
          <PregnancyRows mare={mare} />
          <RecordRows mare={mare} />
        </>
      ) : (
        <NoMareState />
      )}
      <AppRows />
      {mare && <RemovalRows mare={mare} />}
    </Screen>
  );
}
