// Steps that the tests of search, routes, amenities and navigation share.

import { act } from '@testing-library/react-native';
import { ROUTE_END, ROUTE_START } from '../fakes/server/placeRoutes';
import { advanceTime, pressButton, pressControl, renderApp } from './renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export const DESTINATION = { name: 'Larvotto Beach', ...ROUTE_END };

export async function renderAtStart(): Promise<RenderedApp> {
  const app = await renderApp();
  act(() => app.device.locationProvider.emitFix(ROUTE_START));
  return app;
}

export async function openPreview({ services }: RenderedApp): Promise<void> {
  act(() =>
    services.homeSheet.openSheet({
      kind: 'routePreview',
      destination: DESTINATION,
    })
  );
  await advanceTime(100);
}

export async function startNavigation(): Promise<RenderedApp> {
  const app = await renderAtStart();
  await openPreview(app);
  await pressButton('Start');
  return app;
}

/** Also waits for the request that the choice starts. */
export async function chooseOption(
  role: 'radio' | 'tab',
  name: string | RegExp
): Promise<void> {
  await pressControl(role, name);
  await advanceTime(100);
}
