import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Separator } from './Separator';

interface ListGroupProps {
  children: ReactNode;
  /** Removes the side padding, for use on a sheet. */
  isFlush?: boolean;
}

/** A card of rows with a separator between each pair. */
export function ListGroup({ children, isFlush }: ListGroupProps) {
  return (
    <Card style={[styles.group, isFlush && styles.flush]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  flush: { paddingHorizontal: 0, borderRadius: 0 },
});
