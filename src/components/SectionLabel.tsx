import {Text} from './Text';

export function SectionLabel({label}: {label: string}) {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {label}
    </Text>
  );
}
