// A card of rows, with a line between each two.

import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
