import type { ReactElement } from 'react';
import { formatSpeciesCount } from '../../services/content/speciesLabels';
import { getProgress } from '../../services/pack/downloadState';
import { EXPECTED_COUNTS } from '../../services/pack/manifest';
import { sumProgress } from '../../services/pack/ProgressTracker';
import type { DownloadState } from '../../types/pack';
import { DividedCard } from '../common/DividedCard';
import { PackGroupRow } from './PackGroupRow';

interface PackContentsProps {
  download: DownloadState;
}

export function PackContents({ download }: PackContentsProps): ReactElement {
  const progress = getProgress(download);
  const hasStarted =
    download.status === 'downloading' || (progress !== null && sumProgress(progress).bytesDone > 0);
  return (
    <DividedCard>
      <PackGroupRow
        icon="map"
        title="Park map"
        description="Roads and camps"
        progress={progress?.map}
        hasStarted={hasStarted}
      />
      <PackGroupRow
        icon="book-open-page-variant"
        title="Field guide"
        description={formatSpeciesCount(EXPECTED_COUNTS.species)}
        progress={progress?.content}
        hasStarted={hasStarted}
      />
    </DividedCard>
  );
}
