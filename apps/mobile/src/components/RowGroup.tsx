import { Children, Fragment, isValidElement } from 'react';
import { Card } from './Card';
import { Section, type SectionProps } from './Section';
import { Separator } from './Separator';

/** A section whose children are rows in one card, with a line between each two. */
export function RowGroup({ children, ...sectionProps }: SectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
