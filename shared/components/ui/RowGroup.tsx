import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a hairline between them. */
export function RowGroup({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <Card className={`p-0 ${className}`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
