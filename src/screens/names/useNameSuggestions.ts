import { useEffect, useState } from 'react';

import { suggestNames } from '@/actions/foalNames';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { type NameRequest, removePrefix, selectValidNames } from '@/models/foalNames';
import { isNameReported } from '@/models/nameSettings';

/** The outcome of the latest request. `exhausted` means that it added no name. */
type SuggestionStatus = 'loading' | 'loaded' | 'exhausted' | 'failed';

interface SuggestionState {
  readonly status: SuggestionStatus;
  readonly names: readonly string[];
}

/** Requests names on mount. `loadMoreNames` appends to them, and its failure keeps them. */
export function useNameSuggestions(
  request: NameRequest,
): SuggestionState & { readonly loadMoreNames: () => void } {
  const context = useAppContext();
  const reportedNames = useAppState((state) => state.settings.reportedNames);
  const [{ status, names }, setState] = useState<SuggestionState>({ status: 'loading', names: [] });

  useEffect(() => {
    if (status !== 'loading') return;
    suggestNames(context, request).then(
      (newNames) => {
        const allNames = selectValidNames([...names, ...newNames], request);
        setState({
          status: allNames.length > names.length ? 'loaded' : 'exhausted',
          names: allNames,
        });
      },
      () => setState({ status: 'failed', names }),
    );
  }, [context, request, status, names]);

  return {
    status,
    names: names.filter(
      (name) => !isNameReported(reportedNames, removePrefix(name, request.prefix)),
    ),
    loadMoreNames: () => setState({ status: 'loading', names }),
  };
}
