import { View } from 'react-native';
import { IconLabel } from '@components/atoms/IconLabel';
import { Text } from '@components/atoms/Text';

export function Total({ icon, label, figure, style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`} style={style}>
      <IconLabel icon={icon} label={label} numberOfLines={2} />
      <Text variant="heading" isTabular maxFontSizeMultiplier={1.5}>
        {figure}
      </Text>
    </View>
  );
}
