import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 250;

/** Returns `searchText` once it has been unchanged for `SEARCH_DELAY_MS`. */
export function useDebouncedSearch(searchText: string): string {
  const [debouncedText, setDebouncedText] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  return debouncedText;
}
