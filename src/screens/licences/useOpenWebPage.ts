import { useRunAction } from '@/hooks/useRunAction';

/** Returns a function that opens `url` in the in-app browser and reports a failure in a toast. */
export function useOpenWebPage(): (url: string) => Promise<boolean> {
  const runAction = useRunAction();
  return (url) =>
    runAction(({ services }) => services.device.openWebPage(url), {
      failureKey: 'licences.linkFailed',
    });
}
