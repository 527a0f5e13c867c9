import { ShiftHeading } from './SwapParts';
import { Card } from '../../components/Card';
import { formatInterval, formatRoutes } from '../../domain/format';
import { IconText } from '../roster/IconText';

const describeBreak = (item) =>
  [
    `Break ${formatInterval(item)}`,
    item.paid ? 'paid' : 'unpaid',
    ...(item.outside_depot ? ['outside the depot'] : []),
  ].join(', ');

/** Shows the fields of a shift that a swap shares with the depot. */
export function SwapShiftCard({ shift, pay, children }) {
  return (
    <Card>
      <ShiftHeading shift={shift} pay={pay} />
      {shift.routes.length > 0 && (
        <IconText icon="bus-outline">{formatRoutes(shift.routes)}</IconText>
      )}
      {shift.breaks.map((item) => (
        <IconText key={item.start} icon="cafe-outline">
          {describeBreak(item)}
        </IconText>
      ))}
      {children}
    </Card>
  );
}
