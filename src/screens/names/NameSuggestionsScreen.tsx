import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useIsPremium } from '@/hooks/useAppState';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { addPrefix } from '@/models/foalNames';

import { getNamingSubject } from './namingSubject';
import { SuggestionResults } from './SuggestionResults';
import { LockedState } from '../shared/LockedState';
import { type MareScreenProps, withMare } from '../shared/withMare';

function NameSuggestions({ mare, params }: MareScreenProps<'NameSuggestions'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { request } = params;

  return (
    <Screen title={t('mare.rows.foalNames')} subtitle={mare.name}>
      <RowGroup>
        <ListRow
          icon="creation"
          title={`${addPrefix(request.initialLetter, request.prefix)}…`}
          detail={joinDetails(
            t(`foals.sexes.${request.sex}`),
            t('names.results.limit', { maxLength: request.maxLength }),
          )}
          accessory={
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.goBack()}
            />
          }
        />
      </RowGroup>
      {isPremium ? (
        <SuggestionResults request={request} subject={getNamingSubject(mare, params)} />
      ) : (
        <LockedState feature="foalNames" />
      )}
    </Screen>
  );
}

export const NameSuggestionsScreen = withMare(NameSuggestions);
