import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Button from './Button';
import Card from './Card';
import Section from './Section';
import Text from './Text';

const FIRST_ROWS = 8;
const MORE_ROWS = 30;

interface Props<Item> {
  title: string;
  total?: string;
  /** Said in place of the rows. Without it, an empty list is not drawn. */
  empty?: string;
  firstRows?: number;
  items: readonly Item[];
  rowFor(item: Item): ReactNode;
}

/** A titled card that draws a long list a few rows at a time. */
function ShortList<Item>({
  title,
  total,
  empty,
  firstRows = FIRST_ROWS,
  items,
  rowFor,
}: Props<Item>) {
  const [shown, setShown] = useState(firstRows);
  if (items.length === 0) {
    return empty ? (
      <Section title={title}>
        <Card>
          <Text tone="quiet">{empty}</Text>
        </Card>
      </Section>
    ) : null;
  }
  const more = Math.min(items.length - shown, MORE_ROWS);
  return (
    <Section
      title={title}
      trailing={
        !!total && (
          <Text variant="detailStrong" tone="quiet" style={styles.sum}>
            {total}
          </Text>
        )
      }
    >
      <Card divided>
        {items.slice(0, shown).map(rowFor)}
        {more > 0 && (
          <Button
            compact
            variant="ghost"
            label={`Show ${more} more`}
            onPress={() => setShown(shown + more)}
          />
        )}
      </Card>
    </Section>
  );
}

export default memo(ShortList) as typeof ShortList;

const styles = StyleSheet.create({
  sum: { flexShrink: 1 },
});
