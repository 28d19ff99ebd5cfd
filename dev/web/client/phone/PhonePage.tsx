import type { Services } from '@portside/core';
import type { ReactNode } from 'react';
import { App } from '../../../../apps/mobile/src/App';
import type { PanelState } from '../../rpc/panel-api';
import { APP_REPLACED_CLOSE_CODE, APP_RESTARTING_CLOSE_CODE } from '../../rpc/panel-api';
import { APP_SOCKET_PATH } from '../../rpc/routes';
import { usePanelState } from '../panel-connection';
import { connectToServer } from '../socket';
import { VideoPlayer } from '../VideoPlayer';
import { Viewfinder } from '../Viewfinder';
import { createBrowserServices } from './browser-services';
import { measureScreen } from './measure-screen';
import { SystemUi } from './SystemUi';
import { uiDriver } from './ui-driver';
import './phone.css';

const views = { VideoPlayer, Viewfinder };

const CLOSE_MESSAGES: Record<number, string> = {
  [APP_REPLACED_CLOSE_CODE]: 'Portside is open in another tab. Reload to use it here.',
  [APP_RESTARTING_CLOSE_CODE]: 'Restarting…',
};

function handleClose({ code }: CloseEvent): void {
  document.body.dataset.disconnection =
    CLOSE_MESSAGES[code] ?? 'The development server has stopped.';
}

/** There is no state between two simulations, as while a scenario is being set up. */
function waitForLaunchId(): Promise<number> {
  return new Promise((resolve) => {
    const checkState = (state: PanelState | null) => state && resolve(state.launchId);
    usePanelState.subscribe(checkState);
    checkState(usePanelState.getState());
  });
}

export async function createPage(): Promise<ReactNode> {
  const isFramed = new URLSearchParams(location.search).has('framed');
  document.documentElement.classList.toggle('framed', isFramed);

  const launchId = await waitForLaunchId();
  usePanelState.subscribe((state) => {
    if (state && state.launchId !== launchId) location.reload();
  });

  const remoteServices = await connectToServer<Services>(
    `${APP_SOCKET_PATH}/${launchId}`,
    { ...uiDriver, measureScreen },
    handleClose,
  );
  const services = await createBrowserServices(remoteServices);
  return (
    <>
      <App services={services} views={views} />
      <SystemUi isFramed={isFramed} />
    </>
  );
}
