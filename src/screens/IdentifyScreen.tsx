import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { MatchList } from '../components/identify/MatchList';
import { NoMatches } from '../components/identify/NoMatches';
import { StepPage } from '../components/identify/StepPage';
import { StepProgress } from '../components/identify/StepProgress';
import { useIdentifyWizard } from '../hooks/useIdentifyWizard';
import { formatMatchCount } from '../services/identify/resultLabels';
import { formatStepNumber } from '../services/identify/stepPrompts';
import { canReset } from '../services/identify/wizard';

export function IdentifyScreen(): ReactElement {
  const wizard = useIdentifyWizard();
  const { isShowingResults, matches, dispatch } = wizard;
  const ResultsPage = matches.length === 0 ? NoMatches : MatchList;
  return (
    <Screen
      title="Identify"
      subtitle={isShowingResults ? formatMatchCount(matches.length) : formatStepNumber(wizard)}
      action={
        canReset(wizard) && (
          <Button label="Start again" variant="link" onPress={() => dispatch({ type: 'reset' })} />
        )
      }
    >
      <StepProgress wizard={wizard} />
      {isShowingResults ? <ResultsPage wizard={wizard} /> : <StepPage wizard={wizard} />}
    </Screen>
  );
}
