import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {mergeClassNames} from '@/components/mergeClassNames';
import type {Averaging} from '@/hooks/useAveraging';
import {usePositionCapture} from '@/hooks/usePositionCapture';

import {AveragingProgress} from './AveragingProgress';
import {StopRuleFields} from './StopRuleFields';

interface AveragingPanelProps {
  averaging: Averaging;
  className?: string;
}

export function AveragingPanel({averaging, className}: AveragingPanelProps) {
  const {blockedReason} = usePositionCapture(averaging.projectId);
  return (
    <View className={mergeClassNames('gap-4 px-5', className)}>
      {averaging.phase === 'idle' ? (
        <StopRuleFields
          rule={averaging.stopRule}
          onChange={averaging.setStopRule}
        />
      ) : (
        <AveragingProgress averaging={averaging} />
      )}
      {blockedReason !== null && averaging.phase !== 'finished' && (
        <Notice tone="warning" message={blockedReason} />
      )}
    </View>
  );
}
