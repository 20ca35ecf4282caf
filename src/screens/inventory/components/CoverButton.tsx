import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {BookCover} from '../../../components/BookCover';
import {Icon} from '../../../components/Icon';
import {useLayout} from '../../../hooks/useLayout';
import type {Title} from '../../../services/api';
import {CoverSheet} from './CoverSheet';

/** A title's cover, which opens the sheet that changes it. */
export function CoverButton({title}: {title: Title}) {
  const {isPhone} = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Change cover"
        onPress={() => setIsOpen(true)}
        className="self-start active:opacity-70">
        <BookCover book={title} width={isPhone ? 104 : 120} />
        <View className="absolute -bottom-2 -right-2 h-9 w-9 items-center justify-center rounded-full border border-border bg-surface">
          <Icon name="camera-outline" size={18} color="primaryText" />
        </View>
      </Pressable>
      {isOpen && <CoverSheet title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
