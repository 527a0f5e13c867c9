import { IconLine, ShiftHeading } from './SwapParts';
import { Card } from '../../components/Card';
import { formatInterval, formatRoutes } from '../../domain/format';

const describeBreak = (item) =>
  [
    `Break ${formatInterval(item)}`,
    item.paid ? 'paid' : 'unpaid',
    ...(item.outside_depot ? ['outside the depot'] : []),
  ].join(', ');

/** Shows the fields of a shift that a swap shares with the depot. */
export function ShiftCard({ shift, pay, children }) {
  return (
    <Card>
      <ShiftHeading shift={shift} pay={pay} />
      {shift.routes.length > 0 && (
        <IconLine icon="bus-outline">{formatRoutes(shift.routes)}</IconLine>
      )}
      {shift.breaks.map((item) => (
        <IconLine key={item.start} icon="cafe-outline">
          {describeBreak(item)}
        </IconLine>
      ))}
      {children}
    </Card>
  );
}
