import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';

import { saveWallpaper } from '@/actions/wallpaper';
import { Field } from '@/components/form/Field';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useIsPremium } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { WALLPAPER_IDS, type WallpaperId } from '@/models/mare';

import { WallpaperOption, WallpaperPreview } from './WallpaperPreview';
import { FormScreen } from '../shared/FormScreen';
import { PhotoSourceButtons } from '../shared/PhotoSourceButtons';
import { imageDraftSchema } from '../shared/PortraitField';
import { type MareScreenProps, withMare } from '../shared/withMare';

function WallpaperForm({ mare }: MareScreenProps<'Wallpaper'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const form = useSchemaForm(
    v.object({ wallpaperId: v.picklist(WALLPAPER_IDS), wallpaperPhoto: imageDraftSchema }),
    { wallpaperId: mare.wallpaperId, wallpaperPhoto: mare.wallpaperPhoto ?? null },
  );
  const { field: presetField } = useController({ control: form.control, name: 'wallpaperId' });
  const { field: photoField } = useController({ control: form.control, name: 'wallpaperPhoto' });

  function selectPreset(wallpaperId: WallpaperId): void {
    presetField.onChange(wallpaperId);
    photoField.onChange(null);
  }

  return (
    <FormScreen
      title={t('wallpaper.title')}
      saveLabel={t('wallpaper.use')}
      form={form}
      getSubmission={(values) => ({ action: (context) => saveWallpaper(context, mare.id, values) })}
    >
      <WallpaperPreview
        mare={mare}
        choice={{ wallpaperId: presetField.value, wallpaperPhoto: photoField.value }}
      />
      {!isPremium && <Notice message={t('wallpaper.freeChoice')} />}
      <Row isWrapping gap="sm" role="radiogroup" aria-label={t('wallpaper.title')}>
        {WALLPAPER_IDS.map((wallpaperId) => (
          <WallpaperOption
            key={wallpaperId}
            wallpaperId={wallpaperId}
            isSelected={!photoField.value && wallpaperId === presetField.value}
            onPress={() => selectPreset(wallpaperId)}
          />
        ))}
      </Row>
      <Field label={t('wallpaper.ownPhoto')}>
        <Row isWrapping gap="sm">
          <PhotoSourceButtons onPick={photoField.onChange} />
        </Row>
      </Field>
    </FormScreen>
  );
}

export const WallpaperScreen = withMare(WallpaperForm);
