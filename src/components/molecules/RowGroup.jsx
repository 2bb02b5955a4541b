import { Children, Fragment } from 'react';
import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
