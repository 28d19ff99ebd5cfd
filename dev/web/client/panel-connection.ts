import { create } from 'zustand';
import type { Remote } from '../rpc/channel';
import type { PanelApi, PanelState } from '../rpc/panel-api';
import { PANEL_SOCKET_PATH } from '../rpc/routes';
import { connectToServer } from './socket';

/** Null until the first state has arrived, and after the server has stopped. */
export const usePanelState = create<PanelState | null>(() => null);

export const panelApi: Remote<PanelApi> = await connectToServer<PanelApi>(
  PANEL_SOCKET_PATH,
  null,
  () => usePanelState.setState(null, true),
);

await panelApi.subscribe((state) => usePanelState.setState(state, true));
