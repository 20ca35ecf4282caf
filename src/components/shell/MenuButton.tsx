import {useState} from 'react';
import {View} from 'react-native';
import {useShop} from '../../hooks/useSession';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {SectionButton} from './SectionButton';
import {useSections, type Section} from './sections';

/** Stands in for the rail where it does not fit. */
export function MenuButton() {
  const shop = useShop();
  const {sections, activeRoute, openSection} = useSections();
  const [isOpen, setIsOpen] = useState(false);

  function selectSection(section: Section) {
    setIsOpen(false);
    openSection(section.route);
  }

  return (
    <>
      <Button variant="secondary" isIconOnly icon="view-grid-outline" label="Menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={shop.name} onClose={() => setIsOpen(false)}>
          <View role="navigation" className="flex-row flex-wrap">
            {sections.map(section => (
              <SectionButton
                key={section.route}
                section={section}
                isActive={section.route === activeRoute}
                className="h-20 w-1/3"
                onPress={() => selectSection(section)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
