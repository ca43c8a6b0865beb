import {useAtomValue} from 'jotai';

import {measuredPositionAtom} from '@/atoms/gnss';
import {PositionCard} from '@/components/position/PositionCard';

export function LivePositionCard({projectId}: {projectId: string}) {
  const measured = useAtomValue(measuredPositionAtom);
  return (
    measured && (
      <PositionCard projectId={projectId} position={measured.position} />
    )
  );
}
