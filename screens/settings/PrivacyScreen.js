import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';

const SECTIONS = [
  {
    title: 'Your depot admin can see',
    icon: 'eye-outline',
    color: 'accent',
    statements: [
      'Your name, email, employee ID, phone and emergency contact',
      'Bus checks you make at their depot, with photos and your location at that moment, to about 100 metres',
      'Incidents you log at their depot, with photos',
      'Your chat with the depot',
      'The times, breaks and routes of a shift you offer or accept in a swap',
      'That leave or another shift clashes with a swap, if it stops them approving it',
    ],
  },
  {
    title: 'Your depot admin can’t see',
    icon: 'eye-off-outline',
    color: 'success',
    statements: [
      'Your roster, or the details of your other shifts or leave',
      'Your rates, pay estimates, overtime, allowances or payslips',
      'Where you are at any time other than a bus check',
      'Your PIN or your signed-in devices',
    ],
  },
  {
    title: 'Other drivers at your depot can see',
    icon: 'people-outline',
    color: 'accent',
    statements: [
      'Your first name and initial on a swap, with that shift’s times, breaks and routes. The driver who takes it also gets its duty number. Nothing else.',
    ],
  },
  {
    title: 'About Dutyline',
    icon: 'shield-checkmark-outline',
    color: 'success',
    statements: [
      'It’s independent of every bus operator and transport authority, and has no access to your employer’s systems',
      'There’s no advertising, analytics or crash reporting, and nothing is sold or shared',
      'Your records are encrypted on their way to the server. Whoever runs that server can reach its database.',
      'If you change depot or an admin removes you, that depot’s admins keep the checks, incidents and chat from your time there. If you’re removed, they also see your name until they allow you back.',
      'You can delete your account and everything in it at any time, in Settings',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {SECTIONS.map(({ title, icon, color, statements }) => (
        <Section key={title} title={title}>
          <Card>
            {statements.map((statement) => (
              <Row key={statement} gap="md" align="flex-start">
                <Icon name={icon} color={color} />
                <AppText>{statement}</AppText>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
