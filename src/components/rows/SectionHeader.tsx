import {Text} from '@/components/Text';

export function SectionHeader({title}: {title: string}) {
  return (
    <Text
      role="heading"
      className="px-5 pb-1 pt-6 font-bold text-small text-brand">
      {title}
    </Text>
  );
}
