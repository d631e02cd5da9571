import type { ComponentProps, ReactElement } from 'react';

import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Flex';

export function ReportFigures({ figures }: { figures: ComponentProps<typeof FigureTile>[] }): ReactElement {
  return (
    <Row wrap align="stretch">
      {figures.map((figure) => (
        <FigureTile key={figure.label} {...figure} />
      ))}
    </Row>
  );
}
