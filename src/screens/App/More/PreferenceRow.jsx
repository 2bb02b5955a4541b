import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@components/molecules/ValueRow';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { usePreferences } from '@context/PreferencesContext';
import { useAction } from '@hooks/actions/useAction';

/** Shows the preference `name`, and opens a sheet with its `values`. */
export function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation('more');
  const preferences = usePreferences();
  const update = useAction((value) => preferences.updatePreferences({ [name]: value }));
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`preferences.${name}.title`);
  const formatValue = (value) => t(`preferences.${name}.${value}`);

  return (
    <>
      <ValueRow icon={icon} label={title} value={formatValue(preferences[name])} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionsSheet
          title={title}
          options={values.map((value) => ({ value, label: formatValue(value) }))}
          value={preferences[name]}
          onSelect={update.runAction}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
