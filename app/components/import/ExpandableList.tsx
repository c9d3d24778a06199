import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.tsx';

const EXPANSION_COUNT = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** The returned element needs a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Shows the start of a list that can have 1,000 rows, so that the content below stays in reach. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('mediaImport.showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_COUNT)}
        />
      )}
    </>
  );
}
