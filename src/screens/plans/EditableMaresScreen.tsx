import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useShallow } from 'zustand/react/shallow';

import { changeSettings } from '@/actions/settings';
import { AppText } from '@/components/AppText';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Toggle } from '@/components/Toggle';
import { useAppState } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { toggleValue } from '@/models/collections';
import { getEditableMares, getMareLimit } from '@/models/entitlement';
import { listActiveMares } from '@/models/mare';
import { formatMareSummary } from '@/selectors/pregnancySummary';

import { FormScreen } from '../shared/FormScreen';
import { MareAvatar } from '../shared/MareAvatar';

export function EditableMaresScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const today = useToday();
  const mares = useAppState((state) => state.mares);
  const limit = useAppState((state) => getMareLimit(state.entitlement));
  const editableMares = useAppState(useShallow(getEditableMares));

  const form = useSchemaForm(v.object({ preferredEditableMareIds: v.array(v.string()) }), {
    preferredEditableMareIds: editableMares.map((mare) => mare.id),
  });
  const { field } = useController({ control: form.control, name: 'preferredEditableMareIds' });

  return (
    <FormScreen
      title={t('plans.editable.title')}
      form={form}
      getSubmission={(changes) => ({ action: (context) => changeSettings(context, changes) })}
    >
      <AppText variant="reading">{t('plans.editable.explanation', { count: limit })}</AppText>
      <RowGroup>
        {listActiveMares(mares).map((mare) => (
          <ListRow
            key={mare.id}
            leading={<MareAvatar mare={mare} size={44} />}
            title={mare.name}
            detail={formatMareSummary(translator, mare, today)}
            accessory={
              <Toggle
                label={mare.name}
                value={field.value.includes(mare.id)}
                onChange={() => field.onChange(toggleValue(field.value, mare.id).slice(-limit))}
              />
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
