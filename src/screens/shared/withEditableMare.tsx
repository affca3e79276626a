import type { ComponentType, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useIsEditable } from '@/hooks/useAppState';
import type { Mare } from '@/models/mare';
import type { MareParams } from '@/navigation/routes/params';

import { ReadOnlyNotice } from './ReadOnlyNotice';
import { withMare } from './withMare';

/** Like `withMare`, for a form that a notification or the calendar can open for a read-only mare. */
export function withEditableMare<Params extends MareParams>(
  Form: ComponentType<{ readonly mare: Mare; readonly params: Params }>,
): ReturnType<typeof withMare<Params>> {
  return withMare<Params>(function EditableMareRoute({ mare, params }): ReactNode {
    if (useIsEditable(mare)) return <Form mare={mare} params={params} />;
    return (
      <Screen exit="close" title={mare.name}>
        <ReadOnlyNotice mare={mare} />
      </Screen>
    );
  });
}
