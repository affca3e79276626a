import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ChoiceField } from '@/components/form/ChoiceField';
import { KeyboardScreen } from '@/components/form/KeyboardScreen';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useAppState, useIsEditable } from '@/hooks/useAppState';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { INITIAL_SOURCES, normalizeInitial, normalizeName } from '@/models/foalNames';
import { FOAL_SEXES } from '@/models/foals';
import { getCurrentPregnancy } from '@/models/mare';

import { NameList } from './NameList';
import { NamePreview } from './NamePreview';
import { getNamingSubject, type NamingSubject } from './namingSubject';
import { useNameForm } from './useNameForm';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import type { MareScreenProps } from '../shared/withMare';

function MissingSireNotice({ mare, pregnancy }: NamingSubject): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // MareDetails edits the sire of the current pregnancy only.
  const canAddSire = useIsEditable(mare) && pregnancy === getCurrentPregnancy(mare);
  return (
    <Notice title={t('mare.noSire')} message={t('names.noSire')}>
      {canAddSire && (
        <Button
          size="small"
          label={t('names.addSire')}
          onPress={() => navigation.navigate('MareDetails', { mareId: mare.id })}
        />
      )}
    </Notice>
  );
}

export function NameForm({ mare, params }: MareScreenProps<'Names'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortlistedNames = useAppState((state) => state.settings.shortlistedNames);
  const subject = getNamingSubject(mare, params);
  const parentNames = { dam: mare.name, sire: subject.pregnancy.sire };
  const { control, handleSubmit } = useNameForm(subject);
  const [prefix, initialSource, initialLetter] = useWatch({
    control,
    name: ['prefix', 'initialSource', 'initialLetter'],
  });

  const openSuggestions = handleSubmit((values) => {
    Keyboard.dismiss();
    const request = { ...values, maxLength: subject.maxLength, breedType: mare.breedType };
    navigation.navigate('NameSuggestions', { ...params, request });
  });

  return (
    <KeyboardScreen
      title={t('mare.rows.foalNames')}
      subtitle={mare.name}
      footer={<Button icon="creation" label={t('names.suggest')} onPress={openSuggestions} />}
    >
      {/* A mare over the plan's limit can still have her foal named. */}
      {mare.isArchived && <ReadOnlyNotice mare={mare} />}
      <NamePreview
        mare={mare}
        prefix={normalizeName(prefix)}
        initialLetter={normalizeInitial(initialLetter)}
      />
      <TextField
        control={control}
        name="prefix"
        label={t('names.prefix')}
        placeholder={t('names.prefixExample')}
        {...NAME_INPUT_PROPS}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('foals.sex')}
        options={FOAL_SEXES}
        getLabel={(sex) => t(`foals.sexes.${sex}`)}
      />
      <ChoiceField
        control={control}
        name="initialSource"
        label={t('names.initialSource')}
        options={INITIAL_SOURCES}
        getLabel={(source) => joinDetails(t(`foals.${source}`), parentNames[source])}
      />
      {!parentNames[initialSource] && <MissingSireNotice {...subject} />}
      <TextField
        control={control}
        name="initialLetter"
        label={t('names.initial')}
        hint={t('names.initialHint')}
        selectTextOnFocus
        {...NAME_INPUT_PROPS}
      />
      {shortlistedNames.length > 0 && (
        <NameList title={t('names.shortlist.title')} names={shortlistedNames} subject={subject} />
      )}
      <Column gap="sm">
        <Footnote icon="book-open-variant" text={t('names.studbookAdvice')} />
        <Footnote icon="shield-lock-outline" text={t('names.privacy')} />
      </Column>
    </KeyboardScreen>
  );
}
