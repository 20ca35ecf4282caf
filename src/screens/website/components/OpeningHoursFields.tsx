import {useWatch, type Control} from 'react-hook-form';
import {View} from 'react-native';
import {WEEKDAY_NAMES} from '#domain/website';
import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FormSection} from '../../../components/form/FormLayout';
import {useLayout} from '../../../hooks/useLayout';
import type {WebsiteFormInput, WebsiteFormOutput} from '../websiteForm';

const TIME_FIELDS = [
  {name: 'opens', label: 'Opens'},
  {name: 'closes', label: 'Closes'},
] as const;

export function OpeningHoursFields({control}: {control: Control<WebsiteFormInput, unknown, WebsiteFormOutput>}) {
  const {isPhone} = useLayout();
  const days = useWatch({control, name: 'openingHours'});
  return (
    <FormSection title="Opening hours">
      {WEEKDAY_NAMES.map((dayName, dayIndex) => {
        const isOpen = days[dayIndex]?.isOpen;
        return (
          <View
            key={dayName}
            className={`${isPhone ? 'gap-2' : 'flex-row items-center gap-8'} ${dayIndex > 0 ? 'border-t border-border pt-4' : ''}`}>
            <View className={isPhone ? '' : 'w-52'}>
              <FormSwitchField
                control={control}
                name={`openingHours.${dayIndex}.isOpen`}
                label={dayName}
                hint={isOpen ? 'Open' : 'Closed'}
              />
            </View>
            {isOpen && (
              <View className={`flex-row gap-3 ${isPhone ? '' : 'flex-1'}`}>
                {TIME_FIELDS.map(({name, label}) => (
                  <View key={name} className="flex-1">
                    <FormTextField
                      control={control}
                      name={`openingHours.${dayIndex}.${name}`}
                      kind="decimal"
                      label={label}
                      aria-label={`${dayName} ${label.toLowerCase()}`}
                      selectTextOnFocus
                    />
                  </View>
                ))}
              </View>
            )}
          </View>
        );
      })}
    </FormSection>
  );
}
