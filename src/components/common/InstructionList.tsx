import type { ReactElement } from 'react';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { NumberBadge } from './NumberBadge';

export function InstructionList({ instructions }: { instructions: string[] }): ReactElement {
  return (
    <ListCard>
      {instructions.map((instruction, index) => (
        <ListRow
          key={instruction}
          title={instruction}
          leading={<NumberBadge number={index + 1} />}
        />
      ))}
    </ListCard>
  );
}
