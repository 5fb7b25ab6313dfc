import type { ReactElement } from 'react';
import { useContent } from '../../context/ContentContext';
import { formatSpeciesCount } from '../../services/content/speciesLabels';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

interface GuideHeaderProps {
  /** The size of the selected category, or null while all species are listed. */
  filteredCount: number | null;
  onOpenAbout(): void;
}

export function GuideHeader({ filteredCount, onOpenAbout }: GuideHeaderProps): ReactElement {
  const totalLabel = formatSpeciesCount(useContent().species.length);
  return (
    <ScreenHeader
      title="Field guide"
      subtitle={filteredCount === null ? totalLabel : `${filteredCount} of ${totalLabel}`}
      action={
        <IconButton icon="information-outline" label="About Veldmark" onPress={onOpenAbout} />
      }
    />
  );
}
