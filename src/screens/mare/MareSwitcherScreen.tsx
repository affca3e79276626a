import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { SectionList } from 'react-native';

import { selectMare } from '@/actions/settings';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextBox } from '@/components/form/TextBox';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '@/components/ScreenFrame';
import { SectionLabel } from '@/components/SectionLabel';
import { useAddMareNavigation } from '@/hooks/useAddMareNavigation';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { buildMareSections, getSelectedMare } from '@/selectors/mares';

import { MareCard } from './MareCard';

const MIN_MARE_COUNT_FOR_SEARCH = 7;

export function MareSwitcherScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const openAddMare = useAddMareNavigation();
  const mares = useAppState((state) => state.mares);
  const selectedMare = useAppState(getSelectedMare);
  const [query, setQuery] = useState('');

  function openMare(mareId: string): void {
    void selectMare(context, mareId);
    navigation.goBack();
  }

  const searchBox = (
    <TextBox
      role="searchbox"
      label={t('mare.list.search')}
      placeholder={t('mare.list.search')}
      value={query}
      onChangeText={setQuery}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
  const emptyState = (
    <EmptyState
      figure="mare"
      icon="magnify"
      title={t('mare.list.noMatchTitle')}
      message={t('mare.list.noMatchMessage')}
      action={{ label: t('mare.list.showAll'), onPress: () => setQuery('') }}
    />
  );

  return (
    <ScreenFrame exit="close" title={t('mare.list.title')}>
      <SectionList
        sections={buildMareSections(mares, query)}
        keyExtractor={(mare) => mare.id}
        renderSectionHeader={({ section }) => (
          <SectionLabel title={t(`mare.list.groups.${section.key}`)} />
        )}
        renderItem={({ item: mare }) => (
          <MareCard
            mare={mare}
            isSelected={mare.id === selectedMare?.id}
            onPress={() => openMare(mare.id)}
          />
        )}
        ListHeaderComponent={mares.length >= MIN_MARE_COUNT_FOR_SEARCH ? searchBox : null}
        ListEmptyComponent={emptyState}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      <ScreenFooter>
        <Button icon="plus" label={t('mare.add')} onPress={openAddMare} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
