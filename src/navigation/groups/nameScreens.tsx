import { NamesScreen } from '@/screens/names/NamesScreen';
import { NameSuggestionsScreen } from '@/screens/names/NameSuggestionsScreen';

import { Stack } from '../Stack';

export const nameScreens = (
  <>
    <Stack.Screen name="Names" component={NamesScreen} />
    <Stack.Screen name="NameSuggestions" component={NameSuggestionsScreen} />
  </>
);
