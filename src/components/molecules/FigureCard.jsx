import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';

/** The one figure that a sheet is about to record, such as a distance or a duration. */
export function FigureCard({ figure, caption }) {
  return (
    <Card fillTone="primary" aria-live="polite">
      <Text variant="display" color="primary" align="center" isTabular maxFontSizeMultiplier={1.3}>
        {figure}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {caption}
      </Text>
    </Card>
  );
}
