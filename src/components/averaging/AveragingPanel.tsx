import {View} from 'react-native';

import type {Averaging} from '@/hooks/useAveraging';
import {usePositionCapture} from '@/hooks/usePositionCapture';

import {Notice} from '../Notice';
import {AveragingProgress} from './AveragingProgress';
import {StopRuleFields} from './StopRuleFields';

export function AveragingPanel({averaging}: {averaging: Averaging}) {
  const {blockedReason} = usePositionCapture(averaging.projectId);
  return (
    <View className="gap-4 px-5">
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
