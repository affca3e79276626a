import type { ComponentType, ReactNode } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { findById } from '@/models/collections';
import type { Mare } from '@/models/mare';
import type { StackRoutes } from '@/navigation/routes';
import type { MareParams } from '@/navigation/routes/params';

import { MissingRecordScreen } from './MissingRecordScreen';

export interface MareScreenProps<RouteName extends keyof StackRoutes> {
  readonly mare: Mare;
  readonly params: StackRoutes[RouteName];
}

/** Resolves the route's `mareId` for `Content`, and handles a mare that has been deleted. */
export function withMare<Params extends MareParams>(
  Content: ComponentType<{ readonly mare: Mare; readonly params: Params }>,
): (props: { readonly route: { readonly params: Params } }) => ReactNode {
  return function MareRoute({ route }) {
    const mare = useAppState((state) => findById(state.mares, route.params.mareId));
    // Navigating to the focused route replaces its params; the key then resets local state.
    const key = JSON.stringify(route.params);
    return mare ? <Content key={key} mare={mare} params={route.params} /> : <MissingRecordScreen />;
  };
}
