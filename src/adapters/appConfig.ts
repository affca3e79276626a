import Constants from 'expo-constants';
import * as v from 'valibot';

const appConfigSchema = v.object({
  nameServiceUrl: v.optional(v.string()),
  slotCodePublicKey: v.optional(v.string()),
});

/** Reads the `extra` values that app.config.ts takes from the build's environment. */
export function readAppConfig(): v.InferOutput<typeof appConfigSchema> {
  return v.parse(appConfigSchema, Constants.expoConfig?.extra ?? {});
}
