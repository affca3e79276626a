import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { useAppState, useIsEditable } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { canChangeWallpaper } from '@/models/entitlement';
import type { Mare } from '@/models/mare';

import { WallpaperPreview } from './WallpaperPreview';
import { LockedState } from '../shared/LockedState';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

export function WallpaperCard({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChange = useAppState((state) => canChangeWallpaper(state.entitlement, mare));

  if (!useIsEditable(mare)) return <ReadOnlyNotice mare={mare} />;
  if (!canChange) return <LockedState feature="wallpaper" />;
  return (
    <Card>
      <Field label={t('wallpaper.title')}>
        <WallpaperPreview mare={mare} choice={mare} />
      </Field>
      <Button
        variant="soft"
        label={t('wallpaper.change')}
        onPress={() => navigation.navigate('Wallpaper', { mareId: mare.id })}
      />
    </Card>
  );
}
