import {View} from 'react-native';
import {FormLayout, FormSection} from '../../components/form/FormLayout';
import {createOptions} from '../../components/form/SelectField';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {Text} from '../../components/Text';
import {appearanceChanged, type Appearance} from '../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {AppearanceTile} from './components/AppearanceTile';

const APPEARANCE_OPTIONS = createOptions<Appearance>({system: 'Match device', light: 'Light', dark: 'Dark'});

export function AppearanceScreen() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <SettingsPage route="Appearance">
      <FormLayout>
        <FormSection title="Theme">
          <View role="radiogroup" className="flex-row gap-3">
            {APPEARANCE_OPTIONS.map(({value, label}) => (
              <AppearanceTile
                key={value}
                appearance={value}
                label={label}
                isSelected={value === appearance}
                onPress={() => dispatch(appearanceChanged(value))}
              />
            ))}
          </View>
          <Text color="textSecondary">
            This applies to this device only. Text size follows the device’s own setting.
          </Text>
        </FormSection>
      </FormLayout>
    </SettingsPage>
  );
}
