import type { ComponentProps, ReactElement } from 'react';

import { ListCardItem, ScreenList, SectionTitle } from '@/components';

/** A row of a virtualized list whose rows are of several kinds. */
export interface Row {
  key: string;
  render: () => ReactElement;
}

interface CardRowsOptions<Item> {
  /** Unique within the list. */
  key: string;
  title?: string;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Returns the rows of one titled card, or none where it has no items. */
export function buildCardRows<Item>({
  key,
  title,
  items,
  renderItem,
}: CardRowsOptions<Item>): Row[] {
  const rows = items.map((item, index) => ({
    key: `${key}:${index}`,
    render: () => (
      <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </ListCardItem>
    ),
  }));
  if (title === undefined || rows.length === 0) return rows;
  return [{ key, render: () => <SectionTitle title={title} hasOwnSpacing /> }, ...rows];
}

type RowListProps = Omit<ComponentProps<typeof ScreenList<Row>>, 'data' | 'renderItem'> & {
  rows: Row[];
};

export function RowList({ rows, ...listProps }: RowListProps): ReactElement {
  return (
    <ScreenList
      data={rows}
      renderItem={({ item }) => item.render()}
      initialNumToRender={16}
      windowSize={9}
      {...listProps}
    />
  );
}
