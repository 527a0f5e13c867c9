import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { PhotoGallery } from '../../components/photos/PhotoGallery';

const DETAIL_THUMBNAIL_SIZE = 104;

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
  if (photoIds.length === 0) return null;
  return (
    <Section title="Photos">
      <PhotoGallery photoIds={photoIds} size={DETAIL_THUMBNAIL_SIZE} />
    </Section>
  );
}
