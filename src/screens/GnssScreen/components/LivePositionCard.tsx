import {PositionCard} from '@/components/position/PositionCard';
import {useAtomValue} from 'jotai';
import {measuredPositionAtom} from '@/atoms/gnss';

export function LivePositionCard({projectId}: {projectId: string}) {
  const measured = useAtomValue(measuredPositionAtom);
  return (
    measured && (
      <PositionCard projectId={projectId} position={measured.position} />
    )
  );
}
