import {ChipGroup} from '../../components/Chip';
import {FormLayout, FormSection} from '../../components/form/FormLayout';
import {createOptions} from '../../components/form/SelectField';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {Text} from '../../components/Text';
import {appearanceChanged, type Appearance} from '../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

const APPEARANCE_OPTIONS = createOptions<Appearance>({system: 'Match device', light: 'Light', dark: 'Dark'});

export function AppearanceScreen() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <SettingsPage route="Appearance">
      <FormLayout>
        <FormSection title="Theme">
          <ChipGroup
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => dispatch(appearanceChanged(value))}
          />
          <Text color="textSecondary">
            This applies to this device only. Text size follows the device’s own setting.
          </Text>
        </FormSection>
      </FormLayout>
    </SettingsPage>
  );
}
