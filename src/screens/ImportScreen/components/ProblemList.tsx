import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {describeProblem} from '@/formats/import/describeProblem';
import type {ImportProblem} from '@/formats/import/ProblemLog';

export function ProblemList({
  title,
  problems,
}: {
  title: string;
  problems: ImportProblem[];
}) {
  if (problems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {problems.map((problem, index) => {
        const {reason, details} = describeProblem(problem);
        return (
          <View key={index} className="flex-row gap-3 px-5 py-2.5">
            <TriangleAlert size={22} color={colors.warning} />
            <View className="flex-1">
              <Text className="font-medium">{reason}</Text>
              <Text selectable className="text-small text-secondary">
                {details}
              </Text>
            </View>
          </View>
        );
      })}
    </>
  );
}
