import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/useServices';
import type { HistoryFilter, HistoryView } from '@/lib/records/history';
import { toSearchTerms } from '@/lib/searchText';
import { HistoryFeed, type HistorySnapshot } from '@/services/records/historyFeed.service';

const SEARCH_DEBOUNCE_MS = 200;

interface History extends HistorySnapshot {
  query: string;
  filter: HistoryFilter;
  setQuery: (query: string) => void;
  setView: (view: HistoryView) => void;
  loadNextPage: () => void;
}

export function useHistory(): History {
  const { store } = useServices();
  const [query, setQuery] = useState('');
  const [debouncedQuery, setDebouncedQuery] = useState('');
  const [view, setView] = useState<HistoryView>('cups');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const feed = useMemo(
    () => new HistoryFeed(store, { view, terms: toSearchTerms(debouncedQuery) }),
    [store, view, debouncedQuery],
  );
  const snapshot = useSyncExternalStore(feed.subscribe, feed.getSnapshot);

  return { ...snapshot, query, filter: feed.filter, setQuery, setView, loadNextPage: feed.loadNextPage };
}
