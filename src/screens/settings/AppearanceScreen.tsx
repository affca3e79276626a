import type { ReactNode } from 'react';

import { changeSettings } from '@/actions/settings';
import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/form/ChipGroup';
import { Field } from '@/components/form/Field';
import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { APPEARANCES } from '@/models/settings';
import { getSelectedMare } from '@/selectors/mares';

import { WallpaperCard } from './WallpaperCard';
import { LanguageChips } from '../shared/LanguageChips';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const mare = useAppState(getSelectedMare);
  const selectedAppearance = useAppState((state) => state.settings.appearance);

  return (
    <Screen title={t('appearance.title')}>
      <Card>
        <Field label={t('appearance.language')}>
          <LanguageChips />
        </Field>
      </Card>
      <Card>
        <Field label={t('appearance.theme')} hint={t('appearance.themeHint')}>
          <ChipGroup
            role="radio"
            label={t('appearance.theme')}
            options={APPEARANCES}
            getLabel={(appearance) => t(`appearance.themes.${appearance}`)}
            selectedOptions={[selectedAppearance]}
            onPress={(appearance) =>
              runAction((context) => changeSettings(context, { appearance }))
            }
          />
        </Field>
      </Card>
      {mare && <WallpaperCard mare={mare} />}
    </Screen>
  );
}
