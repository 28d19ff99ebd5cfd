import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/theme';
import type { ListLayout } from './DirectoryList';
import type { Selection } from './use-selection';

interface BrowserActionsProps {
  /** Null when the directory has no photo or video, and so only a list. */
  layout: ListLayout | null;
  onLayoutChange: (layout: ListLayout) => void;
  selection: Selection;
}

export function BrowserActions({ layout, onLayoutChange, selection }: BrowserActionsProps) {
  const { t } = useTranslation(['drive', 'common']);
  const isLargeText = useIsLargeText();
  const isSelecting = selection.paths !== null;
  const selectionToggle = {
    label: t(isSelecting ? 'common:actions.cancel' : 'selection.start'),
    onPress: () => selection.setPaths(isSelecting ? null : []),
  };
  return (
    <>
      {layout && !isSelecting && (
        <IconButton
          icon={layout === 'grid' ? List : LayoutGrid}
          label={t(layout === 'grid' ? 'showList' : 'showGrid')}
          onPress={() => onLayoutChange(layout === 'grid' ? 'list' : 'grid')}
        />
      )}
      {/* Large text in a button would leave no room for the title. */}
      {isLargeText ? (
        <IconButton icon={isSelecting ? X : CircleCheck} color="blue" {...selectionToggle} />
      ) : (
        <Button variant="secondary" isCompact {...selectionToggle} />
      )}
    </>
  );
}
