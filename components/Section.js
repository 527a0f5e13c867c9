import { AppText } from './AppText';
import { Column } from './Stack';

export function Section({ title, footnote, children }) {
  return (
    <Column gap="sm">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
      {Boolean(footnote) && <AppText variant="secondary">{footnote}</AppText>}
    </Column>
  );
}
