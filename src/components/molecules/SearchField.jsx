import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import debounce from 'lodash.debounce';
import { memo, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { useTheme } from '@context/ThemeContext';
import { useAutoFocus } from '@hooks/forms/useAutoFocus';
import { useStyles } from '@hooks/layout/useStyles';

// The keystroke is painted first, and a search then ends before a typical next one.
const DEBOUNCE_DELAY_MS = 50;

const FIELD_COLORS = {
  appBar: { fill: 'appBarField', text: 'onAppBar', hint: 'onAppBarVariant', button: 'appBar' },
  surface: { fill: 'surfaceVariant', text: 'onSurface', hint: 'onSurfaceVariant', button: 'plain' },
};

/** Holds its own text. `onSearch(text)` must be stable, such as a state setter. `ref.current.clear()` empties it. */
export const SearchField = memo(function SearchField({
  placeholder,
  onSearch,
  variant = 'appBar',
  autoFocus = false,
  ref,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_DELAY_MS), [onSearch]);
  const inputRef = useRef(null);
  const shouldFocusOnMount = useAutoFocus(inputRef, autoFocus);
  const fieldColors = FIELD_COLORS[variant];

  function changeText(nextText) {
    setText(nextText);
    debouncedSearch(nextText);
  }

  function clearText() {
    changeText('');
    debouncedSearch.flush();
  }

  useEffect(() => () => debouncedSearch.flush(), [debouncedSearch]);
  useImperativeHandle(ref, () => ({ clear: clearText }));

  return (
    <View style={[styles.field, { backgroundColor: colors[fieldColors.fill] }]}>
      <Icon icon={faMagnifyingGlass} size={15} color={fieldColors.hint} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors[fieldColors.hint]}
        cursorColor={colors[fieldColors.text]}
        value={text}
        onChangeText={changeText}
        autoFocus={shouldFocusOnMount}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors[fieldColors.text] }]}
      />
      {text !== '' && (
        <IconButton icon={faXmark} label={t('actions.clearSearch')} variant={fieldColors.button} onPress={clearText} />
      )}
    </View>
  );
});

function createStyles({ fontFamilies, radii, sizes, spacing, typography }) {
  return {
    field: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14, borderRadius: radii.input },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingLeft: 0,
      paddingRight: spacing.sm,
      fontFamily: fontFamilies.regular,
      fontSize: typography.body.fontSize,
    },
  };
}
