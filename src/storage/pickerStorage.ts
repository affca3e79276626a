// These keys describe this phone's picker, so they are outside generations and backups.
import * as v from 'valibot';

import { countSchema } from '@/models/fields';
import { type PickerOrigin, pickerOriginSchema } from '@/models/pickerOrigin';

import type { AppContext } from './appContext';
import { KEY_PREFIX } from './keys';
import { readValue, writeValue } from './storedValues';

const PICKER_ORIGIN_KEY = `${KEY_PREFIX}pickerOrigin`;
const RECOVERED_PHOTO_KEY = `${KEY_PREFIX}recoveredPhoto`;

const recoveredPhotoSchema = v.object({
  origin: pickerOriginSchema,
  image: v.object({
    uri: v.string(),
    thumbnailUri: v.string(),
    width: countSchema,
    height: countSchema,
    byteCount: countSchema,
  }),
});

type RecoveredPhoto = v.InferOutput<typeof recoveredPhotoSchema>;

export function readPickerOrigin({ services }: AppContext): Promise<PickerOrigin | undefined> {
  return readValue(services.keyValueStore, PICKER_ORIGIN_KEY, pickerOriginSchema);
}

export function writePickerOrigin(context: AppContext, origin: PickerOrigin): Promise<void> {
  return writeValue(context, PICKER_ORIGIN_KEY, pickerOriginSchema, origin);
}

export function deletePickerOrigin({ services }: AppContext): Promise<void> {
  return services.keyValueStore.removeItems([PICKER_ORIGIN_KEY]);
}

export function readRecoveredPhoto({ services }: AppContext): Promise<RecoveredPhoto | undefined> {
  return readValue(services.keyValueStore, RECOVERED_PHOTO_KEY, recoveredPhotoSchema);
}

export function writeRecoveredPhoto(context: AppContext, photo: RecoveredPhoto): Promise<void> {
  return writeValue(context, RECOVERED_PHOTO_KEY, recoveredPhotoSchema, photo);
}

export function deleteRecoveredPhoto({ services }: AppContext): Promise<void> {
  return services.keyValueStore.removeItems([RECOVERED_PHOTO_KEY]);
}
