import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { spacing } from '../../styles/theme';

const PHOTO_COLUMN_COUNT = 3;

export function TextSection({ title, text }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </Section>
  );
}

export function PhotoSection({ photoIds }) {
  const { width } = useWindowDimensions();
  if (photoIds.length === 0) return null;
  const spacingWidth = 2 * spacing.lg + (PHOTO_COLUMN_COUNT - 1) * spacing.sm;
  const size = Math.floor((width - spacingWidth) / PHOTO_COLUMN_COUNT);
  return (
    <Section title="Photos">
      <PhotoGallery photoIds={photoIds} size={size} />
    </Section>
  );
}
