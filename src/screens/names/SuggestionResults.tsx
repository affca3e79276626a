import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { reportName } from '@/actions/nameReports';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Column } from '@/components/Layout';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { NameRequest } from '@/models/foalNames';

import { NameList } from './NameList';
import type { NamingSubject } from './namingSubject';
import { useNameSuggestions } from './useNameSuggestions';

interface SuggestionResultsProps {
  readonly request: NameRequest;
  readonly subject: NamingSubject;
}

export function SuggestionResults({ request, subject }: SuggestionResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { status, names, loadMoreNames } = useNameSuggestions(request);
  const failureText = { title: t('names.offline.title'), message: t('names.offline.message') };

  if (names.length === 0) {
    if (status === 'loading') return <LoadingState message={t('names.results.loading')} />;
    return status === 'failed' ? (
      <EmptyState
        figure="mareAndFoal"
        icon="wifi-off"
        {...failureText}
        action={{ label: t('common.retry'), onPress: loadMoreNames }}
      />
    ) : (
      <>
        <EmptyState
          figure="mareAndFoal"
          icon="magnify"
          title={t('names.empty.title')}
          message={t('names.empty.message')}
          action={{ label: t('names.empty.change'), onPress: () => navigation.goBack() }}
        />
        <Button variant="text" label={t('common.retry')} onPress={loadMoreNames} />
      </>
    );
  }

  function submitReport(name: string): void {
    void runAction((context) => reportName(context, name, request.prefix), {
      successMessage: t('names.report.done'),
    });
  }

  // A reported row is replaced by the next one, which a double tap would report too.
  return (
    <DoubleTapGuard>
      <Column gap="md">
        <NameList
          title={t('names.results.title')}
          names={names}
          subject={subject}
          onReport={submitReport}
        />
        {status === 'failed' && <Notice tone="danger" icon="wifi-off" {...failureText} />}
        {status === 'exhausted' && <Notice message={t('names.results.exhausted')} />}
        <Button
          variant="soft"
          icon="refresh"
          label={t(status === 'failed' ? 'common.retry' : 'names.results.more')}
          isBusy={status === 'loading'}
          onPress={loadMoreNames}
        />
        <Column gap="sm">
          <Footnote icon="book-open-variant" text={t('names.studbookAdvice')} />
          <Footnote icon="flag-outline" text={t('names.report.hint')} />
        </Column>
      </Column>
    </DoubleTapGuard>
  );
}
