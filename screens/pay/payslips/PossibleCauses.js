import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

// `describe` completes the sentence "The difference is the same as ...".
const CAUSE_TEXTS = {
  shift: { icon: 'bus-outline', title: 'One shift', describe: (label) => `your shift on ${label}` },
  holiday_penalty: {
    icon: 'star-outline',
    title: 'A public holiday penalty',
    describe: (label) => `the extra pay for ${label}`,
  },
  overtime_entry: {
    icon: 'time-outline',
    title: 'An overtime entry',
    describe: (label) => `your overtime of ${label}`,
  },
  all_overtime: {
    icon: 'time-outline',
    title: 'Your overtime',
    describe: () => 'all the overtime in this period',
  },
  allowances: {
    icon: 'restaurant-outline',
    title: 'Your allowances',
    describe: () => 'all the allowances in this period',
  },
  leave: {
    icon: 'airplane-outline',
    title: 'A day of leave',
    describe: (label) => `your leave on ${label}`,
  },
  previous_rate: {
    icon: 'cash-outline',
    title: 'Your previous base rate',
    describe: (label) => `if this period were paid at ${label}`,
  },
};

export function PossibleCauses({ causes, isPayslipLower }) {
  if (causes.length === 0) {
    return (
      <Banner message="No single amount explains the difference. Check your rates, and that your shifts, breaks and overtime here are as you worked them." />
    );
  }
  return (
    <Section
      title={causes.length === 1 ? 'Possible cause' : 'Possible causes'}
      footnote={
        isPayslipLower
          ? 'It may be a coincidence, or it may be on another payslip.'
          : 'It may be a coincidence, or something that isn’t in Dutyline yet.'
      }
    >
      <ListCard>
        {causes.map(({ kind, labels }) => {
          const { icon, title, describe } = CAUSE_TEXTS[kind];
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              subtitle={`The difference is the same as ${describe(labels.join(' or '))}.`}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
