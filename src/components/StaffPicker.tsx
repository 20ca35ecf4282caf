import {Pressable, View} from 'react-native';
import {ROLE_LABELS} from '#domain/permissions';
import {useLayout} from '../hooks/useLayout';
import type {Staff} from '../services/api';
import {Avatar} from './Avatar';
import {Text} from './Text';

interface StaffPickerProps<Person> {
  people: Person[];
  selectedId?: string;
  onSelect: (person: Person) => void;
}

/** A grid of people, one tap each. */
export function StaffPicker<Person extends Staff>({people, selectedId, onSelect}: StaffPickerProps<Person>) {
  const {isSingleColumn} = useLayout();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {people.map(person => (
        <View key={person.id} className={`p-1 ${isSingleColumn ? 'w-full' : 'w-1/3'}`}>
          <Pressable
            role="button"
            aria-label={person.name}
            aria-selected={person.id === selectedId}
            onPress={() => onSelect(person)}
            className={`grow items-center gap-1 rounded-control border px-1 py-3 active:bg-surfaceElevated ${person.id === selectedId ? 'border-focus' : 'border-border'}`}>
            <Avatar name={person.name} size={48} />
            <Text variant="label" numberOfLines={2} className="mt-1 text-center">
              {person.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {ROLE_LABELS[person.role]}
            </Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
