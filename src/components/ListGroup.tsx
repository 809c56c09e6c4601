import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';
import { RowInsetContext } from './useRowInset';

/** A card of rows with a divider between each two. */
export function ListGroup({ title, footnote, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section title={title} footnote={footnote}>
      <Card padding="none">
        <RowInsetContext value={styles.rowInset}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider style={styles.divider} />}
              {row}
            </Fragment>
          ))}
        </RowInsetContext>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rowInset: { paddingHorizontal: spacing.lg },
  divider: { marginHorizontal: spacing.lg },
});
