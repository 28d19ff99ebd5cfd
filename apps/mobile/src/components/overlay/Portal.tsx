import { durationsMs } from '@portside/theme';
import { useContext, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../../stores/use-required-context';
import { useIsMotionReduced } from '../motion';
import { ThemeContext, useTheme } from '../theme';
import { LayerVisibilityContext, OverlayContext } from './OverlayHost';

/**
 * Renders its children in the `OverlayHost`, with this subtree's theme and the host's other
 * contexts. The last visible children stay for the exit animation, so a caller may clear their data.
 */
export function Portal({
  isVisible: isRequested,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  const store = useRequiredContext(OverlayContext, 'OverlayContext');
  const id = useId();
  const theme = useTheme();
  // A dialog that is declared inside a sheet leaves with that sheet.
  const isVisible = useContext(LayerVisibilityContext) && isRequested;

  useLayoutEffect(() => {
    if (!isVisible) return;
    const content = <ThemeContext value={theme}>{children}</ThemeContext>;
    store.setState({ [id]: { content, isVisible } });
  }, [store, id, isVisible, theme, children]);

  useLayoutEffect(() => {
    if (!isVisible) return;
    function removeLayer() {
      store.setState(
        ({ [id]: layer, ...others }) => (layer?.isVisible ? store.getState() : others),
        true,
      );
    }
    return () => {
      store.setState(({ [id]: layer }) => (layer ? { [id]: { ...layer, isVisible: false } } : {}));
      if (useIsMotionReduced.getState()) removeLayer();
      else setTimeout(removeLayer, durationsMs.medium);
    };
  }, [store, id, isVisible]);

  return null;
}
