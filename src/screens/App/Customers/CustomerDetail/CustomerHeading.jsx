import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { SyncChip } from '@components/molecules/StatusChips';
import { useStyles } from '@hooks/layout/useStyles';

// The heading is fixed, so it must leave room for the body at large text sizes.
const MAX_FONT_SCALE = 1.2;

export function CustomerHeading({ customer }) {
  const styles = useStyles(createStyles);
  const summary = [customer.address, customer.phone].filter(Boolean).join(' · ');

  return (
    <View style={styles.heading}>
      <Avatar name={customer.name} shape="square" size={52} variant="appBar" />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="heading"
          color="onAppBar"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {customer.name}
        </Text>
        {Boolean(summary) && (
          <Text variant="secondary" color="onAppBarVariant" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {summary}
          </Text>
        )}
      </View>
      <SyncChip syncState={customer.syncState} />
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    heading: { flexDirection: 'row', alignItems: 'center', gap: 14, marginTop: -spacing.xs, paddingBottom: spacing.xs },
    texts: { flex: 1 },
  };
}
