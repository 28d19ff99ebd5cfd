import { createBatcher, rankPanicCandidates, type PanicCandidates } from '@portside/core';
import { useEffect, useState } from 'react';
import { useEngine } from '../../stores/contexts';
import { useReportError } from '../../stores/use-action';

interface Ranking {
  includesFavorites: boolean;
  candidates: PanicCandidates;
}

/** Follows the library's scan. Null until there is a ranking for `includesFavorites`. */
export function usePanicCandidates(includesFavorites: boolean): PanicCandidates | null {
  const { library } = useEngine();
  const reportError = useReportError();
  const [ranking, setRanking] = useState<Ranking | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const rankLibrary = createBatcher<void, void>(async () => {
      if (!isCurrent || !library.store.getState().assets) return;
      const candidates = await rankPanicCandidates(library, includesFavorites);
      if (isCurrent) setRanking({ includesFavorites, candidates });
    });
    const requestRanking = () => void rankLibrary().catch(reportError);
    const unsubscribe = library.store.subscribe(requestRanking);
    requestRanking();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [library, includesFavorites, reportError]);

  return ranking?.includesFavorites === includesFavorites ? ranking.candidates : null;
}
